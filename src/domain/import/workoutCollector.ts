import {MAX_SETS} from '../../models/target';
import {memoizeByText} from './memoizeByText';
import type {ParsedExercise, ParsedWorkout} from './parsedExport';
import type {SetRow} from './setRowReader';

/** The latest block of sets of one exercise in a workout. */
interface ExerciseBlock {
  exercise: ParsedExercise;
  lastSetNumber: number;
}

interface WorkoutEntry {
  workout: ParsedWorkout;
  blocksByKey: Map<string, ExerciseBlock>;
}

/** Groups set rows into workouts and exercises. Identical rows are separate sets. */
export class WorkoutCollector {
  private readonly entriesByStart = new Map<number, Map<string, WorkoutEntry>>();
  private readonly getLowerCase = memoizeByText(name => name.toLowerCase());
  private readonly hasSetOrder: boolean;

  constructor(hasSetOrder: boolean) {
    this.hasSetOrder = hasSetOrder;
  }

  addRow(row: SetRow): void {
    const entry = this.getEntry(row);
    const block = this.getBlock(entry, row);
    const {exercise} = block;
    entry.workout.note ||= row.workoutNote;
    if (row.setLog) {
      exercise.setLogs.push(row.setLog);
    }
    if (!Number.isNaN(row.setNumber)) {
      block.lastSetNumber = row.setNumber;
    }
    if (row.note !== '' && exercise.notes.length < MAX_SETS && !exercise.notes.includes(row.note)) {
      exercise.notes.push(row.note);
    }
    if (row.effort) {
      exercise.effort = Math.max(exercise.effort ?? 0, row.effort);
    }
  }

  /** Returns the workouts that have a set, oldest first. */
  listWorkouts(): ParsedWorkout[] {
    return [...this.entriesByStart.values()]
      .flatMap(entries => [...entries.values()])
      .map(({workout}) => ({
        ...workout,
        exercises: workout.exercises.filter(({setLogs}) => setLogs.length > 0),
      }))
      .filter(({exercises}) => exercises.length > 0)
      .sort((a, b) => a.startedAt - b.startedAt);
  }

  private getEntry({start, workoutName, durationSeconds, identity}: SetRow): WorkoutEntry {
    const {date, time, epochMs: startedAt} = start;
    const workoutId = identity?.workoutId;
    const entries = this.entriesByStart.get(startedAt) ?? new Map<string, WorkoutEntry>();
    let entry = entries.get(workoutId ?? workoutName);
    if (!entry) {
      const workout = {
        date,
        time,
        startedAt,
        name: workoutName,
        note: '',
        durationSeconds,
        exercises: [],
      };
      entry = {workout, blocksByKey: new Map()};
      this.entriesByStart.set(startedAt, entries.set(workoutId ?? workoutName, entry));
    }
    return entry;
  }

  private getBlock({workout, blocksByKey}: WorkoutEntry, row: SetRow): ExerciseBlock {
    const key = row.identity?.taskId ?? this.getLowerCase(row.exerciseName);
    const block = blocksByKey.get(key);
    if (block && this.continuesBlock(workout, block, row)) {
      return block;
    }
    // A task id names one task, so the sets beyond a full block get an id of their own.
    const identity = block ? {...row.identity, taskId: undefined} : row.identity;
    const exercise: ParsedExercise = {name: row.exerciseName, setLogs: [], notes: [], identity};
    const newBlock = {exercise, lastSetNumber: -1};
    workout.exercises.push(exercise);
    blocksByKey.set(key, newBlock);
    return newBlock;
  }

  /** After another exercise, a rising set number marks a superset and any other a new block. */
  private continuesBlock(workout: ParsedWorkout, block: ExerciseBlock, row: SetRow): boolean {
    const isAdjacent = workout.exercises.at(-1) === block.exercise;
    const isSameBlock = isAdjacent || !this.hasSetOrder || row.setNumber > block.lastSetNumber;
    return isSameBlock && block.exercise.setLogs.length < MAX_SETS;
  }
}
