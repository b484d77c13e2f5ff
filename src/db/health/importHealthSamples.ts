import {GUARANTEED_HISTORY_MS, mergeReadings} from '../../domain/health/sampleMerge';
import type {Clock} from '../../lib/clock';
import type {HealthStore} from '../../lib/health/healthStore';
import type {StoreKind} from '../../models/healthSample';
import type {HealthRepository} from './healthRepository';

interface ImportDependencies {
  repository: HealthRepository;
  healthStore: HealthStore;
  clock: Clock;
}

/**
 * Copies the readable kinds from the health store, if the user has connected it. The first import
 * of a day reads the whole history, and later ones the last 30 days. A kind that fails keeps its
 * stored samples, is listed in the connection's `failedKinds`, and does not stop the others.
 */
export async function importHealthSamples(dependencies: ImportDependencies): Promise<void> {
  const {repository, healthStore, clock} = dependencies;
  const connection = await repository.readConnection();
  if (!connection) {
    return;
  }
  const {readableKinds} = await healthStore.getAccess();
  const today = clock.getToday();
  const isFullRead = connection.fullReadDate !== today;
  const failedKinds: StoreKind[] = [];
  for (const kind of readableKinds) {
    try {
      await importKind(dependencies, kind, isFullRead);
    } catch {
      failedKinds.push(kind);
    }
  }
  const ageYears = (await healthStore.readAgeYears()) ?? connection.ageYears;
  const fullReadDate = failedKinds.length === 0 ? today : connection.fullReadDate;
  if (await isStillConnected(repository)) {
    await repository.writeConnection({fullReadDate, failedKinds, ageYears});
  }
}

async function importKind(
  {repository, healthStore, clock}: ImportDependencies,
  kind: StoreKind,
  isFullRead: boolean,
): Promise<void> {
  const storedSamples = await repository.readImportedSamples(kind);
  const endTime = clock.getNow();
  // A kind without samples may have just been granted, and its only reading may be years old.
  const startTime = isFullRead || storedSamples.length === 0 ? 0 : endTime - GUARANTEED_HISTORY_MS;
  const readings = await healthStore.readHistory(kind, startTime, endTime);
  if (await isStillConnected(repository)) {
    await repository.replaceImportedSamples(
      kind,
      mergeReadings({kind, storedSamples, readings, endTime}),
    );
  }
}

/** Sign-out removes the connection. A read that was in progress must then store nothing. */
async function isStillConnected(repository: HealthRepository): Promise<boolean> {
  return (await repository.readConnection()) !== null;
}
