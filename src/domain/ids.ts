import {v4 as uuidv4, v5 as uuidv5, v7 as uuidv7} from 'uuid';

// Part of the stored format: a different namespace would duplicate every derived record.
const ID_NAMESPACE = '7d0c6f0e-5b1a-4c52-9f3e-2a8d41b6c7e9';

export function createRandomId(): string {
  return uuidv4();
}

/** Returns a random id that sorts, as text, by its creation time. */
export function createTimeOrderedId(): string {
  return uuidv7();
}

/** Returns an id that is the same on every device for the same `parts`. */
export function createDerivedId(...parts: readonly (string | number)[]): string {
  return uuidv5(parts.join('|'), ID_NAMESPACE);
}
