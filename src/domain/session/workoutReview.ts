import type {DailyTask} from '../../models/dailyTask';
import type {Target} from '../../models/target';
import {
  findPrescription,
  getDayPlan,
  getGroupId,
  type PlanContext,
  type PlanEntry,
  type TaskGroup,
} from '../dayPlan';
import {compareByCompletion, getProgressionResults} from '../historySummary';
import {getProgressionKey} from '../prescription';
import {isTargetHit, MAX_EASY_EFFORT} from '../progression';
import {resolveTarget, type TargetChange} from '../resolveTarget';
import {getRecentTasks} from '../taskQueries';
import {findSuggestion, type Suggestion} from './suggestions';

/** Why a target stays as it is. */
export type HoldReason = 'unrated' | 'one_more_easy' | 'hard' | 'missed';

export interface TaskReview {
  entry: PlanEntry;
  nextTarget: Target;
  change?: TargetChange;
  holdReason: HoldReason;
}

export interface WorkoutReview {
  /** One per done task whose target adapts and has not been logged again since. */
  tasks: TaskReview[];
  suggestions: Suggestion[];
}

/** Returns what changes next time for each task of `group`, and why. */
export function getWorkoutReview(group: TaskGroup, context: PlanContext): WorkoutReview {
  const {summary, data} = context;
  const review: WorkoutReview = {tasks: [], suggestions: []};
  for (const entry of group.entries) {
    const {task, exercise} = entry;
    const workoutTask = data.workoutTasks.find(({id}) => id === entry.workoutTaskId);
    const prescription = findPrescription(task, workoutTask, context);
    if (!prescription || getProgressionKey(prescription) !== task.progressionKey) {
      continue;
    }
    const {target, change} = resolveTarget(prescription, {
      summary,
      exercise,
      unitSystem: data.profile?.unit ?? 'metric',
    });
    const isLatest = getProgressionResults(summary, task.progressionKey).at(-1)?.date === task.date;
    if (task.status === 'done' && prescription.autoAdjust && isLatest) {
      review.tasks.push({entry, nextTarget: target, change, holdReason: getHoldReason(entry)});
    }
    const suggestion = findSuggestion(entry, target, context);
    if (suggestion) {
      review.suggestions.push(suggestion);
    }
  }
  return review;
}

/** Returns the workout of the recent weeks in which a task was last completed. */
export function findLatestWorkout(
  context: PlanContext,
): {date: string; group: TaskGroup} | undefined {
  const lastTask = getRecentTasks(context.data)
    .filter(isLoggedInApp)
    .sort(compareByCompletion)
    .at(-1);
  const group =
    lastTask &&
    getDayPlan(lastTask.date, context).groups.find(({id}) => id === getGroupId(lastTask));
  return group && {date: lastTask.date, group};
}

function isLoggedInApp(task: DailyTask): boolean {
  return task.status === 'done' && !task.deleted && task.progressionKey !== undefined;
}

function getHoldReason({task, exercise}: PlanEntry): HoldReason {
  if (!isTargetHit(task, exercise?.isAssisted)) {
    return 'missed';
  }
  if (task.effort === undefined) {
    return 'unrated';
  }
  return task.effort <= MAX_EASY_EFFORT ? 'one_more_easy' : 'hard';
}
