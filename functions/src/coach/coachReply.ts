import type {CollectionReference} from 'firebase-admin/firestore';
import {hasRequiredEquipment} from '../../../src/domain/substitutes';
import {
  chatMessageSchema,
  type ChatMessage,
  type CoachRequest,
  type CoachResponse,
} from '../../../src/models/coach';
import {requirePro} from '../billing/requirePro';
import {createCallableError} from '../callable/callableError';
import type {CoachDependencies} from './coachDependencies';
import {getCoachStatus} from './coachStatus';
import {spendQuota} from './dailyQuota';
import {readOrCreate} from './readOrCreate';
import {retryOnce} from './retryOnce';
import {findSafetyAdvice} from './safetyAdvice';
import {validateProposal} from './validateProposal';

const CONVERSATION_LENGTH = 10;

type Reply = Omit<ChatMessage, 'id' | 'role' | 'createdAt'>;

/** Stores the message with its reply and returns both. A repeated `messageId` stores nothing. */
export async function createCoachReply(
  dependencies: CoachDependencies,
  uid: string,
  request: CoachRequest,
): Promise<CoachResponse> {
  await requirePro(dependencies, uid);
  const chat = dependencies.firestore.collection(`users/${uid}/chatMessages`);
  const messages = await readOrCreate(
    () => readExchange(chat, request.messageId),
    () => answerMessage(dependencies, uid, chat, request),
  );
  return {messages, status: await getCoachStatus(dependencies, uid)};
}

function getReplyId(messageId: string): string {
  return `${messageId}-reply`;
}

async function readExchange(
  chat: CollectionReference,
  messageId: string,
): Promise<ChatMessage[] | undefined> {
  const snapshots = await chat.firestore.getAll(
    chat.doc(messageId),
    chat.doc(getReplyId(messageId)),
  );
  return snapshots.every(snapshot => snapshot.exists)
    ? snapshots.map(snapshot => chatMessageSchema.parse(snapshot.data()))
    : undefined;
}

function answerMessage(
  dependencies: CoachDependencies,
  uid: string,
  chat: CollectionReference,
  request: CoachRequest,
): Promise<ChatMessage[]> {
  const advice = findSafetyAdvice(request.text);
  // Advice to seek care depends on neither the engine nor the quota.
  if (advice) {
    return storeExchange(chat, request, {text: advice, engine: 'rules'}, dependencies.getNow());
  }
  return spendQuota(dependencies, uid, 'message', async () => {
    const reply = await askEngine(dependencies, chat, request);
    return storeExchange(chat, request, reply, dependencies.getNow());
  });
}

async function askEngine(
  {getCoachEngine, readCatalog}: CoachDependencies,
  chat: CollectionReference,
  {text, context, consentedEngine}: CoachRequest,
): Promise<Reply> {
  const engine = getCoachEngine();
  // The app reloads the status after this error, and then asks for consent.
  if (engine.kind === 'language_model' && consentedEngine !== engine.kind) {
    throw createCallableError('coach_unavailable');
  }
  const catalog = await readCatalog();
  const input = {
    text,
    context,
    catalog,
    allowedExercises: [...catalog.values()].filter(exercise =>
      hasRequiredEquipment(exercise, context.equipment),
    ),
    // The rule-based engine answers each message by itself, which saves these reads.
    conversation: engine.kind === 'rules' ? [] : await readConversation(chat),
  };
  return retryOnce(async () => {
    const {text: replyText, choices = [], proposal} = await engine.createReply(input);
    return {
      text: replyText,
      engine: engine.kind,
      ...(choices.length > 0 && {choices}),
      ...(proposal && {proposal: validateProposal(proposal, input), proposalStatus: 'pending'}),
    };
  });
}

async function readConversation(chat: CollectionReference): Promise<ChatMessage[]> {
  const {docs} = await chat.orderBy('createdAt', 'desc').limit(CONVERSATION_LENGTH).get();
  return docs
    .flatMap(snapshot => chatMessageSchema.safeParse(snapshot.data()).data ?? [])
    .reverse();
}

async function storeExchange(
  chat: CollectionReference,
  {messageId, text}: CoachRequest,
  reply: Reply,
  nowMs: number,
): Promise<ChatMessage[]> {
  const messages: ChatMessage[] = [
    {id: messageId, role: 'user', text, createdAt: nowMs},
    {id: getReplyId(messageId), role: 'coach', ...reply, createdAt: nowMs + 1},
  ];
  const batch = chat.firestore.batch();
  messages.forEach(message => batch.create(chat.doc(message.id), message));
  await batch.commit();
  return messages;
}
