import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Check, Undo2} from '../../../components/icons';
import {Tag} from '../../../components/Tag';
import type {PlanContext} from '../../../domain/dayPlan';
import {useProposal, type ProposalState} from '../../../hooks/coach/useProposal';
import type {ChatMessage, Proposal} from '../../../models/coach';
import {MoveRow, TaskChangeRows} from './ProposalRows';

interface ProposalViewProps {
  message: ChatMessage;
  proposal: Proposal;
  context: PlanContext;
}

export function ProposalView({message, proposal, context}: ProposalViewProps): ReactElement {
  const state = useProposal(message, proposal, context);
  return (
    <View className="gap-[7px]">
      {proposal.kind === 'move' ? (
        <MoveRow proposal={proposal} />
      ) : (
        <TaskChangeRows proposal={proposal} />
      )}
      <ProposalActions {...state} />
    </View>
  );
}

function ProposalActions({
  status,
  canUndo,
  isBusy,
  applyProposal,
  undoProposal,
  dismissProposal,
}: ProposalState): ReactElement {
  const {t} = useTranslation('coach');
  switch (status) {
    case 'pending':
      return (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={t('proposal.dismiss')}
            variant="neutral"
            size="medium"
            className="grow"
            isDisabled={isBusy}
            onPress={dismissProposal}
          />
          <Button
            label={t('proposal.apply')}
            size="medium"
            className="grow"
            isLoading={isBusy}
            onPress={applyProposal}
          />
        </View>
      );
    case 'applied':
      return (
        <View className="flex-row flex-wrap items-center justify-between" aria-live="polite">
          <Tag label={t('proposal.applied')} tone="success" icon={Check} />
          {canUndo && (
            <Button
              label={t('proposal.undo')}
              icon={Undo2}
              variant="tinted"
              size="small"
              isDisabled={isBusy}
              onPress={undoProposal}
            />
          )}
        </View>
      );
    case 'outdated':
      return <Banner tone="neutral" message={t('proposal.outdated')} />;
    case 'dismissed':
      return <Tag label={t('proposal.dismissed')} className="self-start" />;
  }
}
