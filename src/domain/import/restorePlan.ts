import type {SyncedRecord} from '../../models/common';
import type {DailyTask} from '../../models/dailyTask';
import type {Enrollment} from '../../models/enrollment';
import type {Goal} from '../../models/goal';
import type {NotificationSlot} from '../../models/notificationSlot';
import {getOpenEnrollments} from '../enrollmentRecords';
import type {TrainingData} from '../trainingData';
import type {BackupRecords} from './backup';

/**
 * Returns the records of `backup` to write, given all non-deleted tasks. A restore adds what is
 * missing and deletes nothing. Only the profile is replaced, because every account has one.
 */
export function getRestoredRecords(
  backup: BackupRecords,
  data: TrainingData,
  tasks: readonly DailyTask[],
): BackupRecords {
  const activeGoalKeys = new Set(data.goals.filter(({active}) => active).map(getGoalKey));
  const slotKeys = new Set(data.notificationSlots.map(getSlotKey));
  return {
    profiles: backup.profiles
      .slice(0, 1)
      .map(profile => ({...profile, id: data.uid, deleted: false})),
    // Onboarding a new account creates goals and reminders like the old ones, with other ids.
    goals: listMissing(backup.goals, data.goals).filter(
      goal => !goal.active || !activeGoalKeys.has(getGoalKey(goal)),
    ),
    notificationSlots: listMissing(backup.notificationSlots, data.notificationSlots).filter(
      slot => !slotKeys.has(getSlotKey(slot)),
    ),
    customExercises: listMissing(backup.customExercises, data.customExercises),
    workouts: listMissing(backup.workouts, data.workouts),
    workoutTasks: listMissingWorkoutTasks(backup, data),
    enrollments: listMissingEnrollments(backup.enrollments, data.enrollments),
    userBadges: listMissing(backup.userBadges, data.userBadges),
    dailyTasks: listMissingTasks(backup.dailyTasks, tasks),
  };
}

function listMissing<T extends SyncedRecord>(records: readonly T[], existing: readonly T[]): T[] {
  const existingIds = new Set(existing.map(({id}) => id));
  return records.filter(({id, deleted}) => !deleted && !existingIds.has(id));
}

/** A workout that still exists keeps its current exercises. */
function listMissingWorkoutTasks(
  backup: BackupRecords,
  data: TrainingData,
): BackupRecords['workoutTasks'] {
  const filledWorkoutIds = new Set(data.workoutTasks.map(({workoutId}) => workoutId));
  const keptWorkoutIds = new Set(
    data.workouts.map(({id}) => id).filter(id => filledWorkoutIds.has(id)),
  );
  return listMissing(backup.workoutTasks, data.workoutTasks).filter(
    ({workoutId}) => !keptWorkoutIds.has(workoutId),
  );
}

/** One enrollment can be open at a time, and the current one takes precedence. */
function listMissingEnrollments(
  enrollments: readonly Enrollment[],
  existing: readonly Enrollment[],
): Enrollment[] {
  const missing = listMissing(enrollments, existing);
  const conflicting = getOpenEnrollments(existing).length > 0 ? getOpenEnrollments(missing) : [];
  return missing.map(enrollment =>
    conflicting.includes(enrollment) ? {...enrollment, state: 'abandoned'} : enrollment,
  );
}

/** As in sync, a task with logged sets replaces a copy that was never started. */
function listMissingTasks(
  tasks: readonly DailyTask[],
  existing: readonly DailyTask[],
): DailyTask[] {
  const startedIds = new Set(
    tasks.filter(({startedAt}) => startedAt !== undefined).map(({id}) => id),
  );
  const keptTasks = existing.filter(
    ({id, startedAt}) => startedAt !== undefined || !startedIds.has(id),
  );
  return listMissing(tasks, keptTasks);
}

function getGoalKey({type, exerciseId, targetValue, targetDate}: Goal): string {
  return [type, exerciseId, targetValue, targetDate].join(' ');
}

function getSlotKey({weekday, time}: NotificationSlot): string {
  return `${weekday} ${time}`;
}
