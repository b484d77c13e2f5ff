import {MAX_SETS} from '../../models/target';
import {convertToKg} from '../units';
import {createSetRow, createSetRows, findNextRow, getPendingRows, logSetRows} from './setRows';

const COLUMNS = [
  {field: 'weightKg', input: 'weightKg', isOptional: false},
  {field: 'reps', input: 'reps', isOptional: false},
];

function createSet(weightKg, kind = 'working') {
  return {kind, reps: 5, weightKg};
}

function logFirstRow(sets, edits, unitSystem = 'metric') {
  const rows = sets.map(set => createSetRow(set));
  return logSetRows([{...rows[0], edits}, ...rows.slice(1)], [rows[0].key], COLUMNS, unitSystem);
}

test('stores 115 typed in imperial units as 52.16 kg', () => {
  expect(logFirstRow([createSet(60)], {weightKg: '115'}, 'imperial')[0].set.weightKg).toBeCloseTo(
    52.16,
    2,
  );
});

test('keeps the stored weight when only its rounded display was on screen', () => {
  const weightKg = convertToKg(25, 'imperial');

  expect(logFirstRow([createSet(weightKg)], {reps: '6'})[0].set.weightKg).toBe(weightKg);
});

test('carries a changed weight to the sets that were prefilled with the same weight', () => {
  const rows = logFirstRow(
    [60, 60, 70].map(weightKg => createSet(weightKg)),
    {weightKg: '65'},
  );

  expect(rows.map(({set}) => set.weightKg)).toEqual([65, 65, 70]);
});

test('does not log a lift without its weight', () => {
  expect(logFirstRow([createSet(undefined)], {})[0]).toMatchObject({
    isLogged: false,
    error: {reason: 'notNumber'},
  });
});

test('drops the warm-up sets that were passed over', () => {
  const rows = createSetRows(
    [createSet(60)],
    [createSet(20, 'warmup'), createSet(60), createSet(60)],
  );

  expect(rows.map(({set, isLogged}) => [set.kind, isLogged])).toEqual([
    ['working', true],
    ['working', false],
  ]);
});

test('counts an unticked drop set as pending only if it has typed text', () => {
  const prefilledRow = createSetRow(createSet(40, 'drop'));
  const typedRow = {...createSetRow(createSet(40, 'drop')), edits: {reps: '12'}};

  expect(getPendingRows([prefilledRow, typedRow])).toEqual([typedRow]);
});

test('creates no more rows than a task can store', () => {
  const rows = createSetRows([createSet(20, 'warmup')], Array(MAX_SETS).fill(createSet(60)));

  expect(rows).toHaveLength(MAX_SETS);
});

test('the next row follows the last logged set, not a warm-up that was passed over', () => {
  const rows = [
    createSetRow(createSet(20, 'warmup')),
    createSetRow(createSet(80), true),
    createSetRow(createSet(100)),
  ];

  expect(findNextRow(rows).set.weightKg).toBe(100);
});

test('the next row is a counted set that was passed over once the last set is logged', () => {
  const rows = [
    createSetRow(createSet(20, 'warmup')),
    createSetRow(createSet(80)),
    createSetRow(createSet(100), true),
  ];

  expect(findNextRow(rows).set.weightKg).toBe(80);
});
