import {mergeReadings} from './sampleMerge';

const END_TIME = new Date(2027, 0, 10, 12).getTime();

const createReading = (value, daysAgo, hour = 8) => ({
  value,
  measuredAt: new Date(2027, 0, 10 - daysAgo, hour).getTime(),
});
const mergeWeights = (storedSamples, readings) =>
  mergeReadings({kind: 'weight', storedSamples, readings, endTime: END_TIME});
const getValues = samples => samples.map(({value}) => value);

test('adds no duplicate when the same readings are merged again', () => {
  const readings = [createReading(81, 40), createReading(80, 1)];
  const storedSamples = mergeWeights([], readings);

  expect(mergeWeights(storedSamples, readings)).toEqual(storedSamples);
});

test('keeps the last reading of a date', () => {
  expect(getValues(mergeWeights([], [createReading(81, 1, 22), createReading(80, 1, 7)]))).toEqual([
    81,
  ]);
});

test('keeps stored samples from before the range that was read', () => {
  const storedSamples = mergeWeights([], [createReading(84, 200)]);

  expect(getValues(mergeWeights(storedSamples, [createReading(80, 1)]))).toEqual([84, 80]);
});

test('removes a sample that was deleted in the health store', () => {
  const storedSamples = mergeWeights([], [createReading(90, 5), createReading(80, 1)]);

  expect(getValues(mergeWeights(storedSamples, [createReading(80, 1)]))).toEqual([80]);
});

test('keeps every stored sample after an empty read', () => {
  const storedSamples = mergeWeights([], [createReading(80, 1)]);

  expect(mergeWeights(storedSamples, [])).toEqual(storedSamples);
});

test('does not duplicate a reading whose local date changed with the time zone', () => {
  const reading = createReading(80, 1);
  const storedSample = {...reading, source: 'healthStore', kind: 'weight', date: '2027-01-08'};

  expect(mergeWeights([storedSample], [reading])).toHaveLength(1);
});

test('drops an implausible reading', () => {
  expect(getValues(mergeWeights([], [createReading(80, 2), createReading(4, 1)]))).toEqual([80]);
});
