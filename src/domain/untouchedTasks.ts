import type {DailyTask} from '../models/dailyTask';
import {addDays, listDates} from './dates';
import {getDayPlan, getPlanEntries, type PlanContext} from './dayPlan';
import {isScheduledOn} from './schedule';

/**
 * Returns the scheduled tasks from `startDate` to yesterday that the user has not acted on.
 * Program sessions are left out, because a missed session moves to the next training day.
 */
export function findUntouchedTasks(startDate: string, context: PlanContext): DailyTask[] {
  const scheduledWorkouts = context.data.workouts.filter(({schedule}) => schedule);
  return listDates(startDate, addDays(context.today, -1))
    .filter(date => scheduledWorkouts.some(({schedule}) => isScheduledOn(schedule, date)))
    .flatMap(date => getPlanEntries(getDayPlan(date, context)))
    .map(({task}) => task)
    .filter(task => task.updatedAt === 0 && !task.enrollmentId);
}
