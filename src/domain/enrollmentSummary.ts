import type {DailyTask} from '../models/dailyTask';

/** What the stored tasks of one enrollment say about its progress. */
export interface EnrollmentSummary {
  /** The number of sessions with a done task. */
  doneSessionCount: number;
  /** The highest session with a done task. */
  lastDone?: {sessionIndex: number; date: string};
  /** The latest day of the highest session, with its count of done, skipped and removed tasks. */
  lastAttempt: {sessionIndex: number; date: string; closedTaskCount: number};
}

/** `task` must not precede, by date, any task that `summary` already contains. */
export function addTaskToEnrollmentSummary(
  summary: EnrollmentSummary | undefined,
  task: DailyTask,
): EnrollmentSummary {
  const {date, sessionIndex = 0} = task;
  const newAttempt = {sessionIndex, date, closedTaskCount: 0};
  let {doneSessionCount, lastDone, lastAttempt} = summary ?? {
    doneSessionCount: 0,
    lastDone: undefined,
    lastAttempt: newAttempt,
  };

  // An offline device can repeat an earlier session, which must not move the program back.
  if (sessionIndex >= lastAttempt.sessionIndex) {
    const isSameAttempt = sessionIndex === lastAttempt.sessionIndex && date === lastAttempt.date;
    const attempt = isSameAttempt ? lastAttempt : newAttempt;
    const isClosed = task.deleted || task.status !== 'planned';
    lastAttempt = {...attempt, closedTaskCount: attempt.closedTaskCount + Number(isClosed)};
  }
  if (!task.deleted && task.status === 'done' && sessionIndex > (lastDone?.sessionIndex ?? -1)) {
    doneSessionCount += 1;
    lastDone = {sessionIndex, date};
  }
  return {doneSessionCount, lastAttempt, ...(lastDone && {lastDone})};
}
