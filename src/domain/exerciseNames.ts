import type {Exercise} from '../models/exercise';

const COMBINING_MARKS_AND_APOSTROPHES = /[\u0300-\u036f'’]/g;
const WORD_SEPARATORS = /[\s\-‐‑–—_/.,:;()[\]]+/;

const SYNONYMS: ReadonlyMap<string, string> = new Map([
  ['db', 'dumbbell'],
  ['dumbell', 'dumbbell'],
  ['bb', 'barbell'],
  ['kb', 'kettlebell'],
  ['flye', 'fly'],
  ['flie', 'fly'],
  ['calve', 'calf'],
  // The singular would also be a prefix of "abduction".
  ['ab', 'abs'],
]);

/** Returns the words of `text` in lower case and singular, without accents or abbreviations. */
export function getNormalizedWords(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS_AND_APOSTROPHES, '')
    .split(WORD_SEPARATORS)
    .filter(word => word !== '')
    .map(removePluralSuffix)
    .map(word => SYNONYMS.get(word) ?? word);
}

/** Returns a key that is equal for two spellings of a name, in any word order. */
export function getNameKey(name: string): string {
  return getNormalizedWords(name).sort().join(' ');
}

/** Maps the key of every name and alias to its exercise. A name takes precedence over an alias. */
export function createExerciseNameMap(exercises: readonly Exercise[]): Map<string, Exercise> {
  const aliasEntries = exercises.flatMap(exercise =>
    exercise.aliases.map(alias => [getNameKey(alias), exercise] as const),
  );
  const nameEntries = exercises.map(exercise => [getNameKey(exercise.name), exercise] as const);
  return new Map([...aliasEntries, ...nameEntries]);
}

function removePluralSuffix(word: string): string {
  return word.replace(/(ch|ss)es?$/, '$1').replace(/(.[^s])s$/, '$1');
}
