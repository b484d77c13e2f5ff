import {formatLocalDate} from '../../src/domain/dates';
import type {RecordChanges} from '../../src/models/collections';
import {createAccount, grantPro, writeServerRecords, type Account} from './accounts';
import {createSampleProfile, type ProfileInput} from './profile';
import {createSampleHistory} from './sampleHistory';

export interface SeedContext {
  uid: string;
  today: string;
}

/** Describes a user's data. */
export interface UserSeed {
  /** Overrides fields of the sample profile. Null leaves the user at profile setup. */
  profile?: Partial<ProfileInput> | null;
  isPro?: boolean;
  /** Adds that many weeks of sample history. */
  historyWeekCount?: number;
  records?: RecordChanges | ((context: SeedContext) => RecordChanges);
}

/** Returns the changes that `seed` describes, in the order in which to write them. */
export function listSeedChanges(seed: UserSeed, context: SeedContext): RecordChanges[] {
  const {profile, historyWeekCount: weekCount, records = {}} = seed;
  return [
    profile === null ? {} : {profiles: [createSampleProfile(context.uid, profile)]},
    weekCount ? createSampleHistory({...context, weekCount}) : {},
    typeof records === 'function' ? records(context) : records,
  ];
}

/** Creates an account in the emulators, with its records on the server. */
export async function seedUser(
  seed: UserSeed = {},
  {email, today = formatLocalDate(new Date())}: {email?: string; today?: string} = {},
): Promise<Account> {
  const account = await createAccount(email);
  for (const changes of listSeedChanges(seed, {uid: account.uid, today})) {
    await writeServerRecords(account.uid, changes);
  }
  if (seed.isPro) {
    await grantPro(account.uid);
  }
  return account;
}
