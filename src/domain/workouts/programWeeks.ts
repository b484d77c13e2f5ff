import type {Enrollment} from '../../models/enrollment';
import type {ProgramBlock, ProgramPlan} from '../../models/program';
import {WEEKDAY_ORDER} from '../dates';
import {listSessionWorkoutIds} from '../sessionWorkoutIds';
import {getWorkoutTasks, type WorkoutData} from '../workoutRecords';

export interface BlockWeeks {
  block: ProgramBlock;
  /** 1-based and inclusive. */
  firstWeek: number;
  lastWeek: number;
}

export function listBlockWeeks({blocks}: ProgramPlan): BlockWeeks[] {
  let lastWeek = 0;
  return blocks.map(block => {
    const firstWeek = lastWeek + 1;
    lastWeek += block.weekCount;
    return {block, firstWeek, lastWeek};
  });
}

/** Rebuilds the plan of `enrollment` from the user's workouts, without a catalog or entitlement. */
export function getEnrolledPlan(enrollment: Enrollment, data: WorkoutData): ProgramPlan {
  const {sessionsPerWeek} = enrollment;
  const workoutIds = listSessionWorkoutIds(enrollment);
  const blocks: ProgramBlock[] = [];
  for (let index = 0; index < workoutIds.length; index += sessionsPerWeek) {
    const previousBlock = blocks.at(-1);
    if (previousBlock && workoutIds[index] === workoutIds[index - sessionsPerWeek]) {
      previousBlock.weekCount++;
    } else {
      const sessions = workoutIds
        .slice(index, index + sessionsPerWeek)
        .flatMap(workoutId => data.workouts.find(({id}) => id === workoutId) ?? [])
        .map(({id, name}) => ({name, tasks: getWorkoutTasks(data, id)}));
      blocks.push({weekCount: 1, sessions});
    }
  }
  return {blocks};
}

/** Returns up to `dayCount` of `availableDays`, evenly spaced. No available day means any day. */
export function suggestTrainingDays(availableDays: readonly number[], dayCount: number): number[] {
  const candidates = WEEKDAY_ORDER.filter(
    weekday => availableDays.length === 0 || availableDays.includes(weekday),
  );
  const indexes = Array.from({length: dayCount}, (_, index) =>
    Math.floor((index * candidates.length) / dayCount),
  );
  return candidates.filter((_, index) => indexes.includes(index)).sort();
}

/** Fewer days than `sessionsPerWeek` only slow a program down. More would remove its rest days. */
export function findTrainingDaysError(
  trainingDays: readonly number[],
  sessionsPerWeek: number,
): 'noDays' | 'tooManyDays' | undefined {
  if (trainingDays.length === 0) {
    return 'noDays';
  }
  return trainingDays.length > sessionsPerWeek ? 'tooManyDays' : undefined;
}
