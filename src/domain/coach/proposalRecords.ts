import type {MoveProposal, Proposal, TaskChange, TasksProposal} from '../../models/coach';
import type {DailyTask} from '../../models/dailyTask';
import type {Enrollment} from '../../models/enrollment';
import type {WorkoutTask} from '../../models/workout';
import {getWeekday} from '../dates';
import {getDayPlan, getPlanEntries, type PlanContext} from '../dayPlan';
import {createRandomId} from '../ids';
import {getPermanentSwapChanges} from '../permanentSwap';
import {getProgressionKey} from '../prescription';
import {isSameTarget} from '../progression';
import {editTaskTarget, swapTaskExercise} from '../taskUpdates';
import {canMoveGroup, isTaskUnstarted} from './coachContext';

/** Marks a one-off target as a lighter session, which does not lower later starting weights. */
const ONE_OFF_LOAD_FACTOR = 0.9;

export interface ProposalRecords {
  dailyTasks: DailyTask[];
  workoutTasks: WorkoutTask[];
  enrollments: Enrollment[];
}

/** The records that apply a proposal, and the versions of the same records that undo it. */
export interface ProposalEdit {
  applied: ProposalRecords;
  original: ProposalRecords;
}

/** Returns undefined if the plan no longer matches what `proposal` was made for. */
export function createProposalEdit(
  proposal: Proposal,
  context: PlanContext,
): ProposalEdit | undefined {
  return proposal.kind === 'move'
    ? createMoveEdit(proposal, context)
    : createTasksEdit(proposal, context);
}

function createEmptyEdit(): ProposalEdit {
  return {
    applied: {dailyTasks: [], workoutTasks: [], enrollments: []},
    original: {dailyTasks: [], workoutTasks: [], enrollments: []},
  };
}

function createTasksEdit(
  {scope, changes}: TasksProposal,
  context: PlanContext,
): ProposalEdit | undefined {
  const dates = [...new Set(changes.map(({date}) => date))].filter(date => date >= context.today);
  const entries = dates.flatMap(date => getPlanEntries(getDayPlan(date, context)));
  const edit = createEmptyEdit();
  for (const change of changes) {
    const entry = entries.find(({task}) => task.id === change.taskId);
    if (!entry || !matchesBeforeState(entry.task, change)) {
      return undefined;
    }
    const {task, workoutTaskId} = entry;
    const isPermanent = scope === 'always' && workoutTaskId !== null;
    if (isPermanent) {
      edit.applied.workoutTasks.push(...changeWorkoutTasks(task, change, context));
    }
    // A derived task follows its workout by itself.
    if (!isPermanent || task.updatedAt > 0) {
      const changedTask = changeDailyTask(task, change, context);
      edit.original.dailyTasks.push(task);
      edit.applied.dailyTasks.push(
        isPermanent ? {...changedTask, isTargetEdited: false} : changedTask,
      );
    }
  }
  // The same workout task can be reached from two dates, and the last change wins.
  const changedById = new Map(edit.applied.workoutTasks.map(task => [task.id, task]));
  edit.applied.workoutTasks = [...changedById.values()];
  edit.original.workoutTasks = context.data.workoutTasks.filter(({id}) => changedById.has(id));
  return edit;
}

function matchesBeforeState(task: DailyTask, {before}: TaskChange): boolean {
  return (
    isTaskUnstarted(task) &&
    task.exerciseId === before.exerciseId &&
    isSameTarget(task.target, before.target)
  );
}

/** The task gets a progression key of its own, so the workout's usual targets stay as they are. */
function changeDailyTask(
  task: DailyTask,
  {after}: TaskChange,
  {exercises}: PlanContext,
): DailyTask {
  if (!after) {
    return {...task, deleted: true};
  }
  const exercise = exercises.get(after.exerciseId);
  const swappedTask = exercise ? swapTaskExercise(task, exercise) : task;
  const progressionKey = getProgressionKey({...after, loadFactor: ONE_OFF_LOAD_FACTOR});
  return {...editTaskTarget(swappedTask, after.target), progressionKey};
}

/** A swap also reaches the other sessions of a program, which keep their own sets and reps. */
function changeWorkoutTasks(
  task: DailyTask,
  change: TaskChange,
  context: PlanContext,
): WorkoutTask[] {
  const {exerciseId, target} = change.after ?? change.before;
  const exercise = context.exercises.get(exerciseId);
  const isSwap = exercise !== undefined && exerciseId !== task.exerciseId;
  const swappedTasks = isSwap ? getPermanentSwapChanges(task, exercise, context).workoutTasks : [];
  const noAmount = {
    reps: undefined,
    seconds: undefined,
    distanceMeters: undefined,
    weightKg: undefined,
  };
  return context.data.workoutTasks.flatMap(current => {
    if (current.id === task.workoutTaskId) {
      return {...current, ...noAmount, ...target, exerciseId, prescribedDate: context.today};
    }
    const swapped = swappedTasks.find(({id}) => id === current.id);
    return swapped && swapped.exerciseId !== current.exerciseId
      ? {...current, ...noAmount, ...swapped}
      : [];
  });
}

function createMoveEdit(
  {groupId, fromDate, toDate}: MoveProposal,
  context: PlanContext,
): ProposalEdit | undefined {
  if (fromDate < context.today || toDate < context.today) {
    return undefined;
  }
  const group = getDayPlan(fromDate, context).groups.find(({id}) => id === groupId);
  const isOccupied = getDayPlan(toDate, context).groups.some(({id}) => id === groupId);
  if (!group || !canMoveGroup(group) || isOccupied) {
    return undefined;
  }
  const tasks = group.entries.map(({task}) => task);
  const enrollment = context.data.enrollments.find(({id}) => id === tasks[0]?.enrollmentId);
  return enrollment
    ? moveTrainingDay(enrollment, getWeekday(fromDate), getWeekday(toDate))
    : moveTasks(tasks, toDate);
}

function moveTrainingDay(
  enrollment: Enrollment,
  fromWeekday: number,
  toWeekday: number,
): ProposalEdit | undefined {
  if (enrollment.trainingDays.includes(toWeekday)) {
    return undefined;
  }
  const trainingDays = enrollment.trainingDays.map(day => (day === fromWeekday ? toWeekday : day));
  const edit = createEmptyEdit();
  edit.original.enrollments = [enrollment];
  edit.applied.enrollments = [{...enrollment, trainingDays}];
  return edit;
}

/** The date of a task is immutable, so a move is a copy and a tombstone. */
function moveTasks(tasks: DailyTask[], toDate: string): ProposalEdit {
  const copies = tasks.map(task => ({...task, id: createRandomId(), date: toDate}));
  const createTombstone = (task: DailyTask): DailyTask => ({...task, deleted: true});
  const edit = createEmptyEdit();
  edit.original.dailyTasks = [...tasks, ...copies.map(createTombstone)];
  edit.applied.dailyTasks = [...copies, ...tasks.map(createTombstone)];
  return edit;
}
