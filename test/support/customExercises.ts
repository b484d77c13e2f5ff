import {createCustomExercise, createCustomExerciseDraft} from '../../src/domain/customExercises';

export function createSledPush() {
  return createCustomExercise('sled_push', {
    ...createCustomExerciseDraft('Sled push'),
    needsWeight: true,
    muscles: ['quads', 'glutes', 'calves'],
  });
}
