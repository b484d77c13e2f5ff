import {GrpcStatus, type DocumentReference} from 'firebase-admin/firestore';
import {DAILY_GENERATION_LIMIT, DAILY_MESSAGE_LIMIT} from '../../../src/models/coach';
import {createCallableError} from '../callable/callableError';
import type {CoachDependencies} from './coachDependencies';

const DAILY_LIMITS = {message: DAILY_MESSAGE_LIMIT, generation: DAILY_GENERATION_LIMIT};

type QuotaKind = keyof typeof DAILY_LIMITS;
type QuotaDependencies = Pick<CoachDependencies, 'firestore' | 'getNow'>;

export function isAlreadyExistsError(error: unknown): boolean {
  return (error as {code?: unknown} | undefined)?.code === GrpcStatus.ALREADY_EXISTS;
}

export async function countRemaining(
  {firestore, getNow}: QuotaDependencies,
  uid: string,
  kind: QuotaKind,
): Promise<number> {
  const usage = await firestore
    .collection(`users/${uid}/usage`)
    .where('period', '==', getPeriod(kind, getNow()))
    .count()
    .get();
  return Math.max(DAILY_LIMITS[kind] - usage.data().count, 0);
}

/** Runs `action` on one unit of today's quota, which is refunded if `action` rejects. */
export async function spendQuota<T>(
  dependencies: QuotaDependencies,
  uid: string,
  kind: QuotaKind,
  action: () => Promise<T>,
): Promise<T> {
  const reservation = await reserveUnit(dependencies, uid, kind);
  try {
    return await action();
  } catch (error) {
    await reservation.delete();
    throw error;
  }
}

/** Each unit is a document. `create()` gives it to one caller without the lock of a transaction. */
async function reserveUnit(
  dependencies: QuotaDependencies,
  uid: string,
  kind: QuotaKind,
): Promise<DocumentReference> {
  const limit = DAILY_LIMITS[kind];
  const period = getPeriod(kind, dependencies.getNow());
  const usedCount = limit - (await countRemaining(dependencies, uid, kind));
  // A refund can free a lower index, so the search wraps around.
  for (let offset = 0; usedCount < limit && offset < limit; offset++) {
    const index = (usedCount + offset) % limit;
    const reference = dependencies.firestore.doc(`users/${uid}/usage/${period}-${index}`);
    try {
      await reference.create({period});
      return reference;
    } catch (error) {
      if (!isAlreadyExistsError(error)) {
        throw error;
      }
    }
  }
  throw createCallableError('quota_exceeded', {limit});
}

function getPeriod(kind: QuotaKind, nowMs: number): string {
  return `${kind}-${new Date(nowMs).toISOString().slice(0, 10)}`;
}
