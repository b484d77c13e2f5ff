import type {RecordChanges} from '../models/collections';
import type {Enrollment} from '../models/enrollment';
import {findNewBadges} from './badges';
import {getOpenEnrollments, getSupersededEnrollments} from './enrollmentRecords';
import {getEnrollmentProgress, type ProgramContext} from './programSessions';

export type MilestoneChanges = Required<Pick<RecordChanges, 'userBadges' | 'enrollments'>>;

/** Returns the badges to award and the enrollments whose state has changed. */
export function getMilestoneChanges(context: ProgramContext, now: number): MilestoneChanges {
  return {
    userBadges: findNewBadges(context).map(id => ({id, earnedAt: now})),
    enrollments: getChangedEnrollments(context),
  };
}

function getChangedEnrollments(context: ProgramContext): Enrollment[] {
  const storedEnrollments = context.data.enrollments;
  const enrollments = storedEnrollments.map(enrollment => ({
    ...enrollment,
    state: getExpectedState(enrollment, context),
  }));
  for (const enrollment of getSupersededEnrollments(enrollments)) {
    enrollment.state = 'abandoned';
  }
  return enrollments.filter(({state}, index) => state !== storedEnrollments[index]?.state);
}

function getExpectedState(enrollment: Enrollment, context: ProgramContext): Enrollment['state'] {
  const {finishedSessionCount, sessionCount} = getEnrollmentProgress(enrollment, context);
  if (enrollment.state === 'active' && finishedSessionCount === sessionCount) {
    return 'completed';
  }
  const lastAttempt = context.summary.enrollments[enrollment.id]?.lastAttempt;
  const isLastTaskUndone =
    finishedSessionCount === sessionCount - 1 &&
    lastAttempt?.sessionIndex === sessionCount - 1 &&
    lastAttempt.date === context.today;
  // Beside an open enrollment, a reopened one would be superseded and lose its completion.
  const canReopen =
    enrollment.state === 'completed' && getOpenEnrollments(context.data.enrollments).length === 0;
  return canReopen && isLastTaskUndone ? 'active' : enrollment.state;
}
