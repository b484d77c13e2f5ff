import fc from 'fast-check';
import {exercises as catalog} from '../../../content';
import {createClockStandIn} from '../../../dev/standIns/clock';
import {createMemoryStorage} from '../../../dev/standIns/storage';
import {createStrongCsv, readImportFixture} from '../../../test/support/importFixtures';
import {
  createDoneTask,
  createProfile,
  createWorkout,
  createWorkoutTask,
  TEST_DATE,
} from '../../../test/support/records';
import {mergeExercises} from '../../domain/customExercises';
import {addDays} from '../../domain/dates';
import {createPlanContext, getDayPlan, getPlanEntries} from '../../domain/dayPlan';
import {parseBackup} from '../../domain/import/backup';
import {formatWorkoutCsv} from '../../domain/import/formatWorkoutCsv';
import {createImportEntries} from '../../domain/import/importEntries';
import {createImportPlan} from '../../domain/import/importPlan';
import {createImportRecords} from '../../domain/import/importRecords';
import {parseWorkoutCsv} from '../../domain/import/parseWorkoutCsv';
import {createSingleTask} from '../../domain/taskUpdates';
import {SET_KINDS} from '../../models/target';
import {openLocalStore} from '../openLocalStore';
import {createBackup, restoreBackup, storeImport, undoImport} from './transferRecords';

const PROPERTY_OPTIONS = {seed: 11, numRuns: 40};
const ignoreProgress = () => {};
const openStores = [];

async function openStore(uid = 'user') {
  const store = await openLocalStore({
    uid,
    storage: createMemoryStorage(),
    clock: createClockStandIn(TEST_DATE),
  });
  openStores.push(store);
  await store.write(() => ({profiles: [createProfile({id: uid})]}));
  return store;
}

afterEach(() => Promise.all(openStores.splice(0).map(store => store.close())));

function getExerciseMap(store) {
  return new Map(
    mergeExercises(catalog, store.getSnapshot().customExercises).map(exercise => [
      exercise.id,
      exercise,
    ]),
  );
}

async function importCsv(store, text, importId = 'import') {
  const {workouts} = parseWorkoutCsv(text, {defaultUnitSystem: 'metric'});
  const plan = createImportPlan({
    entries: createImportEntries(workouts, store.uid),
    existingTasks: await store.readTasks(),
    exercises: getExerciseMap(store),
    corrections: {},
  });
  await storeImport(store, createImportRecords(plan, {importId}), ignoreProgress);
}

const removeImport = (store, earlierBadgeCodes = []) =>
  undoImport(store, {importId: 'import', earlierBadgeCodes, today: TEST_DATE}, ignoreProgress);

const sortById = records => [...records].sort((a, b) => (a.id < b.id ? -1 : 1));
const removeTimestamps = records =>
  sortById(records).map(record => ({...record, updatedAt: undefined}));

describe('import', () => {
  test('an imported lift and the built-in one are one exercise', async () => {
    const store = await openStore();
    await importCsv(store, createStrongCsv([{exerciseName: 'Bench Press (Barbell)'}]));

    await store.write(() => ({dailyTasks: [createDoneTask({exerciseId: 'bench_press'})]}));

    expect((await store.readTasks()).map(({exerciseId}) => exerciseId)).toEqual([
      'bench_press',
      'bench_press',
    ]);
  });

  test('imported sets give a starting weight at once', async () => {
    const store = await openStore();
    await importCsv(store, createStrongCsv([{weight: '100', reps: '8'}]));
    const squat = getExerciseMap(store).get('back_squat');
    await store.write(() => ({dailyTasks: [createSingleTask(squat, TEST_DATE, 0)]}));

    const context = createPlanContext(store.getSnapshot(), getExerciseMap(store), TEST_DATE);

    expect(
      getPlanEntries(getDayPlan(TEST_DATE, context))[0].task.target.weightKg,
    ).toBeGreaterThanOrEqual(80);
  });

  test('imported records wait for sync', async () => {
    const store = await openStore();
    const pendingCount = await store.sync.countPending();

    await importCsv(store, readImportFixture('hevy-french.csv'));

    expect(await store.sync.countPending()).toBe(pendingCount + 5);
  });
});

