import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {ErrorState} from '../../../components/ErrorState';
import {WifiOff} from '../../../components/icons';
import {Skeleton} from '../../../components/Skeleton';
import {useTabBarClearance} from '../../../components/TabScreen';
import type {CatalogState} from '../../../hooks/catalog/useCatalogQuery';
import {useChatHistory, type ChatHistory} from '../../../hooks/coach/useChatHistory';
import {useCoachConsent} from '../../../hooks/coach/useCoachConsent';
import {useCoachStatus} from '../../../hooks/coach/useCoachStatus';
import {useMessageSender} from '../../../hooks/coach/useMessageSender';
import {useIsOnline} from '../../../hooks/useIsOnline';
import type {CoachStatus} from '../../../models/coach';
import {Composer} from './Composer';
import {DisclaimerCard} from './DisclaimerCard';
import {MessageList} from './MessageList';

export function ChatView(): ReactElement {
  const coach = useCoachStatus();
  const history = useChatHistory();
  return (
    <View className="flex-1 gap-1" style={{paddingBottom: useTabBarClearance()}}>
      {coach.data && history.status === 'ready' ? (
        <Conversation status={coach.data} history={history} />
      ) : (
        <ChatLoadState {...(coach.data ? history : coach)} />
      )}
    </View>
  );
}

function ChatLoadState({status, retry}: CatalogState): ReactElement {
  const {t} = useTranslation(['coach', 'common']);
  return (
    <Card>
      {status === 'loading' && <Skeleton rowCount={3} />}
      {status === 'error' && <ErrorState message={t('chat.loadFailed')} onRetry={retry} />}
      {status === 'offline' && (
        <EmptyState
          icon={WifiOff}
          title={t('common:offline.title')}
          message={t('chat.offlineFirstUse')}
        />
      )}
    </Card>
  );
}

function Conversation({
  status,
  history,
}: {
  status: CoachStatus;
  history: ChatHistory;
}): ReactElement | null {
  const {isLoaded, hasConsented, acceptDisclaimer} = useCoachConsent(status.engine);
  const sender = useMessageSender(history.messages, status.engine);
  const [draft, setDraft] = useState('');
  const canSend = useIsOnline() && sender.outgoing === undefined;

  function editOutgoing(): void {
    setDraft([sender.outgoing?.text, draft].filter(Boolean).join('\n'));
    sender.discardMessage();
  }

  if (!hasConsented) {
    return isLoaded ? <DisclaimerCard engine={status.engine} onAgree={acceptDisclaimer} /> : null;
  }
  return (
    <>
      <MessageList
        history={history}
        sender={sender}
        canSend={canSend}
        onEditOutgoing={editOutgoing}
      />
      <Composer
        draft={draft}
        canSend={canSend}
        remainingMessageCount={status.remainingMessageCount}
        onChangeDraft={setDraft}
        onSend={sender.sendMessage}
      />
    </>
  );
}
