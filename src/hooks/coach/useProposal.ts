import {useMutation} from '@tanstack/react-query';
import {useMemo} from 'react';
import {z} from 'zod/v3';
import {useStore} from '../../contexts/StoreContext';
import {createProposalEdit, type ProposalEdit} from '../../domain/coach/proposalRecords';
import {getRecordVersions} from '../../domain/coach/proposalUndo';
import {createPlanContext, type PlanContext} from '../../domain/dayPlan';
import type {ChatMessage, Proposal} from '../../models/coach';
import {dailyTaskSchema} from '../../models/dailyTask';
import {enrollmentSchema} from '../../models/enrollment';
import {workoutTaskSchema} from '../../models/workout';
import {useReportedWrite} from '../store/useReportedWrite';
import {useStoredValue, type StoredValueDefinition} from '../useStoredValue';
import {useWorkoutActions} from '../workouts/useWorkoutActions';
import {useUpdateMessage} from './useUpdateMessage';

const MAX_UNDO_COUNT = 10;

const undoEntrySchema = z.object({
  messageId: z.string(),
  versions: z.string(),
  original: z.object({
    dailyTasks: z.array(dailyTaskSchema),
    workoutTasks: z.array(workoutTaskSchema),
    enrollments: z.array(enrollmentSchema),
  }),
});

const UNDO_ENTRIES: StoredValueDefinition<z.infer<typeof undoEntrySchema>[]> = {
  name: 'appliedProposals',
  scope: 'user',
  schema: z.array(undoEntrySchema),
  defaultValue: [],
};

export interface ProposalState {
  status: 'pending' | 'outdated' | 'applied' | 'dismissed';
  /** True on the phone that applied the proposal, until one of its records changes again. */
  canUndo: boolean;
  isBusy: boolean;
  applyProposal(): void;
  undoProposal(): void;
  dismissProposal(): void;
}

export function useProposal(
  {id: messageId, proposalStatus = 'pending'}: ChatMessage,
  proposal: Proposal,
  context: PlanContext,
): ProposalState {
  const store = useStore();
  const {changeWorkouts} = useWorkoutActions();
  const reportWrite = useReportedWrite();
  const updateMessage = useUpdateMessage(messageId);
  const {value: undoEntries, setValue: setUndoEntries} = useStoredValue(UNDO_ENTRIES);
  const {mutate: runAction, isPending: isBusy} = useMutation({
    networkMode: 'always',
    mutationFn: (action: () => Promise<void>) => action(),
  });
  const undoEntry = undoEntries.find(entry => entry.messageId === messageId);
  const otherEntries = undoEntries.filter(entry => entry !== undoEntry);
  const storedStatus = undoEntry ? 'applied' : proposalStatus;
  const isOutdated = useMemo(
    () => storedStatus === 'pending' && !createProposalEdit(proposal, context),
    [storedStatus, proposal, context],
  );

  async function storeProposal(): Promise<void> {
    let edit: ProposalEdit | undefined;
    // The edit is computed inside the write, so that a second tap finds the plan already changed.
    const isStored = await changeWorkouts(({data, exercises, today}) => {
      edit = createProposalEdit(proposal, createPlanContext(data, exercises, today));
      return edit?.applied ?? {};
    });
    if (isStored && edit) {
      const {original} = edit;
      const versions = getRecordVersions(original, store.getSnapshot());
      const entries = [...otherEntries, {messageId, versions, original}].slice(-MAX_UNDO_COUNT);
      updateMessage({proposalStatus: 'applied'});
      await reportWrite(setUndoEntries(entries));
    }
  }

  async function restoreOriginal(): Promise<void> {
    if (undoEntry && (await changeWorkouts(() => undoEntry.original))) {
      updateMessage({proposalStatus: 'pending'});
      await reportWrite(setUndoEntries(otherEntries));
    }
  }

  return {
    status: isOutdated && !isBusy ? 'outdated' : storedStatus,
    canUndo:
      undoEntry !== undefined &&
      undoEntry.versions === getRecordVersions(undoEntry.original, context.data),
    isBusy,
    applyProposal: () => runAction(storeProposal),
    undoProposal: () => runAction(restoreOriginal),
    dismissProposal: () => updateMessage({proposalStatus: 'dismissed'}),
  };
}
