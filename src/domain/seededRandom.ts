const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** Returns a Park-Miller generator of positive integers. `seed` must be from 1 to 2^31 - 2. */
export function createRandomSequence(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state;
  };
}

/** Returns a generator of numbers between 0 and 1, exclusive. `seed` may be any finite number. */
export function createRandomFractions(seed: number): () => number {
  const getNextInteger = createRandomSequence((Math.abs(Math.trunc(seed)) % (MODULUS - 1)) + 1);
  // The first value of a small seed is always close to 0.
  getNextInteger();
  return () => getNextInteger() / MODULUS;
}
