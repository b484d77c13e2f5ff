import type {Enrollment} from '../../models/enrollment';
import {
  getEnrollmentProgress,
  getSessionIndexOnDate,
  type ProgramContext,
} from '../programSessions';
import {findNextWorkout} from '../schedule';

/** Returns the date of the next unfinished session, or undefined if `enrollment` is not active. */
export function findNextSessionDate(
  enrollment: Enrollment,
  context: ProgramContext,
): string | undefined {
  const {finishedSessionCount} = getEnrollmentProgress(enrollment, context);
  if (getSessionIndexOnDate(enrollment, context.today, context) === finishedSessionCount) {
    return context.today;
  }
  return findNextWorkout(context, ({session}) => session?.enrollment.id === enrollment.id)?.date;
}
