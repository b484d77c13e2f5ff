import {getSavingPercent} from './planPrices';

const MONTHLY = {id: 'monthly', priceMicros: 9_990_000} as const;
const ANNUAL = {id: 'annual', priceMicros: 59_990_000} as const;

test('rounds a saving of 49.96 percent down', () => {
  expect(getSavingPercent(ANNUAL, [ANNUAL, MONTHLY])).toBe(49);
});

test('claims no saving without a monthly plan to compare with', () => {
  expect(getSavingPercent(ANNUAL, [ANNUAL])).toBe(0);
});
