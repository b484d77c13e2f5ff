import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {controlAppState} from '../../../test/support/appState';
import {writeHealthEntries} from '../../../test/support/healthData';
import {pressButton} from '../../../test/support/interactions';
import {openProgressTab, saveEntry, submitEntry} from '../../../test/support/progressActions';
import {createDoneTask, TEST_DATE} from '../../../test/support/records';
import {renderOfflineApp} from '../../../test/support/renderApp';
import {TestDevice} from '../../../test/support/TestDevice';

async function renderProgress(seed = {}, healthEntries = []) {
  const app = await renderOfflineApp(seed, new TestDevice({today: TEST_DATE}));
  if (healthEntries.length > 0) {
    await writeHealthEntries(app.account.uid, app.device.storage, healthEntries);
    await app.restart();
  }
  await openProgressTab();
  return app;
}

const findChart = name => screen.findByRole('img', {name});

function createSquat(date, weightKg) {
  return createDoneTask({
    date,
    exerciseId: 'back_squat',
    exerciseName: 'Back squat',
    target: {sets: 3, reps: 10, weightKg},
  });
}

describe('training', () => {
  const records = {
    dailyTasks: [
      createSquat('2026-11-02', 60),
      createSquat('2026-12-29', 75),
      createDoneTask({date: '2027-01-05'}),
    ],
  };

  test('charts the estimated 1RM over the selected range', async () => {
    await renderProgress({records});
    await findChart(/^Back squat chart\. From 80 kg on 2 Nov 2026 to 100 kg on 29 Dec 2026/);

    fireEvent.press(screen.getByRole('tab', {name: '4 weeks'}));

    expect(
      await findChart('Back squat chart. One value: 100 kg on 29 Dec 2026.'),
    ).toBeOnTheScreen();
  });

  test('charts the best reps of a chosen bodyweight exercise', async () => {
    await renderProgress({records});

    await pressButton(/^Change exercise/);
    fireEvent.press(await screen.findByRole('radio', {name: /Push-up/}));

    expect(await findChart(/^Push-up chart\. One value: 10 reps/)).toBeOnTheScreen();
    expect(screen.getByText('reps, best set last time')).toBeOnTheScreen();
  });

  test('shows the weeks on plan, the sets per muscle and each badge with its date or progress', async () => {
    await renderProgress({records});

    expect(await screen.findByText('2 weeks in a row on plan')).toBeOnTheScreen();
    expect(await screen.findByLabelText(/Most trained: Quads/)).toBeOnTheScreen();
    expect(
      await screen.findByLabelText(/^First tick\..* Earned on \d+ \w+ \d{4}/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/^100 tasks\..* Not earned yet: 3 of 100/)).toBeOnTheScreen();
  });
});

describe('manual entry', () => {
  test('shows and stores a weight in pounds for an imperial user', async () => {
    await renderProgress({profile: {unit: 'imperial'}}, [
      {kind: 'height', date: TEST_DATE, value: 1.8},
    ]);

    await pressButton('Add weight');
    await saveEntry({Weight: '176,4'});

    expect(await screen.findByText('lb · BMI 24.7')).toBeOnTheScreen();
    expect(screen.getByText('176.4')).toBeOnTheScreen();
  });

  test('keeps an implausible weight in its field beside the limits', async () => {
    await renderProgress();

    await pressButton('Add weight');
    await submitEntry({Weight: '8'});

    expect(await screen.findByText('Enter a number from 20 to 400 kg')).toBeOnTheScreen();
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('8');
  });

  test('keeps the typed weight when storage fails', async () => {
    const app = await renderProgress();
    await pressButton('Add weight');
    app.device.storage.setWritesFailing(true);

    await submitEntry({Weight: '80'});

    expect(await screen.findByText(/^Couldn't save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('80');
  });

  test('refuses 30 hours of sleep', async () => {
    await renderProgress();

    await pressButton('Check in');
    await submitEntry({'Hours of sleep': '30'});

    expect(await screen.findByText('Enter a number from 0 to 20 h')).toBeOnTheScreen();
  });
});

describe('health store', () => {
  test('fills the weight chart when only weight is granted', async () => {
    const app = await renderProgress();
    app.device.healthStore.setPermission('partial');
    app.device.healthStore.setReadings('weight', [
      {value: 80, measuredAt: new Date(2027, 0, 6, 8).getTime()},
    ]);
    jest.spyOn(app.device.clock, 'getNow').mockReturnValue(new Date(2027, 0, 7, 8).getTime());

    await pressButton('Connect');

    expect(await findChart('Weight chart. One value: 80.0 kg on 6 Jan 2027.')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Add your height to see BMI'})).toBeOnTheScreen();
  });

  test('keeps the weight and offers a retry when the foreground refresh fails', async () => {
    const changeAppState = controlAppState();
    const app = await renderProgress();
    await pressButton('Connect');
    await screen.findByText('80.0');
    app.device.healthStore.setReadsFailing(true);

    await changeAppState('active');

    expect(await screen.findByText(/^Couldn't read Health Connect/)).toBeOnTheScreen();
    expect(screen.getByText('80.0')).toBeOnTheScreen();
  });
});

describe('advanced metrics', () => {
  test('opens the paywall from the lock for a free user', async () => {
    const app = await renderProgress();

    await pressButton('Unlock with PRO: BMI trend');

    await waitFor(() => expect(app.getRouteName()).toBe('Paywall'));
  });

  test('shows the recovery breakdown and BMI trend to a PRO user', async () => {
    await renderProgress({isPro: true}, [
      ...['04', '05', '06'].map(day => ({kind: 'restingHR', date: `2027-01-${day}`, value: 60})),
      {kind: 'restingHR', date: TEST_DATE, value: 63},
      {kind: 'sleep', date: TEST_DATE, value: 6},
      {kind: 'weight', date: TEST_DATE, value: 80},
      {kind: 'height', date: TEST_DATE, value: 1.8},
    ]);

    expect(
      await screen.findByText('63 bpm against your 14-day average of 60 bpm'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: /^Recovery today: 78 /})).toBeOnTheScreen();
    expect(await findChart(/^BMI chart\. One value: 24\.7/)).toBeOnTheScreen();
  });
});
