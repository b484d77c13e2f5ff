import {BADGE_CODES, type BadgeCode, type UserBadge} from '../models/badge';
import {getEnrollmentProgress, type ProgramContext} from './programSessions';
import {getActiveStreakLength} from './streak';

/** A badge is stored just after the task that earned it. */
const MAX_AWARD_DELAY_MS = 60_000;

export interface BadgeProgress {
  current: number;
  required: number;
}

/** Returns the progress towards each badge. A badge is due when `current` reaches `required`. */
export function getBadgeProgress(context: ProgramContext): Record<BadgeCode, BadgeProgress> {
  const {doneTaskCount} = context.summary;
  return {
    first_task: {current: Math.min(doneTaskCount, 1), required: 1},
    streak_7: getStreakProgress(7, context),
    streak_30: getStreakProgress(30, context),
    tasks_100: {current: Math.min(doneTaskCount, 100), required: 100},
    program_completed: getProgramProgress(context),
  };
}

/** Returns the badges that are due and have not been awarded. */
export function findNewBadges(context: ProgramContext): BadgeCode[] {
  const progress = getBadgeProgress(context);
  const awardedCodes = new Set(context.data.userBadges.map(({id}) => id));
  return BADGE_CODES.filter(
    code => !awardedCodes.has(code) && progress[code].current >= progress[code].required,
  );
}

export function findBadgesEarnedIn(
  period: {startedAt: number; endedAt: number},
  userBadges: readonly UserBadge[],
): BadgeCode[] {
  return userBadges
    .filter(
      ({earnedAt}) =>
        earnedAt >= period.startedAt && earnedAt <= period.endedAt + MAX_AWARD_DELAY_MS,
    )
    .map(({id}) => id);
}

function getStreakProgress(required: number, {summary, today}: ProgramContext): BadgeProgress {
  const isReached = summary.longestStreakLength >= required;
  return {
    current: isReached ? required : getActiveStreakLength(summary.latestStreak, today),
    required,
  };
}

function getProgramProgress(context: ProgramContext): BadgeProgress {
  let result = {current: 0, required: 1};
  for (const enrollment of context.data.enrollments) {
    const {sessionCount, finishedSessionCount, doneSessionCount} = getEnrollmentProgress(
      enrollment,
      context,
    );
    if (finishedSessionCount === sessionCount && doneSessionCount * 2 >= sessionCount) {
      return {current: sessionCount, required: sessionCount};
    }
    if (enrollment.state === 'active' && finishedSessionCount < sessionCount) {
      result = {current: finishedSessionCount, required: sessionCount};
    }
  }
  return result;
}
