import {isDeepStrictEqual} from 'node:util';
import {estimateMinutes} from '../../../src/domain/duration';
import {createExerciseMap} from '../../../src/models/exercise';
import {programPlanSchema, type ProgramPlan} from '../../../src/models/program';
import type {PlanInput} from './coachEngine';
import {hasPositiveAmount} from './validateProposal';

export const MAX_GENERATED_WEEKS = 16;
const MAX_DURATION_RATIO = 1.1;

export function countWeeks({blocks}: ProgramPlan): number {
  return blocks.reduce((sum, block) => sum + block.weekCount, 0);
}

/** Returns `draft` if it fits the schema, exercises, days and minutes of `input`; else throws. */
export function validatePlan(draft: unknown, input: PlanInput): ProgramPlan {
  const plan = programPlanSchema.parse(draft);
  const {availableDays, sessionMinutes} = input.options;
  const allowedExercises = createExerciseMap(input.allowedExercises);
  if (countWeeks(plan) > MAX_GENERATED_WEEKS) {
    throw new Error(`plan has ${countWeeks(plan)} weeks, over ${MAX_GENERATED_WEEKS}`);
  }
  if (plan.blocks.some(({sessions}) => sessions.length !== availableDays.length)) {
    throw new Error(`Every block must have ${availableDays.length} sessions`);
  }
  for (const {tasks} of plan.blocks.flatMap(block => block.sessions)) {
    if (!tasks.every(task => allowedExercises.has(task.exerciseId) && hasPositiveAmount(task))) {
      throw new Error('Every task must have an exercise of allowedExercises and a positive amount');
    }
    const minutes = estimateMinutes(tasks, allowedExercises);
    if (minutes > sessionMinutes * MAX_DURATION_RATIO) {
      throw new Error(`A session takes ${minutes} minutes; sessionMinutes is ${sessionMinutes}`);
    }
  }
  if (isDeepStrictEqual(plan, input.previousPlan)) {
    throw new Error('plan equals previousPlan');
  }
  return plan;
}
