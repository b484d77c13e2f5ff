import type {RecordInput} from '../../src/models/common';
import {DEFAULT_REST_SECONDS, type Profile} from '../../src/models/profile';

export type ProfileInput = RecordInput<Profile>;

/** Returns the profile of an intermediate lifter with a gym, who trains three days a week. */
export function createSampleProfile(
  uid: string,
  overrides: Partial<ProfileInput> = {},
): ProfileInput {
  return {
    id: uid,
    displayName: 'Alex',
    birthYear: 1992,
    sex: 'unset',
    experience: 'intermediate',
    equipment: ['barbell', 'dumbbell', 'bench', 'cable', 'machine', 'pullup_bar'],
    availableDays: [1, 3, 5],
    sessionMinutes: 45,
    unit: 'metric',
    isQuiet: false,
    restSeconds: DEFAULT_REST_SECONDS,
    createdAt: Date.now(),
    ...overrides,
  };
}