describe('undo', () => {
  const text = createStrongCsv([{}, {exerciseName: 'Zercher Squat'}]);

  test('removes the tasks of that import only', async () => {
    const store = await openStore();
    await importCsv(store, text);
    await importCsv(store, createStrongCsv([{date: '2026-05-01 10:00:00'}]), 'other');

    await removeImport(store);

    expect(await store.readTasks()).toMatchObject([{importId: 'other'}]);
  });

  test('removes the custom exercises of the import', async () => {
    const store = await openStore();
    await importCsv(store, text);

    await removeImport(store);

    expect(store.getSnapshot().customExercises).toEqual([]);
  });

  test('keeps a custom exercise that a workout uses', async () => {
    const store = await openStore();
    await importCsv(store, text);
    await store.write(({customExercises}) => ({
      workoutTasks: [createWorkoutTask({exerciseId: customExercises[0].id})],
    }));

    await removeImport(store);

    expect(store.getSnapshot().customExercises).toHaveLength(1);
  });

  test('removes only the badges that the import earned', async () => {
    const store = await openStore();
    await importCsv(store, text);
    await store.write(() => ({
      userBadges: ['first_task', 'streak_7'].map(id => ({id, earnedAt: 1})),
    }));

    await removeImport(store, ['streak_7']);

    expect(store.getSnapshot().userBadges).toMatchObject([{id: 'streak_7'}]);
  });

  test('the file imports again afterwards', async () => {
    const store = await openStore();
    await importCsv(store, text);
    const importedTasks = await store.readTasks();
    await removeImport(store);

    await importCsv(store, text);

    expect(removeTimestamps(await store.readTasks())).toEqual(removeTimestamps(importedTasks));
  });
});

describe('round trips', () => {
  const createOptional = arbitrary => fc.option(arbitrary, {nil: undefined});
  const text = fc.string({unit: fc.constantFrom(...'ab ,;"\'=+-@\\n\n\té💪'), minLength: 1});
  const date = fc.nat(400).map(dayCount => addDays(TEST_DATE, -dayCount));
  const setLog = fc.record({
    kind: fc.constantFrom(...SET_KINDS),
    reps: createOptional(fc.integer({min: 1, max: 1000})),
    weightKg: createOptional(fc.integer({min: 1, max: 1_000_000}).map(grams => grams / 1000)),
    seconds: createOptional(fc.integer({min: 1, max: 86_400})),
    distanceMeters: createOptional(fc.integer({min: 1, max: 1_000_000})),
  });
  const tasks = fc.uniqueArray(
    fc
      .record({
        id: fc.uuid(),
        date,
        exerciseId: fc.constantFrom('push_up', 'back_squat', 'removed_exercise'),
        setLogs: fc.array(setLog, {minLength: 1, maxLength: 5}),
        note: createOptional(text),
        workoutName: createOptional(text),
        effort: createOptional(fc.integer({min: 1, max: 5})),
      })
      .map(createDoneTask),
    {selector: ({id}) => id},
  );
  const workouts = fc.uniqueArray(fc.record({id: fc.uuid(), name: text}).map(createWorkout), {
    selector: ({id}) => id,
    minLength: 1,
  });
  const enrollmentState = fc.constantFrom('active', 'paused', 'completed', 'abandoned');

  async function readRecords(store) {
    const data = store.getSnapshot();
    return [data.workouts, data.workoutTasks, data.enrollments, await store.readTasks()].map(
      removeTimestamps,
    );
  }

  test('export, wipe and restore gives equal workouts, enrollments and history', async () => {
    const [enrollment] = parseBackup(readImportFixture('backup-version-1.json')).records
      .enrollments;

    await fc.assert(
      fc.asyncProperty(
        tasks,
        workouts,
        enrollmentState,
        async (dailyTasks, userWorkouts, state) => {
          const source = await openStore();
          await source.write(() => ({
            dailyTasks,
            workouts: userWorkouts,
            workoutTasks: userWorkouts.map(({id}) => createWorkoutTask({id, workoutId: id})),
            enrollments: [{...enrollment, state}],
          }));
          const backupText = await createBackup(source, 1);
          const wiped = await openStore('new-account');

          await restoreBackup(wiped, parseBackup(backupText).records, ignoreProgress);

          expect(await readRecords(wiped)).toEqual(await readRecords(source));
        },
      ),
      PROPERTY_OPTIONS,
    );
  }, 60_000);

  test('the exported CSV imports as equal sets, notes and efforts', async () => {
    const pickExportedFields = task =>
      ['id', 'date', 'exerciseId', 'setLogs', 'note', 'workoutName', 'effort', 'completedAt'].map(
        field => task[field],
      );

    await fc.assert(
      fc.asyncProperty(tasks, async dailyTasks => {
        const store = await openStore();

        await importCsv(store, formatWorkoutCsv(dailyTasks, 'metric'));

        expect(sortById(await store.readTasks()).map(pickExportedFields)).toEqual(
          sortById(dailyTasks).map(pickExportedFields),
        );
      }),
      PROPERTY_OPTIONS,
    );
  }, 60_000);
});
