import {
  CHECK_IN_KINDS,
  type HealthSample,
  type HealthSource,
  type ManualKind,
} from '../../models/healthSample';

export const ENTRY_TYPES = ['weight', 'height', 'checkIn'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

/** The kinds that one form records together. */
export const ENTRY_KINDS: Record<EntryType, readonly ManualKind[]> = {
  weight: ['weight'],
  height: ['height'],
  checkIn: CHECK_IN_KINDS,
};

/** The samples of one entry type that share a date and a source. */
export interface HealthEntry {
  id: string;
  date: string;
  source: HealthSource;
  samples: HealthSample[];
}

/** Returns the entries of `entryType`, newest first. */
export function listEntries(samples: readonly HealthSample[], entryType: EntryType): HealthEntry[] {
  const entriesById = new Map<string, HealthEntry>();
  for (const kind of ENTRY_KINDS[entryType]) {
    for (const sample of samples.filter(candidate => candidate.kind === kind)) {
      const {date, source} = sample;
      const id = `${date}/${source}`;
      entriesById.set(id, {
        id,
        date,
        source,
        samples: [...(entriesById.get(id)?.samples ?? []), sample],
      });
    }
  }
  return [...entriesById.values()].sort((first, second) => (first.id < second.id ? 1 : -1));
}
