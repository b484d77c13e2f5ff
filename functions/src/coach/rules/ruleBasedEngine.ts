import {isDeepStrictEqual} from 'node:util';
import {createProgramPlan} from '../../../../src/domain/planner/createProgramPlan';
import type {ProgramPlan} from '../../../../src/models/program';
import type {CoachEngine, PlanInput, ReplyDraft} from '../coachEngine';
import {
  adviseOnStall,
  explainTarget,
  giveFormAdvice,
  giveMotivation,
  listAbilities,
  referToGenerator,
  reviewLatestWorkout,
} from './adviceReplies';
import {findIntent, type Intent} from './intents';
import {parseQuestion, type Question} from './question';
import {proposeEffortChange, proposeMove, proposeShorterSession} from './sessionReplies';
import {proposeSwap} from './swapReplies';

/** A short bodyweight program has few variations, so two seeds can give the same plan. */
const MAX_SEED_COUNT = 20;

const HANDLERS: Record<Intent, (question: Question) => ReplyDraft> = {
  form: giveFormAdvice,
  swap: proposeSwap,
  shorter: proposeShorterSession,
  easier: question => proposeEffortChange(question, 'decrease'),
  harder: question => proposeEffortChange(question, 'increase'),
  move: proposeMove,
  explain_target: explainTarget,
  stall: adviseOnStall,
  review: reviewLatestWorkout,
  motivation: giveMotivation,
  program: referToGenerator,
};

export function createRuleBasedEngine(): CoachEngine {
  return {
    kind: 'rules',
    async createReply(input) {
      const intent = findIntent(input.text);
      return (intent ? HANDLERS[intent] : listAbilities)(parseQuestion(input));
    },
    createPlan: async input => createDifferentPlan(input),
  };
}

function createDifferentPlan({
  options,
  allowedExercises,
  previousPlan,
  seed,
}: PlanInput): ProgramPlan {
  for (let offset = 0; offset < MAX_SEED_COUNT; offset++) {
    const plan = createProgramPlan({...options, exercises: allowedExercises, seed: seed + offset});
    if (!isDeepStrictEqual(plan, previousPlan)) {
      return plan;
    }
  }
  throw new Error(`${MAX_SEED_COUNT} seeds from ${seed} all gave previousPlan`);
}
