import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {requestReply, type ChatPage} from '../../api/coach';
import {useServices} from '../../contexts/ServicesContext';
import {useStore} from '../../contexts/StoreContext';
import {createCoachContext} from '../../domain/coach/coachContext';
import {createPlanContext} from '../../domain/dayPlan';
import {createRandomId} from '../../domain/ids';
import type {ChatMessage, CoachRequest, EngineKind} from '../../models/coach';
import {useExercises} from '../catalog/useExercises';
import {useProfile} from '../store/useProfile';
import {coachKeys} from './coachKeys';
import {getCoachFailure, useCoachRequest, type CoachFailure} from './useCoachRequest';
import {useContextFormatters} from './useContextFormatters';

type OutgoingMessage = Pick<CoachRequest, 'messageId' | 'text'>;

export interface MessageSender {
  /** The message that is being answered, or that has failed. */
  outgoing?: OutgoingMessage & {failure?: CoachFailure};
  /** The messages that were sent since the screen opened. */
  sentIds: readonly string[];
  sendMessage(text: string): void;
  /** Sends the failed message again with the same id, so that it is stored only once. */
  retryMessage(): void;
  discardMessage(): void;
}

/** A message stops being outgoing once it is in `messages`, even if its response was lost. */
export function useMessageSender(
  messages: readonly ChatMessage[],
  consentedEngine: EngineKind,
): MessageSender {
  const {firebase, clock} = useServices();
  const store = useStore();
  const profile = useProfile();
  const {exerciseMap} = useExercises();
  const formatters = useContextFormatters();
  const queryClient = useQueryClient();
  const [sentIds, setSentIds] = useState<string[]>([]);

  const request = useCoachRequest(async (message: OutgoingMessage) => {
    const planContext = createPlanContext(store.getSnapshot(), exerciseMap, clock.getToday());
    const context = createCoachContext(planContext, profile, formatters);
    const response = await requestReply(firebase.functions, {...message, context, consentedEngine});
    const ids = response.messages.map(({id}) => id);
    await queryClient.cancelQueries({queryKey: coachKeys.chat});
    queryClient.setQueryData<ChatPage>(coachKeys.chat, page => ({
      hasEarlier: page?.hasEarlier ?? false,
      messages: [
        ...(page?.messages ?? []).filter(({id}) => !ids.includes(id)),
        ...response.messages,
      ],
    }));
    return response;
  });
  const {variables, error, mutate, reset} = request;

  return {
    outgoing:
      variables && !messages.some(({id}) => id === variables.messageId)
        ? {...variables, failure: error ? getCoachFailure(error) : undefined}
        : undefined,
    sentIds,
    sendMessage(text) {
      const messageId = createRandomId();
      setSentIds(ids => [...ids, messageId]);
      mutate({messageId, text});
    },
    retryMessage: () => variables && mutate(variables),
    discardMessage: reset,
  };
}
