import {parseBirthYear} from './age';

test.each([
  ['2014', 2014],
  ['1927', 1927],
  [' 1990 ', 1990],
])('accepts birth year "%s" in 2027', (text, expectedYear) => {
  expect(parseBirthYear(text, '2027-01-07')).toBe(expectedYear);
});

test.each(['2015', '1926', '', 'abc', '90', '1990.5', '2e3'])(
  'rejects birth year "%s" in 2027',
  text => {
    expect(parseBirthYear(text, '2027-01-07')).toBeNull();
  },
);
