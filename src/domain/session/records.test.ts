import {createExercise} from '../../../test/support/records';
import {addSetsToBests} from '../personalBests';
import {findNewRecords} from './records';

function findKinds(exercise, earlierSet, newSet) {
  const bests = addSetsToBests({}, earlierSet ? [{kind: 'working', ...earlierSet}] : []);
  return findNewRecords(bests, [{kind: 'working', ...newSet}], createExercise(exercise)).map(
    ({kind}) => kind,
  );
}

test.each([
  [
    'a heavier lift',
    {needsWeight: true},
    {reps: 5, weightKg: 60},
    {reps: 5, weightKg: 62.5},
    ['weightKg', 'oneRepMaxKg'],
  ],
  ['more reps', {}, {reps: 10}, {reps: 11}, ['reps']],
  ['a longer hold', {metric: 'time'}, {seconds: 45}, {seconds: 50}, ['seconds']],
  [
    'a longer run',
    {metric: 'distance'},
    {distanceMeters: 3000, seconds: 900},
    {distanceMeters: 5000, seconds: 1500},
    ['distanceMeters'],
  ],
  ['the first session', {}, undefined, {reps: 10}, []],
  ['a warm-up set', {}, {reps: 10}, {reps: 20, kind: 'warmup'}, []],
])('finds the records of %s', (_, exercise, earlierSet, newSet, expectedKinds) => {
  expect(findKinds(exercise, earlierSet, newSet)).toEqual(expectedKinds);
});

test.each([
  [55, ['lowestWeightKg']],
  [70, []],
])(
  'treats %d kg of assistance after 61 kg as the records %j, and never as a 1RM',
  (weightKg, expectedKinds) => {
    expect(findKinds({isAssisted: true}, {reps: 8, weightKg: 61}, {reps: 8, weightKg})).toEqual(
      expectedKinds,
    );
  },
);
