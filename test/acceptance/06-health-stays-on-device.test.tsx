import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {collection, doc, getDoc, getDocs} from 'firebase/firestore/lite';
import {getOwnerFirestore} from '../../dev/seed/accounts';
import {COLLECTION_NAMES} from '../../src/models/collections';
import {openChat} from '../support/coachActions';
import {pressButton} from '../support/interactions';
import {recordRequests} from '../support/network';
import {openProgressTab, saveEntry} from '../support/progressActions';
import {createTask} from '../support/records';
import {renderSignedInApp} from '../support/renderApp';

/** Every value that the journey reads, types or derives, in each unit that the app uses. */
const HEALTH_VALUES = {
  importedWeightKg: 83.37,
  importedWeightLb: 183.8,
  manualWeightKg: 82.64,
  manualWeightLb: 182.19,
  wholeWeightKg: 83,
  heightMeters: 1.873,
  heightCm: 187.3,
  heightInches: 73.74,
  importedBmi: 23.76,
  manualBmi: 23.56,
  sleepHours: 4.23,
  restingHeartRate: 67.3,
  hrv: 41.7,
  recoveryScore: 53,
};
const HEALTH_FIELD_PATTERN =
  /"(bmi|height\w*|bodyWeight\w*|sleep\w*|restingHR|hrv|recovery\w*)":/gi;
/** Also matches a value that was rounded to one decimal. */
const TOLERANCE = 0.051;

/** Two values that are meant to sync. Finding them shows that the search can fail. */
const SYNCED_VALUES = {loggedWeightKg: 61.25, goalWeightKg: 76.5};

const SERVER_COLLECTIONS = ['chatMessages', 'programs', 'usage', 'syncState'];

/** Returns the names of the `values` that occur in `text` as numbers, outside ids and timestamps. */
function findValues(text, values) {
  const numbers = (
    text.replace(/\d\d:\d\d:\d\d[.\d]*Z/g, '').match(/(?<![\w.-])\d+(\.\d+)?(?![\w-])/g) ?? []
  ).map(Number);
  return Object.keys(values).filter(name =>
    numbers.some(number => Math.abs(number - values[name]) < TOLERANCE),
  );
}

function findHealthData(text) {
  return [...findValues(text, HEALTH_VALUES), ...(text.match(HEALTH_FIELD_PATTERN) ?? [])];
}

async function readServerDocuments(uid) {
  const firestore = getOwnerFirestore();
  const snapshots = [
    await getDoc(doc(firestore, 'users', uid)),
    await getDoc(doc(firestore, 'entitlements', uid)),
  ];
  for (const name of [...COLLECTION_NAMES, ...SERVER_COLLECTIONS]) {
    snapshots.push(...(await getDocs(collection(firestore, 'users', uid, name))).docs);
  }
  return JSON.stringify(snapshots.map(snapshot => snapshot.data()));
}

async function recordHealthData(app) {
  const measuredAt = new Date(`${app.device.clock.getToday()}T00:00`).getTime();
  app.device.healthStore.setReadings('weight', [
    {value: HEALTH_VALUES.importedWeightKg, measuredAt},
  ]);
  app.device.healthStore.setReadings('height', [{value: HEALTH_VALUES.heightMeters, measuredAt}]);
  await openProgressTab();
  await pressButton('Connect');
  await screen.findByText('kg · BMI 23.8');

  await pressButton('Add weight');
  await saveEntry({Weight: String(HEALTH_VALUES.manualWeightKg)});
  await screen.findByText('kg · BMI 23.6');

  await pressButton('Check in');
  await saveEntry({
    'Hours of sleep': String(HEALTH_VALUES.sleepHours),
    'Resting heart rate': String(HEALTH_VALUES.restingHeartRate),
    'Heart rate variability (HRV)': String(HEALTH_VALUES.hrv),
  });
  await screen.findByRole('button', {name: /^Recovery today: 53 /});
}

async function addWeightGoal(app) {
  await app.navigate('GoalEditor');
  fireEvent.press(await screen.findByRole('radio', {name: 'Lose weight'}));
  fireEvent.changeText(
    await screen.findByLabelText('Goal weight'),
    String(SYNCED_VALUES.goalWeightKg),
  );
  await pressButton('Save goal');
  await waitFor(() => expect(app.getRouteName()).not.toBe('GoalEditor'));
}

async function logSetWithLowRecovery() {
  fireEvent.press(screen.getByRole('tab', {name: 'Today'}));
  await screen.findByText('Recovery is low today: 53');
  fireEvent.press(await screen.findByRole('checkbox', {name: 'Complete Bench press'}));
}

async function askCoach() {
  await openChat();
  await pressButton('Motivate me');
  await screen.findByText(/^You've ticked off/);
}

async function generateProgram(app) {
  await app.navigate('GenerateProgram');
  await pressButton('Generate');
  await screen.findByRole('button', {name: 'Accept'});
}

/** Every feature that talks to the server belongs here, after the health data exists. */
const JOURNEY_STEPS = [
  recordHealthData,
  addWeightGoal,
  logSetWithLowRecovery,
  askCoach,
  generateProgram,
];

test('shows a BMI of 24.7 for 80 kg and 1.8 m from the health store', async () => {
  await renderSignedInApp();
  await openProgressTab();

  await pressButton('Connect');

  expect(await screen.findByText('kg · BMI 24.7')).toBeOnTheScreen();
  expect(screen.getByText('80.0')).toBeOnTheScreen();
});

test('sends no health value or derived value in any request or document', async () => {
  const target = {sets: 1, reps: 5, weightKg: SYNCED_VALUES.loggedWeightKg};
  const app = await renderSignedInApp({
    isPro: true,
    records: ({today}) => ({
      dailyTasks: [
        createTask({
          date: today,
          exerciseId: 'bench_press',
          exerciseName: 'Bench press',
          target,
          isTargetEdited: true,
        }),
      ],
    }),
  });
  const requests = recordRequests();

  for (const runStep of JOURNEY_STEPS) {
    await runStep(app);
  }

  const getRequestText = () =>
    requests.map(({url, body}) => `${decodeURIComponent(url)} ${body}`).join('\n');
  await waitFor(() =>
    expect(findValues(getRequestText(), SYNCED_VALUES)).toEqual(Object.keys(SYNCED_VALUES)),
  );
  await waitFor(async () =>
    expect(await readServerDocuments(app.account.uid)).toContain('"status":"done"'),
  );
  const documentText = await readServerDocuments(app.account.uid);
  expect(findValues(documentText, SYNCED_VALUES)).toEqual(Object.keys(SYNCED_VALUES));
  expect(getRequestText()).toMatch(/coachReply .*generateProgram /s);
  expect(findHealthData(getRequestText())).toEqual([]);
  expect(findHealthData(documentText)).toEqual([]);
});

test.each([
  ['{"fields":{"start":{"doubleValue":82.64}}}', 'manualWeightKg'],
  ['{"fields":{"score":{"integerValue":"53"}}}', 'recoveryScore'],
  ['{"text":"My BMI is 23.6."}', 'manualBmi'],
  ['{"sleepHours":null}', '"sleepHours":'],
])('the search detects the leak in %s', (text, expectedFinding) => {
  expect(findHealthData(text)).toEqual([expectedFinding]);
});
