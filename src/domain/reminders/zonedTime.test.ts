import {createZonedTimeConverter} from './zonedTime';

test.each([
  ['standard time', 'America/New_York', '2027-03-13', '18:00', '2027-03-13T23:00Z'],
  [
    'the evening after the clocks go forward',
    'America/New_York',
    '2027-03-14',
    '18:00',
    '2027-03-14T22:00Z',
  ],
  ['a skipped time', 'America/New_York', '2027-03-14', '02:30', '2027-03-14T07:30Z'],
  ['a repeated time', 'America/New_York', '2027-11-07', '01:30', '2027-11-07T05:30Z'],
  ['a repeated time east of UTC', 'Europe/Berlin', '2027-10-31', '02:30', '2027-10-31T00:30Z'],
  ['midnight', 'UTC', '2027-01-07', '00:00', '2027-01-07T00:00Z'],
  ['a 45-minute offset', 'Asia/Kathmandu', '2027-01-07', '06:00', '2027-01-07T00:15Z'],
  ['a 14-hour offset', 'Pacific/Kiritimati', '2027-01-07', '06:00', '2027-01-06T16:00Z'],
])('converts %s', (_description, timeZone, date, time, expectedInstant) => {
  expect(createZonedTimeConverter(timeZone)(date, time)).toBe(Date.parse(expectedInstant));
});
