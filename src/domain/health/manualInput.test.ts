import {execFileSync} from 'node:child_process';
import {
  getInputLimits,
  parseFeetAndInches,
  parseHealthInput,
  splitFeetAndInches,
} from './manualInput';

// Jest cannot change the locale of its own process.
test.each(['en-US', 'de-DE'])('parses both 80.4 and 80,4 as 80.4 kg in the locale %s', locale => {
  const script = `
    const {parseHealthInput} = require('./manualInput');
    const values = ['80.4', '80,4'].map(text => parseHealthInput('weight', text, 'metric'));
    console.log(JSON.stringify({locale: Intl.NumberFormat().resolvedOptions().locale, values}));
  `;

  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    cwd: __dirname,
    env: {...process.env, LC_ALL: locale.replace('-', '_')},
    encoding: 'utf8',
  });

  expect(JSON.parse(output)).toEqual({locale, values: [80.4, 80.4]});
});

test('converts pounds to kilograms', () => {
  expect(parseHealthInput('weight', '176', 'imperial')).toBeCloseTo(79.83, 2);
});

test('converts centimetres to metres', () => {
  expect(parseHealthInput('height', '180', 'metric')).toBe(1.8);
});

test.each([
  ['weight', '8'],
  ['weight', '804'],
  ['weight', '-80'],
  ['weight', ''],
  ['height', '1.8'],
  ['sleep', '30'],
  ['restingHR', '6'],
  ['hrv', '0'],
])('refuses the %s %j', (kind, text) => {
  expect(parseHealthInput(kind, text, 'metric')).toBeNull();
});

test('accepts both limits that it states in pounds', () => {
  const {min, max} = getInputLimits('weight', 'imperial');

  expect(parseHealthInput('weight', String(min), 'imperial')).not.toBeNull();
  expect(parseHealthInput('weight', String(max), 'imperial')).not.toBeNull();
});

test.each([
  ['5', '11', 1.8034],
  ['6', '', 1.8288],
  ['5', '12', null],
  ['5.11', '', null],
  ['', '70', null],
])('parses %j ft %j in as %s', (feetText, inchesText, expectedMeters) => {
  expect(parseFeetAndInches(feetText, inchesText)).toBe(expectedMeters);
});

test('carries inches that round to 12 into the feet', () => {
  expect(splitFeetAndInches(1.8287)).toEqual({feet: 6, inches: 0});
});
