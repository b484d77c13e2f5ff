import {createRandomId} from '../src/domain/ids';

export const TEST_PASSWORD = 'tickset-test';

/** The emulator accounts that `npm run seed` creates. */
export const TEST_LOGINS = [
  {label: 'Free, a year of history', email: 'free@example.com', isPro: false},
  {label: 'PRO, a year of history', email: 'pro@example.com', isPro: true},
] as const;

export function createUniqueEmail(): string {
  return `${createRandomId().slice(0, 13)}@example.com`;
}
