import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {updateChatMessage, type ChatPage} from '../../api/coach';
import {useServices} from '../../contexts/ServicesContext';
import {useStore} from '../../contexts/StoreContext';
import {showToast} from '../../lib/toast';
import type {ChatMessageUpdate} from '../../models/coach';
import {coachKeys} from './coachKeys';

/** Returns a function that shows an update at once and sends it, in order, when online. */
export function useUpdateMessage(messageId: string): (update: ChatMessageUpdate) => void {
  const {t} = useTranslation('coach');
  const {firestore} = useServices().firebase;
  const {uid} = useStore();
  const queryClient = useQueryClient();
  const {mutate} = useMutation({
    scope: {id: messageId},
    retry: 2,
    mutationFn: (update: ChatMessageUpdate) => updateChatMessage(firestore, uid, messageId, update),
    onError() {
      showToast({message: t('chat.updateFailed'), tone: 'error'});
      void queryClient.invalidateQueries({queryKey: coachKeys.chat});
    },
  });
  return update => {
    queryClient.setQueryData<ChatPage>(
      coachKeys.chat,
      page =>
        page && {
          ...page,
          messages: page.messages.map(message =>
            message.id === messageId ? {...message, ...update} : message,
          ),
        },
    );
    mutate(update);
  };
}
