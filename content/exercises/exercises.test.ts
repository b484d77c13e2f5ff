import {readFileSync} from 'node:fs';
import {createExerciseNameMap, getNameKey} from '../../src/domain/exerciseNames';
import {getDefaultTarget} from '../../src/domain/prescription';
import {EQUIPMENT, MOVEMENT_PATTERNS} from '../../src/models/exercise';
import {exercises} from '.';

const COMMON_NAMES_PATH = require.resolve('../../test/fixtures/catalog/common-exercise-names.txt');

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

test('has at least 150 exercises with distinct ids', () => {
  expect(exercises.length).toBeGreaterThanOrEqual(150);
  expect(findDuplicates(exercises.map(({id}) => id))).toEqual([]);
});

test('gives each exercise at least three steps, two cues, two mistakes and a muscle', () => {
  const incompleteExercises = exercises.filter(
    ({instructions, formCues, commonMistakes, muscles}) =>
      instructions.split('\n').length < 3 ||
      formCues.length < 2 ||
      commonMistakes.length < 2 ||
      muscles.length === 0,
  );

  expect(incompleteExercises).toEqual([]);
});

test('gives no two exercises the same steps', () => {
  expect(findDuplicates(exercises.map(({instructions}) => instructions))).toEqual([]);
});

test('lists no muscle of an exercise as both primary and secondary', () => {
  const duplicates = exercises.flatMap(({muscles, secondaryMuscles}) =>
    findDuplicates([...muscles, ...secondaryMuscles]),
  );

  expect(duplicates).toEqual([]);
});

test('uses each name and alias once', () => {
  const names = exercises.flatMap(({name, aliases}) => [name, ...aliases]);

  expect(findDuplicates(names.map(getNameKey))).toEqual([]);
});

test('knows at least 90% of the names that are common in training logs', () => {
  const commonNames = readFileSync(COMMON_NAMES_PATH, 'utf8').trim().split('\n');
  const nameMap = createExerciseNameMap(exercises);

  const knownNames = commonNames.filter(name => nameMap.has(getNameKey(name)));

  expect(knownNames.length / commonNames.length).toBeGreaterThanOrEqual(0.9);
});

test.each([
  ['Bench Press (Barbell)', 'bench_press'],
  ['Bench Press (Dumbbell)', 'dumbbell_bench_press'],
  ['Incline Bench Press (Smith Machine)', undefined],
  ['Squat (Barbell)', 'back_squat'],
  ['Pull Up (Assisted)', 'assisted_pull_up'],
  ['Romanian Deadlift (Dumbbell)', 'dumbbell_romanian_deadlift'],
])('resolves %s to %s', (name, expectedId) => {
  expect(createExerciseNameMap(exercises).get(getNameKey(name))?.id).toBe(expectedId);
});

test('has a no-equipment exercise for every pattern that works without a load', () => {
  const bodyweightPatterns = exercises
    .filter(({equipment}) => equipment.length === 0)
    .map(({movementPattern}) => movementPattern);

  const uncoveredPatterns = MOVEMENT_PATTERNS.filter(
    pattern => !bodyweightPatterns.includes(pattern),
  );

  expect(uncoveredPatterns).toEqual(['chest_fly', 'shrug', 'elbow_flexion', 'carry', 'other']);
});

test('has an exercise for every kind of equipment', () => {
  expect(new Set(exercises.flatMap(({equipment}) => equipment))).toEqual(new Set(EQUIPMENT));
});

test('starts the push-up at 3 × 10', () => {
  const pushUp = exercises.find(({id}) => id === 'push_up');

  expect(getDefaultTarget(pushUp)).toEqual({sets: 3, reps: 10});
});
