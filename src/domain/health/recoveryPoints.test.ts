import fc from 'fast-check';
import {addDays, listDates} from '../dates';
import {getRecoveryScore} from '../recovery';
import {getRecoveryPoints} from './recoveryPoints';

const RANGE = {startDate: '2027-01-15', endDate: '2027-02-10'};

const samplesArbitrary = fc.uniqueArray(
  fc.record({
    source: fc.constant('manual'),
    kind: fc.constantFrom('sleep', 'restingHR', 'hrv'),
    date: fc.integer({min: 0, max: 45}).map(offset => addDays('2027-01-01', offset)),
    value: fc.integer({min: 4, max: 12}),
  }),
  {selector: ({kind, date}) => kind + date, maxLength: 100, size: 'max'},
);

test('equals the score computed from the whole history for every date in the range', () => {
  fc.assert(
    fc.property(samplesArbitrary, samples => {
      const expectedPoints = listDates(RANGE.startDate, RANGE.endDate)
        .map(date => ({date, value: getRecoveryScore(samples, date)}))
        .filter(({value}) => value !== null);

      expect(getRecoveryPoints(samples, RANGE)).toEqual(expectedPoints);
    }),
    {seed: 7, numRuns: 50},
  );
});
