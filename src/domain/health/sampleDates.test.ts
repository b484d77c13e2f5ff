import {execFileSync} from 'node:child_process';

/** Prints the date label of a weight that was measured at the time given as the first argument. */
const SCRIPT = `
  const {mergeReadings} = require('./sampleMerge');
  const {createI18n} = require('../../i18n/createI18n');
  const {createFormatters} = require('../../i18n/formatters');
  const measuredAt = Date.parse(process.argv[1]);
  const readings = [{value: 80, measuredAt}];
  const [sample] = mergeReadings({kind: 'weight', storedSamples: [], readings, endTime: measuredAt});
  const {formatDate} = createFormatters(createI18n().getFixedT('en', 'training'), 'metric');
  process.stdout.write(formatDate(sample.date, 'withYear'));
`;

// Jest cannot change the time zone of its own process.
test.each([
  ['America/Los_Angeles', '2023-06-12T23:30:00-07:00'],
  ['Pacific/Auckland', '2023-06-12T00:30:00+12:00'],
])('shows a weight of 12 June on 12 June in %s', (timeZone, time) => {
  const label = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', SCRIPT, time], {
    cwd: __dirname,
    env: {...process.env, TZ: timeZone},
    encoding: 'utf8',
  });

  expect(label).toBe('12 Jun 2023');
});
