import {exercises} from '../../content/exercises';
import {createExercise} from '../../test/support/records';
import {createSearchIndex, searchExercises} from './exerciseSearch';

const index = createSearchIndex(exercises);

function searchIds(query, filter = {}) {
  return searchExercises(index, {query, ...filter}).map(({id}) => id);
}

test.each([
  ['pushup', 'push_up'],
  ['PUSH UPS', 'push_up'],
  ['púsh-üp', 'push_up'],
  ['db bench', 'dumbbell_bench_press'],
  ['bench db', 'dumbbell_bench_press'],
  ['RDL', 'romanian_deadlift'],
  ['ohp', 'overhead_press'],
  ['dead lift', 'deadlift'],
  ['skullcrushers', 'skull_crusher'],
  ['dumbbell flyes', 'dumbbell_fly'],
  ['crunches', 'crunch'],
  ['farmer’s', 'farmers_carry'],
  ['kb swi', 'kettlebell_swing'],
  ['Squat (Barbell)', 'back_squat'],
])('ranks the result for "%s" first', (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

test('ranks a match in the name above a match in the muscles', () => {
  const ids = searchIds('chest');

  expect(ids.indexOf('machine_chest_press')).toBeLessThan(ids.indexOf('push_up'));
});

test('finds exercises by muscle', () => {
  expect(searchIds('hamstrings')).toContain('lying_leg_curl');
});

test('does not take "abs" as the start of "abduction"', () => {
  expect(searchIds('abs')).not.toContain('hip_abduction');
});

test('finds a name in another script', () => {
  const customIndex = createSearchIndex([createExercise({name: 'Жим лёжа'})]);

  expect(searchExercises(customIndex, {query: 'лежа'})).toHaveLength(1);
});

test.each(['', '  ', '(-)'])('keeps every exercise in order for the query "%s"', query => {
  expect(searchExercises(index, {query})).toEqual(exercises);
});

test.each(['zzz', '*+?\\', 'constructor'])('finds nothing for "%s"', query => {
  expect(searchIds(query)).toEqual([]);
});

test('combines a focus with a kind of equipment', () => {
  expect(searchIds('', {focus: 'chest', equipment: 'band'})).toEqual(['band_chest_press']);
});

test('leaves out an exercise unless the user owns all of its equipment', () => {
  const ids = searchIds('press', {ownedEquipment: ['dumbbell']});

  expect(ids).toContain('dumbbell_floor_press');
  expect(ids).not.toContain('dumbbell_bench_press');
});

test('files a run under cardio and not under legs', () => {
  expect(searchIds('running', {focus: 'cardio'})).toContain('running');
  expect(searchIds('running', {focus: 'legs'})).toEqual([]);
});
