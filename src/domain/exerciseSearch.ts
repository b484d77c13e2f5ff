import type {Exercise} from '../models/exercise';
import {getExerciseFocus, matchesFilter, type ExerciseFilter} from './exerciseFilter';
import {getNormalizedWords} from './exerciseNames';

interface SearchEntry {
  exercise: Exercise;
  /** The name and each alias without separators, so that "dead lift" equals "deadlift". */
  joinedNames: readonly string[];
  /** Each text is a list of words with a space before each, for prefix search with `includes`. */
  nameText: string;
  aliasText: string;
  fullText: string;
}

export type SearchIndex = readonly SearchEntry[];

export interface SearchCriteria extends ExerciseFilter {
  query: string;
}

interface ParsedQuery {
  joinedWords: string;
  /** Each word with a leading space. */
  prefixes: readonly string[];
}

/** Lower ranks come first. */
const MATCH_RANKS = {exactName: 0, nameWords: 1, aliasWords: 2, otherWords: 3} as const;

/** Normalizes the searchable text once, so that each keystroke only compares strings. */
export function createSearchIndex(exercises: readonly Exercise[]): SearchIndex {
  return exercises.map(exercise => {
    const nameWords = getNormalizedWords(exercise.name);
    const aliasWordLists = exercise.aliases.map(getNormalizedWords);
    const nameText = createPrefixText(nameWords);
    const aliasText = nameText + aliasWordLists.map(createPrefixText).join('');
    return {
      exercise,
      joinedNames: [nameWords, ...aliasWordLists].map(words => words.join('')),
      nameText,
      aliasText,
      fullText: aliasText + createPrefixText(getAttributeWords(exercise)),
    };
  });
}

/**
 * Returns the exercises that pass the filters and contain every word of `query` as a word prefix,
 * best match first. An empty `query` keeps the order of `index`.
 */
export function searchExercises(index: SearchIndex, criteria: SearchCriteria): Exercise[] {
  const candidates = index.filter(({exercise}) => matchesFilter(exercise, criteria));
  const words = getNormalizedWords(criteria.query);
  if (words.length === 0) {
    return candidates.map(({exercise}) => exercise);
  }

  const query = {joinedWords: words.join(''), prefixes: words.map(word => ` ${word}`)};
  const matches: {exercise: Exercise; rank: number}[] = [];
  for (const entry of candidates) {
    const rank = getMatchRank(entry, query);
    if (rank !== undefined) {
      matches.push({exercise: entry.exercise, rank});
    }
  }
  // Within a rank, the shorter name is the more general exercise.
  return matches
    .sort((a, b) => a.rank - b.rank || a.exercise.name.length - b.exercise.name.length)
    .map(({exercise}) => exercise);
}

function getMatchRank(entry: SearchEntry, query: ParsedQuery): number | undefined {
  if (entry.joinedNames.includes(query.joinedWords)) {
    return MATCH_RANKS.exactName;
  }
  if (!containsQuery(entry.fullText, query)) {
    return undefined;
  }
  if (containsQuery(entry.nameText, query)) {
    return MATCH_RANKS.nameWords;
  }
  return containsQuery(entry.aliasText, query) ? MATCH_RANKS.aliasWords : MATCH_RANKS.otherWords;
}

function containsQuery(text: string, {prefixes}: ParsedQuery): boolean {
  return prefixes.every(prefix => text.includes(prefix));
}

/** Appends the following word to each word, so that both "push" and "pushup" are prefixes. */
function createPrefixText(words: readonly string[]): string {
  return words.map((word, index) => ` ${word}${words[index + 1] ?? ''}`).join('');
}

function getAttributeWords(exercise: Exercise): string[] {
  const equipment = exercise.equipment.length > 0 ? exercise.equipment : ['bodyweight'];
  const attributes = [...exercise.muscles, ...equipment, getExerciseFocus(exercise) ?? ''];
  // "pullup_bar" would make every hanging exercise a result for "pull-up".
  return getNormalizedWords(attributes.filter(value => value !== 'pullup_bar').join(' '));
}
