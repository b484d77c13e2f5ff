import {
  collection,
  doc,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  updateDoc,
  type Firestore,
} from 'firebase/firestore/lite';
import type {Functions} from 'firebase/functions';
import {
  chatMessageSchema,
  coachResponseSchema,
  coachStatusSchema,
  generationResponseSchema,
  type ChatMessage,
  type ChatMessageUpdate,
  type CoachRequest,
  type CoachResponse,
  type CoachStatus,
  type GenerationRequest,
  type GenerationResponse,
} from '../models/coach';
import {callFunction} from './callFunction';
import {parseDocuments} from './parseDocuments';
import {withTimeout} from './withTimeout';

const PAGE_SIZE = 30;
/** Longer than the functions' own timeout. */
const ENGINE_TIMEOUT_MS = 125_000;

export interface ChatPage {
  /** Oldest first. */
  messages: ChatMessage[];
  hasEarlier: boolean;
}

/** Returns the latest messages that were created before `endMs`. */
export async function fetchChatPage(
  firestore: Firestore,
  uid: string,
  endMs = Number.MAX_SAFE_INTEGER,
): Promise<ChatPage> {
  const chat = collection(firestore, 'users', uid, 'chatMessages');
  const pageQuery = query(chat, orderBy('createdAt', 'desc'), startAfter(endMs), limit(PAGE_SIZE));
  const {docs} = await withTimeout(getDocs(pageQuery));
  const messages = parseDocuments(chatMessageSchema, docs).reverse();
  return {messages, hasEarlier: docs.length === PAGE_SIZE};
}

export function updateChatMessage(
  firestore: Firestore,
  uid: string,
  messageId: string,
  update: ChatMessageUpdate,
): Promise<void> {
  return withTimeout(updateDoc(doc(firestore, 'users', uid, 'chatMessages', messageId), update));
}

export function fetchCoachStatus(functions: Functions): Promise<CoachStatus> {
  return callFunction(functions, 'coachStatus', null, {resultSchema: coachStatusSchema});
}

export function requestReply(functions: Functions, request: CoachRequest): Promise<CoachResponse> {
  return callFunction(functions, 'coachReply', request, {
    resultSchema: coachResponseSchema,
    timeoutMs: ENGINE_TIMEOUT_MS,
  });
}

export function requestProgram(
  functions: Functions,
  request: GenerationRequest,
): Promise<GenerationResponse> {
  return callFunction(functions, 'generateProgram', request, {
    resultSchema: generationResponseSchema,
    timeoutMs: ENGINE_TIMEOUT_MS,
  });
}
