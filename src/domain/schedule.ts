import type {Enrollment} from '../models/enrollment';
import type {Schedule, Workout} from '../models/workout';
import {addDays, getWeekday, listDates} from './dates';
import {getSessionIndexOnDate, type ProgramContext} from './programSessions';
import {getSessionWorkoutId} from './sessionWorkoutIds';
import {getStoredTasks} from './taskQueries';

const LOOKAHEAD_DAYS = 14;

/** A workout that a schedule or an enrollment puts on a date. */
export interface ScheduledWorkout {
  workout: Workout;
  session?: {enrollment: Enrollment; sessionIndex: number};
}

export function isScheduledOn(schedule: Schedule | undefined, date: string): boolean {
  if (!schedule) {
    return false;
  }
  return (
    schedule.dates.includes(date) ||
    (date >= schedule.startDate && schedule.weekdays.includes(getWeekday(date)))
  );
}

/** Returns the program sessions and then the scheduled workouts of `date`. */
export function getScheduledWorkouts(date: string, context: ProgramContext): ScheduledWorkout[] {
  const {enrollments, workouts} = context.data;
  const storedEnrollmentIds = getStoredTasks(context.data, date).map(task => task.enrollmentId);
  // Finished enrollments accumulate, and have a session only on a date with one of their tasks.
  const candidates = enrollments.filter(
    ({id, state}) => state === 'active' || storedEnrollmentIds.includes(id),
  );
  const sessions = candidates.flatMap(enrollment => {
    const sessionIndex = getSessionIndexOnDate(enrollment, date, context);
    if (sessionIndex === undefined) {
      return [];
    }
    const workoutId = getSessionWorkoutId(enrollment, sessionIndex);
    const workout = workouts.find(({id}) => id === workoutId);
    return workout ? [{workout, session: {enrollment, sessionIndex}}] : [];
  });
  const scheduled = workouts.filter(({schedule}) => isScheduledOn(schedule, date));
  return [...sessions, ...scheduled.map(workout => ({workout}))];
}

/** Returns the first workout in the two weeks after today that satisfies `isMatch`. */
export function findNextWorkout(
  context: ProgramContext,
  isMatch: (scheduled: ScheduledWorkout) => boolean = () => true,
): (ScheduledWorkout & {date: string}) | undefined {
  for (const date of listDates(addDays(context.today, 1), addDays(context.today, LOOKAHEAD_DAYS))) {
    const scheduled = getScheduledWorkouts(date, context).find(isMatch);
    if (scheduled) {
      return {...scheduled, date};
    }
  }
  return undefined;
}
