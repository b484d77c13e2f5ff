import type {Exercise} from '../../src/models/exercise';
import {exercises} from '../exercises';
import type {Demo} from './demo';
import {DEMOS} from './poses';

export interface ExerciseDemo {
  exercise: Exercise;
  demo: Demo;
}

/** Returns the demos of `exerciseIds` in the given order, or of the whole catalog if it is empty. */
export function selectDemos(exerciseIds: string[]): ExerciseDemo[] {
  const selectedIds = exerciseIds.length > 0 ? exerciseIds : exercises.map(({id}) => id);
  return selectedIds.map(exerciseId => {
    const exercise = exercises.find(({id}) => id === exerciseId);
    if (!exercise) {
      throw new RangeError(`content/exercises has no exercise with id "${exerciseId}"`);
    }
    const demo = DEMOS[exerciseId];
    if (!demo) {
      throw new RangeError(`content/demos/poses has no demo for exercise id "${exerciseId}"`);
    }
    return {exercise, demo};
  });
}
