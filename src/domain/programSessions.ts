import type {Enrollment} from '../models/enrollment';
import {addDays, getWeekday, listDates} from './dates';
import type {HistorySummary} from './historySummary';
import {getSessionWorkoutId, listSessionWorkoutIds} from './sessionWorkoutIds';
import {getStoredTasks} from './taskQueries';
import type {TrainingData} from './trainingData';

export interface ProgramContext {
  data: TrainingData;
  /** The summary through `today`. */
  summary: HistorySummary;
  today: string;
}

export interface EnrollmentProgress {
  sessionCount: number;
  /** Also the index of the next session. */
  finishedSessionCount: number;
  doneSessionCount: number;
  /** The 1-based week of the next session, or the last week once all are finished. */
  weekNumber: number;
  weekCount: number;
}

export function getEnrollmentProgress(
  enrollment: Enrollment,
  context: ProgramContext,
): EnrollmentProgress {
  const sessionCount = enrollment.workoutIndexes.length;
  const finishedSessionCount = countFinishedSessions(enrollment, context);
  return {
    sessionCount,
    finishedSessionCount,
    doneSessionCount: context.summary.enrollments[enrollment.id]?.doneSessionCount ?? 0,
    weekNumber: getWeekNumber(enrollment, Math.min(finishedSessionCount, sessionCount - 1)),
    weekCount: getWeekNumber(enrollment, sessionCount - 1),
  };
}

/** Returns the 1-based program week of `sessionIndex`. */
export function getWeekNumber({sessionsPerWeek}: Enrollment, sessionIndex: number): number {
  return Math.floor(sessionIndex / sessionsPerWeek) + 1;
}

/** Returns the index of the first session of the block that contains `workoutId`. */
export function getBlockStartIndex(enrollment: Enrollment, workoutId: string): number {
  const firstIndex = Math.max(listSessionWorkoutIds(enrollment).indexOf(workoutId), 0);
  return firstIndex - (firstIndex % enrollment.sessionsPerWeek);
}

/**
 * Returns the index of the session on `date`, if there is one. A missed training day keeps
 * offering the next session, so that it can be logged late. A future date assumes that every
 * training day before it is finished.
 */
export function getSessionIndexOnDate(
  enrollment: Enrollment,
  date: string,
  context: ProgramContext,
): number | undefined {
  if (enrollment.state === 'paused' || enrollment.state === 'abandoned') {
    return undefined;
  }
  const storedTask = getStoredTasks(context.data, date).find(
    task => task.enrollmentId === enrollment.id,
  );
  if (storedTask) {
    return storedTask.sessionIndex;
  }
  const lastAttempt = context.summary.enrollments[enrollment.id]?.lastAttempt;
  const isSuperseded = lastAttempt !== undefined && lastAttempt.date > date;
  if (enrollment.state === 'completed' || isSuperseded || !isTrainingDate(enrollment, date)) {
    return undefined;
  }
  const isAttemptedToday = lastAttempt?.date === context.today;
  const nextIndex = isAttemptedToday
    ? lastAttempt.sessionIndex + 1
    : countFinishedSessions(enrollment, context);
  const firstOpenDate = isAttemptedToday ? addDays(context.today, 1) : context.today;
  const earlierDates = listDates(firstOpenDate, addDays(date, -1));
  const sessionIndex =
    nextIndex + earlierDates.filter(other => isTrainingDate(enrollment, other)).length;
  return sessionIndex < enrollment.workoutIndexes.length ? sessionIndex : undefined;
}

function isTrainingDate({trainingDays, startDate, resumeDate}: Enrollment, date: string): boolean {
  return date >= startDate && date >= (resumeDate ?? '') && trainingDays.includes(getWeekday(date));
}

function countFinishedSessions(
  enrollment: Enrollment,
  {data, summary, today}: ProgramContext,
): number {
  const enrollmentSummary = summary.enrollments[enrollment.id];
  if (!enrollmentSummary) {
    return 0;
  }
  const {lastAttempt, lastDone} = enrollmentSummary;
  if (lastDone?.sessionIndex === lastAttempt.sessionIndex && lastDone.date < today) {
    return lastAttempt.sessionIndex + 1;
  }
  // Its sessions may not be loaded, and a session without tasks would count as finished.
  if (enrollment.state === 'abandoned') {
    return lastAttempt.sessionIndex;
  }
  const workoutId = getSessionWorkoutId(enrollment, lastAttempt.sessionIndex);
  const taskCount = data.workoutTasks.filter(task => task.workoutId === workoutId).length;
  return lastAttempt.sessionIndex + Number(lastAttempt.closedTaskCount >= taskCount);
}
