import type {Enrollment} from '../models/enrollment';

// The id of a program's workout contains its enrollment's id, which selects its storage partition.

export function createSessionWorkoutId(enrollmentId: string, workoutIndex: number): string {
  return `${enrollmentId}:${workoutIndex}`;
}

/** Returns the workout id of each session of `enrollment`, in order. */
export function listSessionWorkoutIds({id, workoutIndexes}: Enrollment): string[] {
  return workoutIndexes.map(workoutIndex => createSessionWorkoutId(id, workoutIndex));
}

/** Returns undefined if `sessionIndex` is out of range. */
export function getSessionWorkoutId(
  {id, workoutIndexes}: Enrollment,
  sessionIndex: number,
): string | undefined {
  const workoutIndex = workoutIndexes[sessionIndex];
  return workoutIndex === undefined ? undefined : createSessionWorkoutId(id, workoutIndex);
}

/** Returns undefined for a workout that is not a session of a program. */
export function parseEnrollmentId(workoutId: string): string | undefined {
  return /^(.+):\d+$/.exec(workoutId)?.[1];
}
