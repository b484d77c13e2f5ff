import {createHealthRepository, type ManualChange} from '../../src/db/health/healthRepository';
import {addDays} from '../../src/domain/dates';
import type {KeyValueStorage} from '../../src/lib/storage';

/** Returns daily check-ins, a height and irregular weigh-ins that end at 80 kg on `today`. */
export function createHealthHistory(today: string, dayCount: number): ManualChange[] {
  const changes: ManualChange[] = [{kind: 'height', date: addDays(today, -dayCount), value: 1.8}];
  for (let daysAgo = 0; daysAgo < dayCount; daysAgo++) {
    const date = addDays(today, -daysAgo);
    const variation = Math.sin(daysAgo * 0.9) * 0.6 + Math.sin(daysAgo * 0.23) * 0.5;
    changes.push(
      {kind: 'sleep', date, value: Number((7.2 + variation).toFixed(1))},
      {kind: 'restingHR', date, value: Math.round(58 - variation * 3)},
    );
    if (daysAgo % 7 === 0 || daysAgo % 11 === 0) {
      const weightKg = 80 + daysAgo * 0.035 + variation * 0.4;
      changes.push({kind: 'weight', date, value: Number(weightKg.toFixed(1))});
    }
  }
  return changes;
}

export async function writeHealthEntries(
  uid: string,
  storage: KeyValueStorage,
  changes: readonly ManualChange[],
): Promise<void> {
  await createHealthRepository(uid, storage).writeManualChanges(changes);
}
