import type {Exercise} from '../../models/exercise';
import type {TaskTemplate} from '../../models/workout';
import {getDefaultTarget} from '../prescription';
import {roundToStep} from '../units';

/** One block of a program, relative to the Build block. */
export interface Phase {
  name: string;
  weekCount: number;
  getSets(sets: number): number;
  /** Added to the reps of a weighted lift. More reps give a lighter starting weight. */
  weightedRepOffset: number;
  /** Scales the reps or time of an exercise that has no weight to add. */
  amountFactor: number;
  loadFactor?: number;
}

export const PHASES: readonly Phase[] = [
  {
    name: 'Base',
    weekCount: 3,
    getSets: sets => (sets > 3 ? sets - 1 : sets),
    weightedRepOffset: 2,
    amountFactor: 0.8,
  },
  {name: 'Build', weekCount: 4, getSets: sets => sets, weightedRepOffset: 0, amountFactor: 1},
  {
    name: 'Lighter week',
    weekCount: 1,
    getSets: sets => Math.ceil(sets / 2),
    weightedRepOffset: 0,
    amountFactor: 0.7,
    loadFactor: 0.8,
  },
];

/** One exercise of a session, with its numbers in the Build block. */
export interface PlannedTask {
  exercise: Exercise;
  template: Omit<TaskTemplate, 'exerciseId'>;
}

export function isWeightedLift({needsWeight, isAssisted, metric}: Exercise): boolean {
  return needsWeight && !isAssisted && metric === 'reps';
}

/** Returns the default reps or time of `exercise`, scaled by `factor`. */
export function scaleDefaultAmount(
  exercise: Exercise,
  factor: number,
): Pick<TaskTemplate, 'reps' | 'seconds'> {
  return scaleAmount(getDefaultTarget(exercise), factor);
}

export function createPhaseTask({exercise, template}: PlannedTask, phase: Phase): TaskTemplate {
  const task = {exerciseId: exercise.id, ...template};
  if (exercise.category === 'warmup') {
    return task;
  }
  const sets = phase.getSets(template.sets);
  if (!isWeightedLift(exercise) || template.reps === undefined) {
    return {...task, sets, ...scaleAmount(template, phase.amountFactor)};
  }
  const {loadFactor} = phase;
  const reps = template.reps + phase.weightedRepOffset;
  return {...task, sets, reps, ...(loadFactor !== undefined && {loadFactor})};
}

function scaleAmount(
  {reps, seconds = 0}: Pick<TaskTemplate, 'reps' | 'seconds'>,
  factor: number,
): Pick<TaskTemplate, 'reps' | 'seconds'> {
  if (reps !== undefined) {
    return {reps: Math.max(Math.round(reps * factor), 1)};
  }
  return {seconds: Math.max(roundToStep(seconds * factor, seconds >= 180 ? 60 : 5), 10)};
}
