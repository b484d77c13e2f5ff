import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import type {MessageSender} from '../../../hooks/coach/useMessageSender';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {DAILY_MESSAGE_LIMIT} from '../../../models/coach';
import {CoachBubble, TypingBubble, UserBubble} from './Bubble';

interface OutgoingMessageProps {
  outgoing: NonNullable<MessageSender['outgoing']>;
  onRetry(): void;
  onEdit(): void;
}

export function OutgoingMessage({
  outgoing: {text, failure},
  onRetry,
  onEdit,
}: OutgoingMessageProps): ReactElement {
  const {t} = useTranslation(['coach', 'common']);
  const isOnline = useIsOnline();
  return (
    <>
      <UserBubble text={text} />
      {failure ? (
        <CoachBubble>
          <Text variant="bodySmall" color="danger" role="alert">
            {t(`chat.failure.${failure}`, {limit: DAILY_MESSAGE_LIMIT})}
          </Text>
          <View className="-my-1 flex-row flex-wrap gap-x-2 gap-y-0.5">
            <Button
              label={t('common:actions.retry')}
              variant="tinted"
              size="small"
              isDisabled={!isOnline}
              onPress={onRetry}
            />
            <Button label={t('chat.edit')} variant="neutral" size="small" onPress={onEdit} />
          </View>
        </CoachBubble>
      ) : (
        <TypingBubble />
      )}
    </>
  );
}
