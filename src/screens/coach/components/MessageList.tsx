import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Button} from '../../../components/Button';

import type {ChatHistory} from '../../../hooks/coach/useChatHistory';
import type {MessageSender} from '../../../hooks/coach/useMessageSender';
import {usePlanContext} from '../../../hooks/tasks/usePlanContext';
import type {ChatMessage} from '../../../models/coach';
import {useChatScroll} from '../useChatScroll';
import {UserBubble} from './Bubble';
import {CoachMessage} from './CoachMessage';
import {OpeningMessage} from './OpeningMessage';
import {OutgoingMessage} from './OutgoingMessage';

interface MessageListProps {
  history: ChatHistory;
  sender: MessageSender;
  canSend: boolean;
  onEditOutgoing(): void;
}

/** The earlier messages, then the opening message, then the messages of this visit. */
export function MessageList({
  history,
  sender,
  canSend,
  onEditOutgoing,
}: MessageListProps): ReactElement {
  const {t} = useTranslation('coach');
  const context = usePlanContext();
  const {sentIds, outgoing, sendMessage} = sender;
  const {messages} = history;
  const firstSentIndex = messages.findIndex(({id}) => sentIds.includes(id));
  const openingIndex = firstSentIndex === -1 ? messages.length : firstSentIndex;
  const choices = firstSentIndex === -1 || outgoing ? [] : (messages.at(-1)?.choices ?? []);

  const {scrollProps, showFromTop, stopFollowing} = useChatScroll(outgoing !== undefined);

  function renderMessage(message: ChatMessage): ReactElement {
    if (message.role === 'user') {
      return <UserBubble key={message.id} text={message.text} />;
    }
    const isNewReply = firstSentIndex !== -1 && message === messages.at(-1);
    return (
      <View key={message.id} onLayout={isNewReply ? showFromTop : undefined}>
        <CoachMessage message={message} context={context} />
      </View>
    );
  }

  function loadEarlier(): void {
    stopFollowing();
    history.loadEarlier();
  }

  return (
    <View className="flex-1 overflow-hidden rounded-card">
      <ScrollView
        {...scrollProps}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}>
        <View className="gap-2">
          {history.hasEarlier && (
            <Button
              label={t('chat.earlier')}
              variant="surface"
              size="pill"
              className="self-center"
              isLoading={history.isLoadingEarlier}
              onPress={loadEarlier}
            />
          )}
          {messages.slice(0, openingIndex).map(renderMessage)}
          <OpeningMessage context={context} canSend={canSend} onSend={sendMessage} />
          {messages.slice(openingIndex).map(renderMessage)}
          {outgoing && (
            <OutgoingMessage
              outgoing={outgoing}
              onRetry={sender.retryMessage}
              onEdit={onEditOutgoing}
            />
          )}
          {choices.length > 0 && (
            <View className="flex-row flex-wrap gap-x-[7px] gap-y-0.5">
              {choices.map(choice => (
                <Button
                  key={choice}
                  label={choice}
                  variant="surface"
                  size="small"
                  className="max-w-full"
                  isDisabled={!canSend}
                  onPress={() => sendMessage(choice)}
                />
              ))}
            </View>
          )}
        </View>
      </ScrollView>
    </View>
  );
}
