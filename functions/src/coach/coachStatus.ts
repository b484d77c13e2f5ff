import type {CoachStatus} from '../../../src/models/coach';
import type {CoachDependencies} from './coachDependencies';
import {countRemaining} from './dailyQuota';

export async function getCoachStatus(
  dependencies: CoachDependencies,
  uid: string,
): Promise<CoachStatus> {
  const [remainingMessageCount, remainingGenerationCount] = await Promise.all([
    countRemaining(dependencies, uid, 'message'),
    countRemaining(dependencies, uid, 'generation'),
  ]);
  const engine = dependencies.getCoachEngine().kind;
  return {engine, remainingMessageCount, remainingGenerationCount};
}
