import type {ProgramSession} from '../../src/models/program';
import type {TaskTemplate} from '../../src/models/workout';

/** A task without its exercise, so that one block's numbers apply to several exercises. */
export type SetScheme = Omit<TaskTemplate, 'exerciseId'>;

export interface LiftSchemes {
  main: SetScheme;
  accessory: SetScheme;
  hold: SetScheme;
}

/** Offsets the 90% at which a new target starts, so that a block continues at the same effort. */
export const PRACTISED_LOAD_FACTOR = 1.1;

/** Fewer sets at 80% of the usual weight, with no automatic increase. */
export const LIGHTER_LIFTS: LiftSchemes = {
  main: {sets: 2, reps: 5, restSeconds: 120, loadFactor: 0.8, autoAdjust: false},
  accessory: {sets: 2, reps: 8, restSeconds: 60, loadFactor: 0.8, autoAdjust: false},
  hold: {sets: 2, seconds: 20, restSeconds: 45, autoAdjust: false},
};

const WARM_UP: TaskTemplate[] = [
  {exerciseId: 'warm_up_jog', sets: 1, seconds: 180},
  {exerciseId: 'inchworm', sets: 1, reps: 4},
  {exerciseId: 'arm_circles', sets: 1, seconds: 30},
];

const WARM_UP_WALK: TaskTemplate = {
  exerciseId: 'brisk_walk',
  sets: 1,
  seconds: 300,
  autoAdjust: false,
};

const RUN_COOL_DOWN: TaskTemplate[] = [
  {exerciseId: 'calf_stretch', sets: 1, seconds: 30},
  {exerciseId: 'quad_stretch', sets: 1, seconds: 30},
];

/** Returns a session that starts with the general warm-up. */
export function createSession(name: string, tasks: TaskTemplate[]): ProgramSession {
  return {name, tasks: [...WARM_UP, ...tasks]};
}

/** Returns a run between a walk and stretches. Only the plan raises a running load. */
export function createRunSession(name: string, run: TaskTemplate): ProgramSession {
  return {name, tasks: [WARM_UP_WALK, {...run, autoAdjust: false}, ...RUN_COOL_DOWN]};
}

/** Returns timed intervals that only the plan lengthens. */
export function createIntervals(sets: number, seconds: number, restSeconds: number): SetScheme {
  return {sets, seconds, restSeconds, autoAdjust: false};
}
