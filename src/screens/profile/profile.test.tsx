import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import type {UserSeed} from '../../../dev/seed/seedUser';
import {pressButton} from '../../../test/support/interactions';
import {renderOfflineApp} from '../../../test/support/renderApp';
import type {TestApp} from '../../../test/support/TestApp';
import {parsePartition} from '../../db/partitionFormat';

async function renderProfile(seed?: UserSeed) {
  const app = await renderOfflineApp(seed);
  await app.navigate('Tabs', {screen: 'Profile'});
  return app;
}

function waitForRoute(app: TestApp, routeName: string) {
  return waitFor(() => expect(app.getRouteName()).toBe(routeName));
}

function readStoredRecordsJson({device}: TestApp) {
  const partitions = [...device.storage.entries.values()].map(parsePartition);
  return JSON.stringify(partitions.flatMap(partition => partition?.records ?? []));
}

describe('rows', () => {
  const ROUTES_BY_LABEL = {
    'Edit profile': 'EditProfile',
    'Add a goal': 'GoalEditor',
    'Equipment and schedule': 'TrainingSetup',
    Reminders: 'Reminders',
    'Rest and bar weight': 'WorkoutSettings',
    'Health connection': 'HealthConnection',
    Subscription: 'Subscription',
    Appearance: 'Appearance',
    History: 'History',
    Learn: 'Learn',
    'Import and export': 'ImportExport',
    Account: 'Account',
    About: 'About',
  };

  test('are all listed in ROUTES_BY_LABEL', async () => {
    await renderProfile();

    const labels = (await screen.findAllByRole('button')).map(
      button => button.props.accessibilityLabel,
    );

    expect(labels.filter(Boolean)).toEqual(Object.keys(ROUTES_BY_LABEL));
  });

  test.each(Object.entries(ROUTES_BY_LABEL))(
    '%s opens its screen',
    async (label, expectedRoute) => {
      const app = await renderProfile();

      fireEvent.press(await screen.findByLabelText(label));

      await screen.findByLabelText(/^(Back|Close)$/);
      expect(app.getRouteName()).toBe(expectedRoute);
      expect(screen.queryByText(/ran into a problem/)).toBeNull();
    },
  );
});

test.each([
  ['Privacy policy', 'Deleting your account'],
  ['Terms of use', 'Not medical advice'],
  ['Licences', 'react-native'],
])('opens %s from About', async (label, expectedText) => {
  const app = await renderOfflineApp();
  await app.navigate('About');

  await pressButton(label);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('editing the profile', () => {
  async function typeName() {
    const app = await renderProfile();
    await pressButton('Edit profile');
    fireEvent.changeText(await screen.findByLabelText('Name (optional)'), 'Sam');
    return app;
  }

  test('shows the new name on the Profile tab', async () => {
    const app = await typeName();

    await pressButton('Save');

    await waitForRoute(app, 'Profile');
    expect(screen.getAllByText('Sam')).not.toHaveLength(0);
  });

  test('asks before it discards a change', async () => {
    const app = await typeName();

    await pressButton('Back');
    await pressButton('Discard');

    await waitForRoute(app, 'Profile');
  });

  test('keeps the form when storage fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const app = await typeName();
    app.device.storage.setWritesFailing(true);

    await pressButton('Save');

    expect(await screen.findByText(/Couldn't save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name (optional)')).toHaveDisplayValue('Sam');
  });
});

test('accepts a bar weight with a decimal comma', async () => {
  const app = await renderProfile();
  await pressButton('Rest and bar weight');

  fireEvent.changeText(await screen.findByLabelText('Bar weight'), '17,5');
  await pressButton('Save');

  await waitFor(() => expect(readStoredRecordsJson(app)).toContain('"barWeightKg":17.5'));
});

describe('goals', () => {
  const SQUAT_SEED: UserSeed = {
    records: {
      goals: [
        {
          id: 'goal',
          type: 'strength',
          exerciseId: 'back_squat',
          targetValue: 100,
          startDate: '2027-01-01',
          active: true,
        },
      ],
    },
  };

  async function submitCardioGoal(targetText: string) {
    await renderProfile();
    await pressButton('Add a goal');
    fireEvent.press(await screen.findByRole('radio', {name: 'Improve cardio'}));
    fireEvent.changeText(await screen.findByLabelText('Cardio minutes a week'), targetText);
    await pressButton('Save goal');
  }

  test('lists a new goal', async () => {
    await submitCardioGoal('90');

    expect(await screen.findByText('Cardio 90 min a week')).toBeOnTheScreen();
  });

  test('refuses a target that is not a number', async () => {
    await submitCardioGoal('abc');

    expect(await screen.findByText('Enter a whole number from 1 to 3,000.')).toBeOnTheScreen();
  });

  test.each([
    ['Mark as achieved', 'Achieved'],
    ['Archive', 'Archived'],
  ])('moves a goal to the past goals with %s', async (action, expectedTag) => {
    await renderProfile(SQUAT_SEED);
    await pressButton(/Back squat 100 kg/);

    await pressButton(action);
    await pressButton('Past goals');

    expect(await screen.findByText(expectedTag)).toBeOnTheScreen();
  });

  test('keeps the stored target when it is saved again in other units', async () => {
    const app = await renderProfile(SQUAT_SEED);
    await pressButton('Edit profile');
    fireEvent.press(await screen.findByRole('tab', {name: 'lb and miles'}));
    await pressButton('Save');

    await pressButton(/Back squat 220.5 lb/);
    await pressButton('Save goal');

    await waitForRoute(app, 'Profile');
    expect(readStoredRecordsJson(app)).toMatch(/"targetValue":100[,}]/);
  });
});

describe('appearance', () => {
  async function selectViolet() {
    const app = await renderProfile();
    await pressButton('Appearance');
    const option = await screen.findByRole('radio', {name: 'Violet'});
    fireEvent.press(option);
    await screen.findByRole('radio', {name: 'Violet', checked: true});
    return {app, option};
  }

  test('applies a theme without a remount', async () => {
    const {option} = await selectViolet();

    expect(option).toBeOnTheScreen();
  });

  test('keeps the theme after a restart', async () => {
    const {app} = await selectViolet();

    await app.restart();
    await app.waitForTabs();
    await app.navigate('Appearance');

    expect(await screen.findByRole('radio', {name: 'Violet'})).toBeChecked();
  });
});
