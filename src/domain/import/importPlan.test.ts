import {exercises as catalog} from '../../../content';
import {createStrongCsv, readImportFixture} from '../../../test/support/importFixtures';
import {createDoneTask} from '../../../test/support/records';
import {dailyTaskSchema} from '../../models/dailyTask';
import {customExerciseSchema} from '../../models/exercise';
import {mergeExercises} from '../customExercises';
import {formatWorkoutCsv} from './formatWorkoutCsv';
import {createImportEntries} from './importEntries';
import {createImportPlan} from './importPlan';
import {createImportRecords} from './importRecords';
import {parseWorkoutCsv} from './parseWorkoutCsv';

function convertCsv(
  text,
  {uid = 'user', dailyTasks = [], customExercises = [], corrections = {}} = {},
) {
  const {workouts} = parseWorkoutCsv(text, {defaultUnitSystem: 'metric'});
  const plan = createImportPlan({
    entries: createImportEntries(workouts, uid),
    existingTasks: dailyTasks,
    exercises: new Map(
      mergeExercises(catalog, customExercises).map(exercise => [exercise.id, exercise]),
    ),
    corrections,
  });
  return {plan, ...createImportRecords(plan, {importId: 'import', defaultWorkoutName: 'Workout'})};
}

const createNamesCsv = (...names) => createStrongCsv(names.map(exerciseName => ({exerciseName})));
const listExerciseIds = ({dailyTasks}) => dailyTasks.map(({exerciseId}) => exerciseId);
const LATER_DATE = '2026-03-01 09:00:00';

describe('exercise matching', () => {
  test('links barbell and dumbbell bench press to their own catalog exercises', () => {
    const result = convertCsv(createNamesCsv('Bench Press (Barbell)', 'Bench Press (Dumbbell)'));

    expect(listExerciseIds(result)).toEqual(['bench_press', 'dumbbell_bench_press']);
  });

  test('makes a custom exercise of a name that only resembles a catalog name', () => {
    const {customExercises} = convertCsv(createNamesCsv('Paused Bench Press (Barbell)'));

    expect(customExercises).toMatchObject([
      {
        name: 'Paused Bench Press (Barbell)',
        equipment: expect.arrayContaining(['barbell']),
        needsWeight: true,
      },
    ]);
  });

  test('keeps apart names that differ in direction', () => {
    expect(
      convertCsv(createNamesCsv('Chop High to Low', 'Chop Low to High')).customExercises,
    ).toHaveLength(2);
  });

  test('makes one custom exercise of two spellings', () => {
    expect(
      convertCsv(createNamesCsv('Zercher Squats', 'zercher squat')).customExercises,
    ).toHaveLength(1);
  });

  test('infers the metric of a custom exercise from its sets', () => {
    const text = createStrongCsv([
      {exerciseName: 'Swim', weight: '0', reps: '0', distance: '1', seconds: '1500'},
    ]);

    expect(convertCsv(text).customExercises).toMatchObject([
      {metric: 'distance', category: 'cardio', needsWeight: false},
    ]);
  });

  test('applies a correction to another exercise', () => {
    const text = createNamesCsv('Kniebeuge');
    const corrections = {[convertCsv(text).plan.exercises[0].key]: 'back_squat'};

    expect(listExerciseIds(convertCsv(text, {corrections}))).toEqual(['back_squat']);
  });

  test('applies a correction to a custom exercise', () => {
    const text = createNamesCsv('Squat (Barbell)');
    const corrections = {[convertCsv(text).plan.exercises[0].key]: null};

    expect(convertCsv(text, {corrections}).customExercises).toMatchObject([
      {name: 'Squat (Barbell)'},
    ]);
  });

  test('applies an earlier correction to the new workouts of a later export', () => {
    const text = createNamesCsv('Kniebeuge');
    const {dailyTasks} = convertCsv(text, {
      corrections: {[convertCsv(text).plan.exercises[0].key]: 'back_squat'},
    });
    const laterText = createStrongCsv([
      {exerciseName: 'Kniebeuge'},
      {exerciseName: 'Kniebeuge', date: LATER_DATE},
    ]);

    expect(listExerciseIds(convertCsv(laterText, {dailyTasks}))).toEqual(['back_squat']);
  });
});

