import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {collection, getDocs} from 'firebase/firestore/lite';
import {getOwnerFirestore} from '../../dev/seed/accounts';
import {describeProgram} from '../../functions/src/coach/describeProgram';
import {validatePlan} from '../../functions/src/coach/validatePlan';
import {listProgramCandidates} from '../../src/domain/planner/exerciseSelection';
import {createJsonResponse, createPlanOutput, startModelStub} from '../fakes/modelStub';
import {CATALOG} from '../support/coachContext';
import {pressButton} from '../support/interactions';
import {renderSignedInApp} from '../support/renderApp';

const PROFILE = {equipment: ['dumbbell'], availableDays: [1, 3, 5], sessionMinutes: 45};

async function openGenerator() {
  const app = await renderSignedInApp({isPro: true, profile: PROFILE});
  await app.navigate('GenerateProgram');
  await screen.findByText('5 of 5 programs left today');
  fireEvent.press(screen.getByRole('checkbox', {name: /muscle/i}));
  return app;
}

/** The emulator runs the rule-based engine, so this answers in its place with the model's. */
async function useLanguageModel(app) {
  const {engine} = await startModelStub(createJsonResponse(createPlanOutput()));
  async function createResponse({programId, options}) {
    const {equipment, experience} = options;
    const allowedExercises = listProgramCandidates([...CATALOG.values()], equipment, experience);
    const input = {options, allowedExercises, seed: 1};
    const plan = validatePlan(await engine.createPlan(input), input);
    const program = {
      id: programId,
      generatedFor: app.account.uid,
      ...describeProgram(plan, options, CATALOG),
      ...plan,
    };
    const status = {engine: engine.kind, remainingMessageCount: 50, remainingGenerationCount: 4};
    return new Response(JSON.stringify({result: {program, status}}));
  }
  app.device.interceptRequests(({url, body}) =>
    url.endsWith('/generateProgram') ? createResponse(JSON.parse(body).data) : undefined,
  );
}

async function readRecords(app, name) {
  const {docs} = await getDocs(collection(getOwnerFirestore(), 'users', app.account.uid, name));
  return docs.map(snapshot => snapshot.data());
}

test.each(['rules', 'language_model'])(
  'engine %s gives a three-day program of only bodyweight and dumbbell exercises',
  async engine => {
    const app = await openGenerator();
    if (engine === 'language_model') {
      await useLanguageModel(app);
    }

    await pressButton('Generate');
    await pressButton('Accept');
    await pressButton('Start program');

    await waitFor(async () =>
      expect(await readRecords(app, 'enrollments')).toMatchObject([{sessionsPerWeek: 3}]),
    );
    const tasks = await readRecords(app, 'workoutTasks');
    const equipment = tasks.flatMap(({exerciseId}) => CATALOG.get(exerciseId).equipment);
    expect([...new Set(equipment)]).toEqual(['dumbbell']);
  },
);

test('Regenerate lowers the remaining count', async () => {
  await openGenerator();
  await pressButton('Generate');

  await pressButton('Regenerate');

  expect(await screen.findByText('3 of 5 programs left today')).toBeOnTheScreen();
});

describe.each([
  ['the Back button', () => pressButton('Back')],
  ['the system back action', app => act(async () => app.navigationRef.goBack())],
])('%s', (_, goBack) => {
  test('returns from the edited options to the preview', async () => {
    const app = await openGenerator();
    await pressButton('Generate');
    await pressButton('Edit');

    await goBack(app);

    expect(await screen.findByRole('button', {name: 'Accept'})).toBeOnTheScreen();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  test('asks before it discards the preview', async () => {
    const app = await openGenerator();
    await pressButton('Generate');
    await screen.findByRole('button', {name: 'Accept'});

    await goBack(app);

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('Generate is disabled offline', async () => {
  const app = await openGenerator();

  await app.setOnline(false);

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Generate'})).toBeDisabled();
});

test('a free user gets the paywall', async () => {
  const app = await renderSignedInApp();

  await app.navigate('GenerateProgram');

  expect(await screen.findByText('Tickset PRO')).toBeOnTheScreen();
});
