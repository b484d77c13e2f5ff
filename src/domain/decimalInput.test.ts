import {parseDecimalInput} from './decimalInput';

test.each([
  ['65,5', 65.5],
  ['62,5', 62.5],
  ['62.5', 62.5],
  [' 80 ', 80],
  [',5', 0.5],
  ['12.', 12],
])('parses "%s" as %d', (text, expectedValue) => {
  expect(parseDecimalInput(text)).toBe(expectedValue);
});

test.each(['', ' ', 'abc', '-5', '+5', '1.000,5', '1,2,3', '1e3', '5 kg', '1 000', '.'])(
  'rejects "%s"',
  text => {
    expect(parseDecimalInput(text)).toBeNull();
  },
);
