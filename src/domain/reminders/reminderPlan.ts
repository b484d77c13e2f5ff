import {addDays, getWeekday, listDates} from '../dates';
import {getDayTasks, type PlanContext} from '../dayPlan';
import {getScheduledWorkouts} from '../schedule';

const REMINDER_WINDOW_DAYS = 28;

/** One reminder, in wall-clock time. */
export interface PlannedReminder {
  date: string;
  time: string;
  /** The workouts, and the exercises outside a workout, that are still to do on `date`. */
  plannedNames: string[];
}

/** Returns the reminders from today to the end of the window, in chronological order. */
export function planReminders(context: PlanContext): PlannedReminder[] {
  const {data, today} = context;
  if (data.profile?.isQuiet) {
    return [];
  }
  const enabledSlots = data.notificationSlots.filter(slot => slot.enabled);
  return listDates(today, addDays(today, REMINDER_WINDOW_DAYS - 1)).flatMap(date => {
    const times = enabledSlots
      .filter(slot => slot.weekday === getWeekday(date))
      .map(slot => slot.time);
    const plannedNames = times.length > 0 ? listPlannedNames(date, context) : null;
    return plannedNames ? [...new Set(times)].sort().map(time => ({date, time, plannedNames})) : [];
  });
}

/** Returns null if `date` is today and each of its tasks is done or skipped. */
function listPlannedNames(date: string, context: PlanContext): string[] | null {
  if (date > context.today) {
    return getScheduledWorkouts(date, context).map(({workout}) => workout.name);
  }
  const tasks = getDayTasks(date, context);
  const openTasks = tasks.filter(task => task.status === 'planned');
  if (tasks.length > 0 && openTasks.length === 0) {
    return null;
  }
  return [...new Set(openTasks.map(task => task.workoutName ?? task.exerciseName))];
}
