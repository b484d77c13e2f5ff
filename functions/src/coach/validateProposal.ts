import {addDays, listDates} from '../../../src/domain/dates';
import {pickTarget} from '../../../src/domain/prescription';
import {isSameTarget} from '../../../src/domain/progression';
import {
  PLAN_DAY_COUNT,
  type CoachContext,
  type ContextSession,
  type MoveProposal,
  type Proposal,
  type TaskChange,
  type TaskState,
} from '../../../src/models/coach';
import {targetSchema, type Target} from '../../../src/models/target';
import type {ChangeDraft, ProposalDraft, ReplyInput} from './coachEngine';

const MAX_ADDED_SETS = 2;
const MAX_WEIGHT_RATIO = 1.1;
/** Allows one step on a light lift, where a step is more than the ratio. */
const MAX_WEIGHT_STEP_KG = 5;

type ProposalInput = Pick<ReplyInput, 'context' | 'allowedExercises'>;

/** Returns `draft` with its before states from the context. Throws if it is not allowed. */
export function validateProposal(draft: ProposalDraft, input: ProposalInput): Proposal {
  if (draft.kind === 'move') {
    return validateMove(draft, input.context);
  }
  const taskIds = new Set(draft.changes.map(({taskId}) => taskId));
  if (taskIds.size === 0 || taskIds.size !== draft.changes.length) {
    throw new Error('proposal.changes must name at least one task, and each task once');
  }
  if (draft.scope === 'always' && draft.changes.some(({after}) => !after)) {
    throw new Error('A proposal with scope always cannot remove a task');
  }
  const changes = draft.changes.map(change => validateChange(change, input));
  return {kind: 'tasks', scope: draft.scope, changes};
}

/** Returns the dates to which `session` can move: those without its workout or its program. */
export function listMoveDates(session: ContextSession, {today, sessions}: CoachContext): string[] {
  const occupiedDates = sessions
    .filter(other => other.groupId === session.groupId || (other.isProgram && session.isProgram))
    .map(({date}) => date);
  const dates = listDates(today, addDays(today, PLAN_DAY_COUNT - 1));
  return session.canMove ? dates.filter(date => !occupiedDates.includes(date)) : [];
}

/** Returns true if `target` has at least one rep, second or metre. */
export function hasPositiveAmount({reps, seconds, distanceMeters}: Target): boolean {
  return (reps ?? seconds ?? distanceMeters ?? 0) >= 1;
}

function validateMove(
  {groupId, fromDate, toDate}: Pick<MoveProposal, 'groupId' | 'fromDate' | 'toDate'>,
  context: CoachContext,
): MoveProposal {
  const session = context.sessions.find(
    other => other.groupId === groupId && other.date === fromDate,
  );
  if (!session || !listMoveDates(session, context).includes(toDate)) {
    throw new Error('proposal must move a movable session of context.sessions to a free date');
  }
  const scope = session.isProgram ? 'always' : 'once';
  return {kind: 'move', scope, groupId, name: session.name, fromDate, toDate};
}

function validateChange({taskId, after}: ChangeDraft, input: ProposalInput): TaskChange {
  const session = input.context.sessions.find(({tasks}) => tasks.some(({id}) => id === taskId));
  const task = session?.tasks.find(({id}) => id === taskId);
  if (!session || !task) {
    throw new Error('change.taskId is not in context.sessions');
  }
  const before = {exerciseId: task.exerciseId, name: task.name, target: task.target};
  return {
    taskId,
    date: session.date,
    before,
    ...(after && {after: validateAfterState(after, before, input)}),
  };
}

function validateAfterState(
  {exerciseId, target: draftTarget}: NonNullable<ChangeDraft['after']>,
  before: TaskState,
  {allowedExercises}: ProposalInput,
): TaskState {
  const isSwap = exerciseId !== before.exerciseId;
  const name = isSwap ? allowedExercises.find(({id}) => id === exerciseId)?.name : before.name;
  if (name === undefined) {
    throw new Error('change.exerciseId is not in allowedExercises');
  }
  // The app sets the weight of a new exercise, from its history or by asking.
  const weightKg = isSwap ? undefined : (draftTarget.weightKg ?? before.target.weightKg);
  const target = pickTarget(targetSchema.parse({...draftTarget, weightKg}));
  const beforeKg = before.target.weightKg ?? 0;
  const maxWeightKg = Math.max(beforeKg * MAX_WEIGHT_RATIO, beforeKg + MAX_WEIGHT_STEP_KG);
  if ((weightKg ?? 0) > maxWeightKg || target.sets > before.target.sets + MAX_ADDED_SETS) {
    throw new Error(`change.target exceeds ${maxWeightKg} kg or adds over ${MAX_ADDED_SETS} sets`);
  }
  if (!hasPositiveAmount(target) || (!isSwap && isSameTarget(target, before.target))) {
    throw new Error('change.target must have a positive amount and differ from the current target');
  }
  return {exerciseId, name, target};
}
