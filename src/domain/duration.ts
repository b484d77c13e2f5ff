import type {Exercise, ExerciseMap} from '../models/exercise';
import type {Amount} from '../models/target';
import type {TaskTemplate} from '../models/workout';

const SECONDS_PER_REP = 3;
/** Six minutes per kilometre. */
const SECONDS_PER_METER = 0.36;
const ASSUMED_REST_SECONDS = 60;
const LIFT_SETUP_SECONDS = 60;
const TRANSITION_SECONDS = 10;

/** Returns the estimated length of one task: its sets, the rests between them and the setup. */
export function estimateTaskSeconds(task: TaskTemplate, exercise: Exercise | undefined): number {
  const sideCount = exercise?.isPerSide ? 2 : 1;
  const workSeconds = task.sets * sideCount * estimateSetSeconds(task);
  const restSeconds = (task.sets - 1) * (task.restSeconds ?? ASSUMED_REST_SECONDS);
  const setupSeconds = exercise?.needsWeight ? LIFT_SETUP_SECONDS : TRANSITION_SECONDS;
  return workSeconds + restSeconds + setupSeconds;
}

/** Returns the estimated length of `tasks` in whole minutes, at least 1 if there is a task. */
export function estimateMinutes(tasks: readonly TaskTemplate[], exercises: ExerciseMap): number {
  const totalSeconds = tasks.reduce(
    (sum, task) => sum + estimateTaskSeconds(task, exercises.get(task.exerciseId)),
    0,
  );
  return tasks.length === 0 ? 0 : Math.max(1, Math.round(totalSeconds / 60));
}

function estimateSetSeconds({reps = 0, seconds, distanceMeters = 0}: Amount): number {
  return seconds ?? reps * SECONDS_PER_REP + distanceMeters * SECONDS_PER_METER;
}
