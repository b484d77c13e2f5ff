import {MAX_REPS} from '../../models/target';
import {isTargetHit} from '../progression';
import {convertToKg, getDisplayWeight} from '../units';
import {getPrefilledSets} from './prefill';

function createSession(target, amounts) {
  return {target, effort: 2, setLogs: amounts.map(amount => ({kind: 'working', ...amount}))};
}

test('repeats the target when there is no last session', () => {
  expect(getPrefilledSets({sets: 2, reps: 10}, undefined)).toEqual([
    {kind: 'working', reps: 10},
    {kind: 'working', reps: 10},
  ]);
});

test('keeps a pyramid of 50 and 55 lb in shape when the target rises 5 lb', () => {
  const [weight50, weight55] = [50, 55].map(pounds => convertToKg(pounds, 'imperial'));
  const lastSession = createSession({sets: 2, reps: 8, weightKg: weight50}, [
    {reps: 8, weightKg: weight50},
    {reps: 8, weightKg: weight55},
  ]);

  const sets = getPrefilledSets({sets: 2, reps: 8, weightKg: weight55}, lastSession);

  expect(sets.map(({weightKg}) => getDisplayWeight(weightKg, 'imperial'))).toEqual([55, 60]);
});

test("adds the step to each of last time's reps", () => {
  const lastSession = createSession({sets: 2, reps: 10}, [{reps: 12}, {reps: 10}]);

  expect(getPrefilledSets({sets: 2, reps: 11}, lastSession).map(({reps}) => reps)).toEqual([
    13, 11,
  ]);
});

test('offers the target again for a straight set that fell short', () => {
  const target = {sets: 2, reps: 10, weightKg: 60};
  const lastSession = createSession(target, [
    {reps: 10, weightKg: 55},
    {reps: 7, weightKg: 55},
  ]);

  expect(getPrefilledSets(target, lastSession)).toEqual(
    Array(2).fill({kind: 'working', reps: 10, weightKg: 60}),
  );
});

test('does not offer the weight of a heavy single for five reps', () => {
  const target = {sets: 2, reps: 5, weightKg: 90};
  const lastSession = createSession(target, [
    {reps: 5, weightKg: 95},
    {reps: 1, weightKg: 110},
  ]);

  expect(getPrefilledSets(target, lastSession).map(({weightKg}) => weightKg)).toEqual([95, 90]);
});

test('repeats warm-up sets without the step', () => {
  const warmupSet = {kind: 'warmup', reps: 10, weightKg: 20};
  const lastSession = createSession({sets: 1, reps: 5, weightKg: 60}, [
    warmupSet,
    {reps: 5, weightKg: 60},
  ]);

  expect(getPrefilledSets({sets: 1, reps: 5, weightKg: 62.5}, lastSession)).toEqual([
    warmupSet,
    {kind: 'working', reps: 5, weightKg: 62.5},
  ]);
});

test.each([
  ['weight', {reps: 5, weightKg: 55}],
  ['reps', {reps: 2, weightKg: 65}],
])('offers sets that hit the target after a last set that fell short in %s', (_, lastAmount) => {
  const target = {sets: 2, reps: 5, weightKg: 60};
  const lastSession = createSession(target, [{reps: 5, weightKg: 60}, lastAmount]);

  expect(isTargetHit({target, setLogs: getPrefilledSets(target, lastSession)})).toBe(true);
});

test('offers no more assistance than the target, and keeps a set that needed less', () => {
  const target = {sets: 2, reps: 5, weightKg: 30};
  const lastSession = createSession(target, [
    {reps: 5, weightKg: 25},
    {reps: 5, weightKg: 35},
  ]);

  expect(getPrefilledSets(target, lastSession, true).map(set => set.weightKg)).toEqual([25, 30]);
});

test('does not step a value past the limit of the schema', () => {
  const lastSession = createSession({sets: 1, reps: 100}, [{reps: MAX_REPS}]);

  expect(getPrefilledSets({sets: 1, reps: 101}, lastSession)).toMatchObject([{reps: MAX_REPS}]);
});
