import {
  MAX_CONTEXT_LINE_LENGTH,
  MAX_CONTEXT_SESSIONS,
  MAX_CONTEXT_TASKS,
  PLAN_DAY_COUNT,
  type CoachContext,
  type ContextSession,
} from '../../models/coach';
import type {DailyTask} from '../../models/dailyTask';
import {GOAL_TYPES, type Goal, type GoalType} from '../../models/goal';
import type {Profile} from '../../models/profile';
import {addDays, listDates} from '../dates';
import {getDayPlan, type PlanContext, type PlanEntry, type TaskGroup} from '../dayPlan';
import {compareByCompletion} from '../historySummary';
import {findLatestWorkout, getWorkoutReview, type TaskReview} from '../session/workoutReview';
import {getActiveStreakLength} from '../streak';
import {getRecentTasks} from '../taskQueries';

const RESULT_COUNT = 4;

/** Display text in the user's language and units. */
export interface ContextFormatters {
  singleTasksName: string;
  formatEntryTarget(entry: PlanEntry): string;
  formatEntryChange(entry: PlanEntry): string | undefined;
  formatResult(task: DailyTask): string;
  formatReview(review: TaskReview): string;
}

export function listActiveGoalTypes(goals: readonly Goal[]): GoalType[] {
  return GOAL_TYPES.filter(type => goals.some(goal => goal.active && goal.type === type));
}

export function isTaskUnstarted({status, setLogs}: DailyTask): boolean {
  return status === 'planned' && setLogs.length === 0;
}

/** A program's session is pinned to its date by its first stored task. */
export function canMoveGroup({program, entries}: TaskGroup): boolean {
  return entries.every(({task}) => isTaskUnstarted(task) && (!program || task.updatedAt === 0));
}

/** Returns what the coach is told. `PlanContext` holds no health data, so none can be included. */
export function createCoachContext(
  context: PlanContext,
  {unit, experience, equipment}: Profile,
  formatters: ContextFormatters,
): CoachContext {
  const {today, summary, data} = context;
  const latest = findLatestWorkout(context);
  return {
    today,
    unit,
    experience,
    equipment,
    goals: listActiveGoalTypes(data.goals),
    sessions: listSessions(context, formatters),
    recentExercises: listRecentExercises(context, formatters),
    latestWorkout: latest && {
      name: latest.group.name ?? formatters.singleTasksName,
      date: latest.date,
      review: getWorkoutReview(latest.group, context)
        .tasks.slice(0, MAX_CONTEXT_TASKS)
        .map(review => truncateLine(formatters.formatReview(review))),
    },
    streakLength: getActiveStreakLength(summary.latestStreak, today),
    longestStreakLength: summary.longestStreakLength,
    doneTaskCount: summary.doneTaskCount,
  };
}

function truncateLine(line: string): string {
  return line.slice(0, MAX_CONTEXT_LINE_LENGTH);
}

function listSessions(context: PlanContext, formatters: ContextFormatters): ContextSession[] {
  return listDates(context.today, addDays(context.today, PLAN_DAY_COUNT - 1))
    .flatMap(date =>
      getDayPlan(date, context).groups.map(group => ({
        groupId: group.id,
        date,
        name: group.name ?? formatters.singleTasksName,
        isProgram: group.program !== undefined,
        canMove: canMoveGroup(group),
        tasks: group.entries
          .filter(({task}) => isTaskUnstarted(task))
          .slice(0, MAX_CONTEXT_TASKS)
          .map(entry => ({
            id: entry.task.id,
            exerciseId: entry.task.exerciseId,
            name: entry.task.exerciseName,
            target: entry.task.target,
            restSeconds: entry.restSeconds,
            targetText: formatters.formatEntryTarget(entry),
            changeText: formatters.formatEntryChange(entry),
          })),
      })),
    )
    .filter(({tasks}) => tasks.length > 0)
    .slice(0, MAX_CONTEXT_SESSIONS);
}

function listRecentExercises(
  {data}: PlanContext,
  {formatResult}: ContextFormatters,
): CoachContext['recentExercises'] {
  const doneTasks = getRecentTasks(data)
    .filter(task => task.status === 'done' && !task.deleted)
    .sort(compareByCompletion);
  const namesById = new Map(
    [...doneTasks].reverse().map(task => [task.exerciseId, task.exerciseName]),
  );
  return [...namesById].slice(0, MAX_CONTEXT_TASKS).map(([exerciseId, name]) => ({
    exerciseId,
    name,
    results: doneTasks
      .filter(task => task.exerciseId === exerciseId)
      .slice(-RESULT_COUNT)
      .map(task => truncateLine(formatResult(task))),
  }));
}
