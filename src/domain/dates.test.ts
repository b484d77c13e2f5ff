import {execFileSync} from 'node:child_process';
import {addDays, getWeekday, getWeekStart, listWeekStarts} from './dates';

test('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('numbers Sunday as weekday 0', () => {
  expect(getWeekday('2027-01-10')).toBe(0);
});

test('starts the week of a Sunday on the Monday before it', () => {
  expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
});

test('lists every week that overlaps a range', () => {
  expect(listWeekStarts('2027-01-10', '2027-01-11')).toEqual(['2027-01-04', '2027-01-11']);
});

// A process reads its time zone once, so the zone needs a child process.
test('keeps a streak across the clock change in Sydney', () => {
  const script = `
    const {formatLocalDate} = require('./dates.ts');
    const {getStreakLength} = require('./streak.ts');
    const instants = ['2014-04-05T00:30+11:00', '2014-04-06T23:30+10:00', '2014-04-07T00:10+10:00'];
    const doneDates = instants.map(instant => formatLocalDate(new Date(instant)));
    process.stdout.write(String(getStreakLength(doneDates, '2014-04-07')));`;

  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    cwd: __dirname,
    env: {...process.env, TZ: 'Australia/Sydney'},
  });

  expect(String(output)).toBe('3');
});
