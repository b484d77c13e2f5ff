import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Button} from '../../../components/Button';
import {ChipRow} from '../../../components/Chip';
import type {ChatHistory} from '../../../hooks/coach/useChatHistory';
import type {MessageSender} from '../../../hooks/coach/useSendMessage';
import {usePlanContext} from '../../../hooks/tasks/usePlanContext';
import type {ChatMessage} from '../../../models/coach';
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
  const scrollRef = useRef<ScrollView>(null);
  // Earlier messages are added above the viewport, so they must not scroll it to the end.
  const isFollowingEnd = useRef(true);
  const {sentIds, outgoing, sendMessage} = sender;
  const {messages} = history;
  const firstSentIndex = messages.findIndex(({id}) => sentIds.includes(id));
  const openingIndex = firstSentIndex === -1 ? messages.length : firstSentIndex;
  const choices = firstSentIndex === -1 || outgoing ? [] : (messages.at(-1)?.choices ?? []);

  function renderMessage(message: ChatMessage): ReactElement {
    return message.role === 'user' ? (
      <UserBubble key={message.id} text={message.text} />
    ) : (
      <CoachMessage key={message.id} message={message} context={context} />
    );
  }

  function followEnd(): void {
    if (isFollowingEnd.current || outgoing) {
      isFollowingEnd.current = true;
      scrollRef.current?.scrollToEnd({animated: false});
    }
  }

  function loadEarlier(): void {
    isFollowingEnd.current = false;
    history.loadEarlier();
  }

  return (
    <View className="flex-1 overflow-hidden rounded-card">
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        onScrollBeginDrag={() => (isFollowingEnd.current = false)}
        onLayout={followEnd}
        onContentSizeChange={followEnd}>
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
            <ChipRow isWrapping>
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
            </ChipRow>
          )}
        </View>
      </ScrollView>
    </View>
  );
}
