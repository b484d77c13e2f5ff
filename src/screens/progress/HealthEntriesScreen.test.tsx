import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {writeHealthEntries} from '../../../test/support/healthData';
import {pressButton} from '../../../test/support/interactions';
import {saveEntry} from '../../../test/support/progressActions';
import {TEST_DATE} from '../../../test/support/records';
import {renderOfflineApp} from '../../../test/support/renderApp';
import {TestDevice} from '../../../test/support/TestDevice';
import {createHealthRepository} from '../../db/health/healthRepository';

const weight = {kind: 'weight', date: '2027-01-02', value: 80.123};

async function renderEntries(entries = [], seed = {}) {
  const app = await renderOfflineApp(seed, new TestDevice({today: TEST_DATE}));
  await writeHealthEntries(app.account.uid, app.device.storage, entries);
  await app.navigate('HealthEntries');
  return () => createHealthRepository(app.account.uid, app.device.storage).readSamples();
}

async function openEntry(name, displayValue) {
  await pressButton(name);
  await screen.findByDisplayValue(displayValue);
}

test.each(['80.4', '80,4'])('saves the typed weight %s as 80.4 kg', async text => {
  const readSamples = await renderEntries();

  await pressButton('Add weight');
  await saveEntry({Weight: text});

  expect(await readSamples()).toMatchObject([{date: TEST_DATE, value: 80.4}]);
});

test('keeps the typed weight when the date changes, and saves it on that date', async () => {
  const readSamples = await renderEntries();
  await pressButton('Add weight');
  fireEvent.changeText(await screen.findByLabelText('Weight'), '79');

  await pressButton('Previous day');
  await saveEntry({});

  expect(await readSamples()).toMatchObject([{date: '2027-01-06', value: 79}]);
});

test('edits an entry in place', async () => {
  const readSamples = await renderEntries([weight]);

  await openEntry(/80\.1 kg/, '80.12');
  await saveEntry({Weight: '81'});

  expect(await readSamples()).toMatchObject([{...weight, value: 81}]);
});

test('does not round a stored weight that is saved unedited in another unit', async () => {
  const readSamples = await renderEntries([weight], {profile: {unit: 'imperial'}});

  await openEntry(/176\.6 lb/, '176.64');
  await saveEntry({});

  expect(await readSamples()).toMatchObject([weight]);
});

test('deletes an entry and restores it with Undo', async () => {
  const readSamples = await renderEntries([weight]);
  await openEntry(/80\.1 kg/, '80.12');

  await pressButton('Delete entry');
  await screen.findByText('No weigh-ins yet');
  await pressButton('Undo');

  await waitFor(async () => expect(await readSamples()).toMatchObject([weight]));
});

test('deletes the one check-in value whose field is emptied', async () => {
  const sleep = {kind: 'sleep', date: TEST_DATE, value: 7};
  const readSamples = await renderEntries([sleep, {kind: 'hrv', date: TEST_DATE, value: 50}]);
  fireEvent.press(await screen.findByRole('tab', {name: 'Check-ins'}));

  await openEntry(/7 h · 50 ms/, '50');
  await saveEntry({'Heart rate variability (HRV)': ''});

  expect(await readSamples()).toMatchObject([sleep]);
});

test('saves a height typed in feet and inches', async () => {
  const readSamples = await renderEntries([], {profile: {unit: 'imperial'}});
  fireEvent.press(await screen.findByRole('tab', {name: 'Height'}));

  await pressButton('Add height');
  await saveEntry({Feet: '5', Inches: '11'});

  expect(await readSamples()).toMatchObject([{kind: 'height', value: 1.8034}]);
});
