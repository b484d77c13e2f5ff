import {EXPERIENCE_LEVELS, type Equipment} from '../../models/exercise';
import type {GoalType} from '../../models/goal';
import type {Profile} from '../../models/profile';
import type {Program, ProgramCategory} from '../../models/program';

const CATEGORY_GOALS: Record<ProgramCategory, GoalType[]> = {
  strength: ['strength', 'muscle'],
  endurance: ['endurance', 'cardio'],
  weight_loss: ['weight_loss'],
  hiit: ['cardio', 'weight_loss'],
  special: [],
};

/** What a routine or a program asks of the user. */
export interface FitTraits {
  equipment: readonly Equipment[];
  experience: Profile['experience'];
  goals: readonly GoalType[];
  minutes: number;
}

export interface FitProfile extends Pick<Profile, 'equipment' | 'experience' | 'sessionMinutes'> {
  goals: readonly GoalType[];
}

export function getMissingEquipment(
  required: readonly Equipment[],
  owned: readonly Equipment[],
): Equipment[] {
  return required.filter(item => !owned.includes(item));
}

function getProgramTraits({equipment, experience, category, sessionMinutes}: Program): FitTraits {
  return {equipment, experience, goals: CATEGORY_GOALS[category], minutes: sessionMinutes};
}

/** Returns true if the user has the equipment, the experience and the time for `traits`. */
export function isFitting(traits: FitTraits, profile: FitProfile): boolean {
  return (
    getMissingEquipment(traits.equipment, profile.equipment).length === 0 &&
    getLevelDifference(traits, profile) <= 0 &&
    traits.minutes <= profile.sessionMinutes
  );
}

/** Returns `items` with the best fit for `profile` first. */
export function sortByFit<T>(
  items: readonly T[],
  getTraits: (item: T) => FitTraits,
  profile: FitProfile,
): T[] {
  return items
    .map(item => ({item, penalties: listPenalties(getTraits(item), profile)}))
    .sort((first, second) => comparePenalties(first.penalties, second.penalties))
    .map(({item}) => item);
}

/** Returns the programs that the user can start before the locked ones, each by fit. */
export function sortPrograms(
  programs: readonly Program[],
  profile: FitProfile,
  hasPro: boolean,
): Program[] {
  const sorted = sortByFit(programs, getProgramTraits, profile);
  return hasPro
    ? sorted
    : [...sorted.filter(({isPro}) => !isPro), ...sorted.filter(({isPro}) => isPro)];
}

/** Returns the sort keys, the most significant first. Lower is better. */
function listPenalties(traits: FitTraits, profile: FitProfile): number[] {
  const levelDifference = getLevelDifference(traits, profile);
  return [
    getMissingEquipment(traits.equipment, profile.equipment).length,
    Math.max(levelDifference, 0),
    Number(traits.minutes > profile.sessionMinutes),
    Number(!traits.goals.some(goal => profile.goals.includes(goal))),
    Math.abs(levelDifference),
    Math.abs(traits.minutes - profile.sessionMinutes),
  ];
}

function comparePenalties(first: number[], second: number[]): number {
  return first.map((penalty, index) => penalty - (second[index] ?? 0)).find(Boolean) ?? 0;
}

function getLevelDifference(traits: FitTraits, profile: FitProfile): number {
  return (
    EXPERIENCE_LEVELS.indexOf(traits.experience) - EXPERIENCE_LEVELS.indexOf(profile.experience)
  );
}
