import {z} from 'zod/v3';
import {
  collectionSchemas,
  type CollectionName,
  type CollectionRecord,
} from '../../models/collections';
import {epochMsSchema} from '../../models/common';
import type {DailyTask} from '../../models/dailyTask';
import type {TrainingData} from '../trainingData';
import {isDocumentId} from './documentIds';
import {ImportError} from './importError';

const BACKUP_FORMAT = 'tickset-backup';
/** Raise it when a record changes incompatibly, and convert the older versions in `parseBackup`. */
const BACKUP_VERSION = 1;

/** A collection added to `collectionSchemas` fails to compile until `formatBackup` includes it. */
export type BackupRecords = {[C in CollectionName]: readonly CollectionRecord<C>[]};

export interface Backup {
  exportedAt: number;
  records: BackupRecords;
}

const headerSchema = z.object({format: z.literal(BACKUP_FORMAT), version: z.number()});

/** `data` must hold the sessions of every program, and `dailyTasks` every non-deleted task. */
export function formatBackup(
  data: TrainingData,
  dailyTasks: readonly DailyTask[],
  exportedAt: number,
): string {
  const records: BackupRecords = {
    profiles: data.profile ? [data.profile] : [],
    goals: data.goals,
    customExercises: data.customExercises,
    workouts: data.workouts,
    workoutTasks: data.workoutTasks,
    enrollments: data.enrollments,
    userBadges: data.userBadges,
    notificationSlots: data.notificationSlots,
    dailyTasks,
  };
  return JSON.stringify({format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, records});
}

/** Validates a whole backup. Throws `ImportError` if any part of it is invalid. */
export function parseBackup(text: string): Backup {
  const json = parseJson(text.trim());
  const header = headerSchema.safeParse(json);
  if (!header.success) {
    throw new ImportError('notBackup');
  }
  if (header.data.version > BACKUP_VERSION) {
    throw new ImportError('newerBackup', String(header.data.version));
  }
  const backup = createBackupSchema().safeParse(json);
  if (!backup.success) {
    throw new ImportError('damagedBackup', backup.error.issues[0]?.path.join('.'));
  }
  // Object.fromEntries loses the pairing of each collection with its record type.
  return backup.data as Backup;
}

function createBackupSchema(): z.ZodTypeAny {
  const listSchemas = Object.entries(collectionSchemas).map(([name, schema]) => [
    name,
    z.array(schema).refine(records => records.every(({id}) => isDocumentId(id))),
  ]);
  return z.object({exportedAt: epochMsSchema, records: z.object(Object.fromEntries(listSchemas))});
}

function parseJson(text: string): unknown {
  if (text === '') {
    throw new ImportError('empty');
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError(text.includes(`"${BACKUP_FORMAT}"`) ? 'damagedBackup' : 'notBackup');
  }
}