describe('records', () => {
  test.each(Object.keys(JSON.parse(readImportFixture('expected.json'))))(
    '%s gives valid records',
    fileName => {
      const {dailyTasks, customExercises} = convertCsv(readImportFixture(fileName));

      expect(dailyTaskSchema.array().parse(dailyTasks)).toHaveLength(5);
      expect(customExerciseSchema.array().safeParse(customExercises).success).toBe(true);
    },
  );

  test('takes the target from the counted sets, and sets no progression key', () => {
    const [task] = convertCsv(
      createStrongCsv([{setOrder: 'W', weight: '20'}, {}, {reps: '4'}]),
    ).dailyTasks;

    expect(task).toMatchObject({
      status: 'done',
      importId: 'import',
      target: {sets: 2, reps: 5, weightKg: 100},
    });
    expect(task.progressionKey).toBeUndefined();
  });

  test('keeps the duration of the workout', () => {
    const [task] = convertCsv(createStrongCsv([{duration: '1h 37min'}])).dailyTasks;

    expect(task.completedAt - task.startedAt).toBe(97 * 60 * 1000);
  });

  test('puts the workout note on the first task only', () => {
    const rows = [
      {workoutNote: 'Slept badly', note: 'Belt'},
      {workoutNote: 'Slept badly', exerciseName: 'Dip'},
    ];

    expect(convertCsv(createStrongCsv(rows)).dailyTasks.map(({note}) => note)).toEqual([
      'Slept badly\nBelt',
      undefined,
    ]);
  });

  test('gives the two blocks of one exercise different ids', () => {
    const {dailyTasks} = convertCsv(createNamesCsv('Dip', 'Plank', 'Dip'));

    expect(new Set(dailyTasks.map(({id}) => id)).size).toBe(3);
  });
});

describe('repeated imports', () => {
  const text = createStrongCsv([{}, {exerciseName: 'Zercher Squat'}]);

  test('the same export adds nothing', () => {
    expect(convertCsv(text, convertCsv(text)).plan).toMatchObject({
      setCount: 0,
      existingSetCount: 2,
      exercises: [],
    });
  });

  test('a later export adds only its new workout', () => {
    const laterText = createStrongCsv([
      {},
      {exerciseName: 'Zercher Squat'},
      {exerciseName: 'Zercher Squat', date: LATER_DATE},
    ]);

    expect(convertCsv(laterText, convertCsv(text))).toMatchObject({
      dailyTasks: [{date: '2026-03-01'}],
      customExercises: [],
    });
  });

  test('a copy whose times lost their seconds adds nothing', () => {
    const earlierRecords = convertCsv(createStrongCsv([{date: '2026-02-13 18:30:47'}]));

    expect(
      convertCsv(createStrongCsv([{date: '13/02/2026 18:30'}]), earlierRecords).dailyTasks,
    ).toEqual([]);
  });

  test('an export whose tasks were restored from another account adds nothing', () => {
    expect(convertCsv(text, {...convertCsv(text), uid: 'other'}).dailyTasks).toEqual([]);
  });
});

describe("Tickset's own CSV", () => {
  const task = createDoneTask({
    exerciseId: 'bench_press',
    exerciseName: 'Bench press',
    workoutId: 'workout',
    workoutTaskId: 'workout-task',
    workoutName: 'Upper, "heavy"',
    effort: 4,
    note: 'Line 1\nLine 2 with a literal \\n ',
    setLogs: [
      {kind: 'warmup', reps: 8, weightKg: 45 * 0.45359237},
      {kind: 'drop', reps: 5, weightKg: 135 * 0.45359237, seconds: 1.125, distanceMeters: 20},
    ],
  });

  test('reads back the fields of a task', () => {
    const derivedField = /^(updatedAt|target|progressionKey|actual\w+)$/;
    const exportedFields = Object.entries(task).filter(([field]) => !derivedField.test(field));

    expect(convertCsv(formatWorkoutCsv([task], 'imperial')).dailyTasks).toMatchObject([
      Object.fromEntries(exportedFields),
    ]);
  });

  test('adds nothing to the account that exported it', () => {
    expect(convertCsv(formatWorkoutCsv([task], 'metric'), {dailyTasks: [task]}).dailyTasks).toEqual(
      [],
    );
  });

  test('gives a row without an id another id than the derived one of an earlier row', () => {
    const rowWithoutId = {...task, id: '', workoutId: 'other'};
    const [{id}] = convertCsv(formatWorkoutCsv([rowWithoutId], 'metric')).dailyTasks;

    const {dailyTasks} = convertCsv(formatWorkoutCsv([{...task, id}, rowWithoutId], 'metric'));

    expect(new Set(dailyTasks.map(dailyTask => dailyTask.id)).size).toBe(2);
  });

  test('recreates a custom exercise under its id', () => {
    const customTask = createDoneTask({exerciseId: 'custom-id', exerciseName: 'Bench press'});

    expect(convertCsv(formatWorkoutCsv([customTask], 'metric')).customExercises).toMatchObject([
      {id: 'custom-id'},
    ]);
  });

  test.each(['=1+1', '+5 kg', '-2 reps', '@gym', '=A1\nsecond line'])(
    'keeps the note %j as text in a spreadsheet',
    note => {
      expect(formatWorkoutCsv([{...task, note}], 'metric')).toContain(`"'${note}"`);
    },
  );

  test.each(['=1+1', "'=1+1", "'quoted'"])('reads back the note %j unchanged', note => {
    expect(convertCsv(formatWorkoutCsv([{...task, note}], 'metric')).dailyTasks[0].note).toBe(note);
  });

  test('rejects a task id that is a path', () => {
    const text = formatWorkoutCsv([{...task, id: '../other'}], 'metric');

    expect(parseWorkoutCsv(text, {defaultUnitSystem: 'metric'}).rejectedRows[0].code).toBe(
      'invalidId',
    );
  });
});
