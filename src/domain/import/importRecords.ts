import {MAX_NOTE_LENGTH, type DailyTask} from '../../models/dailyTask';
import type {CustomExercise} from '../../models/exercise';
import type {SetLog, Target} from '../../models/target';
import {getCountedSets} from '../sets';
import {summarizeSetLogs} from '../taskUpdates';
import {createImportedExercise} from './importedExercises';
import type {ImportEntry} from './importEntries';
import type {ImportPlan, PlannedExercise} from './importPlan';

export interface ImportRecords {
  customExercises: CustomExercise[];
  /** Oldest first. */
  dailyTasks: DailyTask[];
}

interface RecordOptions {
  importId: string;
  /** Names the workouts of a file that has no workout names. */
  defaultWorkoutName?: string;
}

export function createImportRecords(
  {exercises, entries}: ImportPlan,
  options: RecordOptions,
): ImportRecords {
  const exercisesByKey = new Map(exercises.map(planned => [planned.key, planned]));
  return {
    customExercises: exercises
      .filter(({exercise}) => !exercise)
      .map(planned => createImportedExercise(planned, options.importId)),
    dailyTasks: entries.map(entry =>
      createImportedTask(entry, exercisesByKey.get(entry.matchKey)!, options),
    ),
  };
}

function createImportedTask(
  entry: ImportEntry,
  match: PlannedExercise,
  {importId, defaultWorkoutName}: RecordOptions,
): DailyTask {
  const {workout, startedAt} = entry;
  const {setLogs, effort, identity} = entry.exercise;
  return {
    id: entry.taskId,
    updatedAt: 0,
    deleted: false,
    date: workout.date,
    exerciseId: match.exercise?.id ?? match.customExerciseId,
    exerciseName: match.exercise?.name ?? match.name,
    position: entry.position,
    target: deriveTarget(setLogs),
    isTargetEdited: false,
    status: 'done',
    setLogs,
    effort,
    note: joinNotes(entry),
    startedAt,
    completedAt: identity?.completedAt ?? startedAt + (workout.durationSeconds ?? 0) * 1000,
    workoutId: identity?.workoutId,
    workoutTaskId: identity?.workoutTaskId,
    // In Tickset's own CSV, a task without a workout name was added manually.
    workoutName: workout.name || (identity ? undefined : defaultWorkoutName),
    importId,
    ...summarizeSetLogs(setLogs),
  };
}

/** Returns the count of counted sets, with the values of the first of the heaviest of them. */
function deriveTarget(setLogs: readonly SetLog[]): Target {
  const countedSets = getCountedSets(setLogs);
  const candidates = countedSets.length > 0 ? countedSets : setLogs;
  const {reps, seconds, distanceMeters, weightKg} = candidates.reduce((heaviest, set) =>
    (set.weightKg ?? 0) > (heaviest.weightKg ?? 0) ? set : heaviest,
  );
  return {sets: candidates.length, reps, seconds, distanceMeters, weightKg};
}

/** A workout has no note of its own here, so its first task carries it. */
function joinNotes({workout, exercise}: ImportEntry): string | undefined {
  const hasWorkoutNote = workout.note !== '' && workout.exercises[0] === exercise;
  const notes = hasWorkoutNote ? [workout.note, ...exercise.notes] : exercise.notes;
  return notes.join('\n').slice(0, MAX_NOTE_LENGTH) || undefined;
}
