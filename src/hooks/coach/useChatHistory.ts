import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {fetchChatPage, type ChatPage} from '../../api/coach';
import {useServices} from '../../contexts/ServicesContext';
import {useStore} from '../../contexts/StoreContext';
import {PERSISTED_QUERY_OPTIONS} from '../../lib/react-query/queryClient';
import {showToast} from '../../lib/toast';
import {useCatalogQuery, type CatalogState} from '../catalog/useCatalogQuery';
import {coachKeys} from './coachKeys';

const STALE_TIME_MS = 10 * 60 * 1000;

export interface ChatHistory extends CatalogState, ChatPage {
  isLoadingEarlier: boolean;
  loadEarlier(): void;
}

export function useChatHistory(): ChatHistory {
  const {t} = useTranslation('coach');
  const {firestore} = useServices().firebase;
  const {uid} = useStore();
  const queryClient = useQueryClient();
  const {data, status, retry} = useCatalogQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: coachKeys.chat,
    queryFn: () => fetchChatPage(firestore, uid),
    staleTime: STALE_TIME_MS,
  });
  const earlier = useMutation({
    networkMode: 'always',
    mutationFn: () => fetchChatPage(firestore, uid, data?.messages[0]?.createdAt),
    onSuccess: page =>
      queryClient.setQueryData<ChatPage>(coachKeys.chat, current => ({
        ...page,
        messages: [...page.messages, ...(current?.messages ?? [])],
      })),
    onError: () => showToast({message: t('chat.loadFailed'), tone: 'error'}),
  });
  return {
    messages: data?.messages ?? [],
    hasEarlier: data?.hasEarlier ?? false,
    status,
    retry,
    isLoadingEarlier: earlier.isPending,
    loadEarlier: () => earlier.mutate(),
  };
}
