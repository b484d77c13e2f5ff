import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {Icon} from '../../../components/Icon';
import {Flag} from '../../../components/icons';
import {Text} from '../../../components/Text';
import type {PlanContext} from '../../../domain/dayPlan';
import {useUpdateMessage} from '../../../hooks/coach/useUpdateMessage';
import type {ChatMessage} from '../../../models/coach';
import {CoachBubble} from './Bubble';
import {ProposalView} from './ProposalView';

export function CoachMessage({
  message,
  context,
}: {
  message: ChatMessage;
  context: PlanContext;
}): ReactElement {
  const {t} = useTranslation('coach');
  const {id, text, proposal, engine = 'rules', isReported = false} = message;
  const updateMessage = useUpdateMessage(id);
  const [isConfirming, setIsConfirming] = useState(false);

  function reportReply(): void {
    setIsConfirming(false);
    updateMessage({isReported: true});
  }

  return (
    <CoachBubble isWide={proposal !== undefined}>
      <Text variant="bodySmall" selectable>
        {text}
      </Text>
      {proposal && <ProposalView message={message} proposal={proposal} context={context} />}
      <View className="-mb-2.5 -mt-2 min-h-11 flex-row items-center justify-between gap-4">
        <Text variant="caption" className="shrink">
          {t(`engine.reply.${engine}`)}
        </Text>
        <Pressable
          role="button"
          aria-label={t(isReported ? 'report.done' : 'report.label')}
          disabled={isReported}
          onPress={() => setIsConfirming(true)}
          className="min-h-11 min-w-11 flex-row items-center gap-1 active:opacity-70">
          <Icon icon={Flag} size={12} color="textSecondary" />
          <Text variant="caption">{t(isReported ? 'report.done' : 'report.action')}</Text>
        </Pressable>
        <ConfirmDialog
          isOpen={isConfirming}
          title={t('report.title')}
          message={t('report.message')}
          confirmLabel={t('report.confirm')}
          onConfirm={reportReply}
          onCancel={() => setIsConfirming(false)}
        />
      </View>
    </CoachBubble>
  );
}
