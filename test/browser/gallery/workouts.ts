import {TEST_DATE} from '../../support/records';
import {createEnrolledSeed, createUpperBodySeed} from '../../support/workoutSeeds';
import type {PreviewApp} from '../support/PreviewApp';
import type {Scene} from '../support/scene';

const ROUTINE_QUERY = /"collectionId":"routines"/;
const PROGRAM_QUERY = /"collectionId":"programs"/;
const PLAN_REQUEST = /programPlans/;
const UPPER_BODY = createUpperBodySeed([2, 5]);
const BEGINNER = {profile: {experience: 'beginner' as const, equipment: [], sessionMinutes: 30}};

type Step = (app: PreviewApp) => Promise<unknown>;

function openSegment(segment: 'mine' | 'library' | 'programs'): Step {
  return app => app.navigate('Tabs', {screen: 'Workouts', params: {segment}});
}

function openProgram(programId: string): Step {
  return app => app.navigate('ProgramDetail', {programId});
}

function createPressStep(name: string | RegExp): Step {
  return app => app.pressButton(name);
}

function waitForText(text: string): Step {
  return ({page}) => page.getByText(text).filter({visible: true}).first().waitFor();
}

function createScene(name: string, user: Scene['user'], ...steps: Step[]): Scene {
  return {
    name,
    user,
    today: TEST_DATE,
    async prepare(app) {
      for (const step of steps) {
        await step(app);
      }
    },
  };
}

const goOffline: Step = app => app.setOnline(false);
const failStorageWrites: Step = ({page}) =>
  page.evaluate(() => {
    window.tickset.services.storage.setItem = () => Promise.reject(new Error('Storage is full'));
  });
const openRoutine: Step = app => app.navigate('RoutineDetail', {routineId: 'rest_day_mobility'});
const openEditor: Step = app => app.navigate('WorkoutEditor', {workoutId: 'workout'});
const openNewEditor: Step = app => app.navigate('WorkoutEditor');
const waitForSkeleton: Step = ({page}) =>
  page.getByRole('progressbar', {name: 'Loading'}).first().waitFor();

/** The loading, error and offline scenes of a screen whose first download matches `request`. */
function createDownloadScenes(name: string, request: RegExp, open: Step): Scene[] {
  const holdRequests: Step = app => app.holdRequests(request);
  return [
    {...createScene(`${name}-loading`, {}, open, waitForSkeleton), beforeSignIn: holdRequests},
    {
      ...createScene(`${name}-error`, {}, open, waitForText('be downloaded')),
      beforeSignIn: app => app.failRequests(request),
    },
    {
      ...createScene(`${name}-offline`, {}, goOffline, open, waitForText('Connect once')),
      beforeSignIn: holdRequests,
    },
  ];
}

function chooseFilter(title: string, option: string): Step {
  return async ({page}) => {
    await page.getByRole('button', {name: `${title}: Any`}).click();
    await page.getByRole('dialog').getByRole('radio', {name: option}).click();
  };
}

export const scenes: Scene[] = [
  createScene('mine-full', {historyWeekCount: 2}, openSegment('mine'), waitForText('Do today')),
  createScene(
    'mine-save-failed',
    UPPER_BODY,
    openSegment('mine'),
    goOffline,
    failStorageWrites,
    createPressStep('Do Upper body today'),
    waitForText("Couldn't save that"),
  ),
  createScene('mine-empty', {}, openSegment('mine'), waitForText('No workouts yet')),
  createScene(
    'mine-offline',
    UPPER_BODY,
    openSegment('mine'),
    goOffline,
    waitForText('saved on this phone'),
  ),
  createScene(
    'mine-delete',
    UPPER_BODY,
    openSegment('mine'),
    createPressStep(/^More options for/),
    createPressStep('Delete'),
    waitForText('Delete Upper body?'),
  ),
  createScene(
    'custom-exercises-empty',
    UPPER_BODY,
    openSegment('mine'),
    createPressStep(/^My exercises/),
    waitForText('No exercises of your own'),
  ),
  createScene(
    'schedule-weekdays',
    UPPER_BODY,
    openSegment('mine'),
    createPressStep('Schedule Upper body'),
    waitForText('Save schedule'),
  ),
  createScene(
    'schedule-error',
    UPPER_BODY,
    openSegment('mine'),
    createPressStep('Schedule Upper body'),
    async ({page}) => {
      await page.getByRole('tab', {name: 'On dates'}).click();
      await page.getByRole('checkbox', {name: 'Saturday 16 January'}).click();
      await page.getByRole('checkbox', {name: 'Monday 4 January'}).click();
    },
    waitForText('That day has passed'),
  ),

  createScene('editor-full', UPPER_BODY, openEditor, waitForText('Bench press')),
  createScene('editor-offline', UPPER_BODY, goOffline, openEditor, waitForText('Bench press')),
  createScene('editor-empty', {}, openNewEditor, waitForText('Add exercises in')),
  createScene(
    'editor-error',
    {},
    openNewEditor,
    createPressStep('Save workout'),
    waitForText('Give your workout'),
  ),
  createScene(
    'editor-task',
    UPPER_BODY,
    openEditor,
    createPressStep(/^Bench press/),
    waitForText('Keep this target'),
  ),
  createScene('editor-missing', {}, openEditor, waitForText('This workout is gone')),

  createScene('library-full', BEGINNER, openSegment('library'), waitForText('Best fit')),
  createScene(
    'library-empty',
    {},
    openSegment('library'),
    chooseFilter('Goal', 'Move better'),
    chooseFilter('Equipment', 'Barbell'),
    waitForText('No routine matches'),
  ),
  ...createDownloadScenes('library', ROUTINE_QUERY, openSegment('library')),

  createScene(
    'routine-full',
    BEGINNER,
    openSegment('library'),
    createPressStep(/Best fit/),
    waitForText('Save a copy'),
  ),
  createScene(
    'routine-missing',
    {},
    app => app.navigate('RoutineDetail', {routineId: 'removed'}),
    waitForText('This routine is gone'),
  ),
  ...createDownloadScenes('routine', ROUTINE_QUERY, openRoutine),

  createScene(
    'programs-full',
    createEnrolledSeed('strength_base'),
    openSegment('programs'),
    waitForText('Your First 5K'),
  ),
  createScene(
    'programs-not-enrolled',
    BEGINNER,
    openSegment('programs'),
    waitForText('Your First 5K'),
  ),
  ...createDownloadScenes('programs', PROGRAM_QUERY, openSegment('programs')),

  createScene('program-full', {}, openProgram('strength_base'), waitForText('Day 1')),
  createScene(
    'program-locked',
    BEGINNER,
    openProgram('kettlebell_hiit'),
    waitForText('The full plan'),
  ),
  createScene(
    'program-enroll',
    createEnrolledSeed('strength_base'),
    openProgram('first_5k'),
    createPressStep('Enroll'),
    waitForText('Start program'),
  ),
  createScene(
    'program-paused',
    createEnrolledSeed('strength_base'),
    openProgram('strength_base'),
    createPressStep('Pause program'),
    waitForText('Resume program'),
  ),
  createScene('program-missing', {}, openProgram('removed'), waitForText('This program is gone')),
  ...createDownloadScenes('program', PLAN_REQUEST, openProgram('strength_base')),
];
