import {createExerciseNameMap, getNormalizedWords} from '../../../../src/domain/exerciseNames';
import type {Exercise, ExerciseMap} from '../../../../src/models/exercise';
import {normalizeMessage} from './intents';

const MAX_NAME_WORD_COUNT = 6;

/** What lifters mean by a shortened name, by its name key. */
const SHORT_NAMES: ReadonlyMap<string, string> = new Map([
  ['squat', 'back_squat'],
  ['squatting', 'back_squat'],
  ['bench', 'bench_press'],
  ['bench dumbbell', 'dumbbell_bench_press'],
  ['benching', 'bench_press'],
  ['deadlifting', 'deadlift'],
  ['row', 'barbell_row'],
  ['curl', 'dumbbell_curl'],
  ['lunge', 'reverse_lunge'],
  ['pulldown', 'lat_pulldown'],
  ['pushdown', 'triceps_pushdown'],
  ['shrug', 'dumbbell_shrug'],
  ['swing', 'kettlebell_swing'],
  ['bulgarian', 'bulgarian_split_squat'],
  ['curl leg', 'lying_leg_curl'],
  ['press shoulder', 'dumbbell_shoulder_press'],
]);

export interface ExerciseMention {
  exercise: Exercise;
  /** The normalized words of the message that name it. */
  words: string[];
}

/** Returns the exercises that `text` names, in order. The longest name at a position wins. */
export function findExerciseMentions(text: string, catalog: ExerciseMap): ExerciseMention[] {
  const nameMap = createExerciseNameMap([...catalog.values()]);
  const messageWords = getNormalizedWords(normalizeMessage(text).replace(/[?!"]/g, ' '));
  const mentions: ExerciseMention[] = [];
  for (let index = 0; index < messageWords.length; index++) {
    for (let count = MAX_NAME_WORD_COUNT; count > 0; count--) {
      const words = messageWords.slice(index, index + count);
      const key = [...words].sort().join(' ');
      const exercise = nameMap.get(key) ?? catalog.get(SHORT_NAMES.get(key) ?? '');
      if (exercise) {
        mentions.push({exercise, words});
        index += words.length - 1;
        break;
      }
    }
  }
  return mentions;
}

/** Returns the item with the mentioned exercise, or else the first whose name has its words. */
export function findMentionedItem<T extends {exerciseId: string; name: string}>(
  items: readonly T[],
  {exercise, words}: ExerciseMention,
): T | undefined {
  return (
    items.find(({exerciseId}) => exerciseId === exercise.id) ??
    items.find(({name}) => words.every(word => getNormalizedWords(name).includes(word)))
  );
}
