import {addDays} from './dates';
import {getRecoveryLevel, getRecoveryScore} from './recovery';

const DATE = '2027-01-07';

function createBaseline(kind, value, dayOffsets = [-3, -2, -1]) {
  return dayOffsets.map(offset => ({kind, value, date: addDays(DATE, offset)}));
}

const createSample = (kind, value) => ({kind, value, date: DATE});

test('scores 6 h of sleep and a resting rate of 63 against 60 as 78', () => {
  const samples = [
    ...createBaseline('restingHR', 60),
    createSample('sleep', 6),
    createSample('restingHR', 63),
  ];

  expect(getRecoveryScore(samples, DATE)).toBe(78);
});

test('returns null without a sample on the date', () => {
  expect(getRecoveryScore(createBaseline('sleep', 8), DATE)).toBeNull();
});

test.each([
  [0, 0],
  [6, 75],
  [11, 100],
])('scores %d h of sleep alone as %d', (hours, expectedScore) => {
  expect(getRecoveryScore([createSample('sleep', hours)], DATE)).toBe(expectedScore);
});

test('prefers HRV to resting heart rate', () => {
  const samples = [
    ...createBaseline('hrv', 50),
    ...createBaseline('restingHR', 60),
    createSample('hrv', 45),
    createSample('restingHR', 60),
  ];

  expect(getRecoveryScore(samples, DATE)).toBe(80);
});

test('uses resting heart rate when HRV has fewer than three baseline samples', () => {
  const samples = [
    ...createBaseline('hrv', 50, [-2, -1]),
    ...createBaseline('restingHR', 60),
    createSample('hrv', 10),
    createSample('restingHR', 66),
  ];

  expect(getRecoveryScore(samples, DATE)).toBe(60);
});

test.each([
  [[-14, -13, -12], 100],
  [[-15, -14, -13], null],
])(
  'takes the baseline from the 14 previous days: offsets %j give %s',
  (dayOffsets, expectedScore) => {
    const samples = [...createBaseline('hrv', 50, dayOffsets), createSample('hrv', 50)];

    expect(getRecoveryScore(samples, DATE)).toBe(expectedScore);
  },
);

test.each([
  [40, 100],
  [120, 0],
])('clamps the heart part for a resting rate of %d to %d', (rate, expectedScore) => {
  const samples = [...createBaseline('restingHR', 60), createSample('restingHR', rate)];

  expect(getRecoveryScore(samples, DATE)).toBe(expectedScore);
});

test.each([
  [59, 'low'],
  [60, 'moderate'],
  [80, 'high'],
])('classifies a score of %d as %s', (score, expectedLevel) => {
  expect(getRecoveryLevel(score)).toBe(expectedLevel);
});
