import {readImportFixture} from '../../../test/support/importFixtures';
import {
  createDoneTask,
  createTask,
  createTrainingData,
  createWorkoutTask,
} from '../../../test/support/records';
import {parseBackup} from './backup';
import {getRestoredRecords} from './restorePlan';

const BACKUP_TEXT = readImportFixture('backup-version-1.json');

describe('parseBackup', () => {
  test('opens a version 1 backup without losing a field', () => {
    expect(parseBackup(BACKUP_TEXT).records).toEqual(JSON.parse(BACKUP_TEXT).records);
  });

  test('accepts a byte order mark', () => {
    expect(parseBackup(`\uFEFF${BACKUP_TEXT}`)).toEqual(parseBackup(BACKUP_TEXT));
  });

  test.each([
    ['an empty file', '', 'empty'],
    ['a CSV', readImportFixture('hevy-french.csv'), 'notBackup'],
    ['other JSON', '[1, 2]', 'notBackup'],
    ['a later version', BACKUP_TEXT.replace('"version": 1', '"version": 2'), 'newerBackup'],
    ['a truncated backup', BACKUP_TEXT.slice(0, 500), 'damagedBackup'],
    ['an invalid record', BACKUP_TEXT.replace('"effort": 3', '"effort": 9'), 'damagedBackup'],
    ['an id that is a path', BACKUP_TEXT.replace('"task-1"', '"a/b"'), 'damagedBackup'],
  ])('refuses %s', (_, text, code) => {
    expect(() => parseBackup(text)).toThrow(expect.objectContaining({name: 'ImportError', code}));
  });
});

describe('getRestoredRecords', () => {
  const {records} = parseBackup(BACKUP_TEXT);
  const restoreInto = (data, tasks = []) =>
    getRestoredRecords(records, createTrainingData(data), tasks);
  const listTaskIds = ({dailyTasks}) => dailyTasks.map(({id}) => id);

  test('gives the profile the id of the current account', () => {
    expect(restoreInto({uid: 'second-account'}).profiles).toMatchObject([
      {id: 'second-account', displayName: 'Robin'},
    ]);
  });

  test('keeps a task that was edited after the backup', () => {
    expect(listTaskIds(restoreInto({}, [createDoneTask({id: 'task-1'})]))).toEqual(['task-2']);
  });

  test('replaces an unstarted copy of a logged task', () => {
    expect(listTaskIds(restoreInto({}, [createTask({id: 'task-1'})]))).toEqual([
      'task-1',
      'task-2',
    ]);
  });

  test('keeps the current exercises of a workout that still exists', () => {
    const data = {
      workouts: records.workouts,
      workoutTasks: [createWorkoutTask({workoutId: 'enrollment:0'})],
    };

    expect(restoreInto(data).workoutTasks).toEqual([]);
  });

  test('opens no second enrollment', () => {
    const enrollments = [{...records.enrollments[0], id: 'current'}];

    expect(restoreInto({enrollments}).enrollments).toMatchObject([{state: 'abandoned'}]);
  });

  test.each(['goals', 'notificationSlots'])('skips %s that exist under another id', collection => {
    const data = {[collection]: [{...records[collection][0], id: 'current'}]};

    expect(restoreInto(data)[collection]).toEqual([]);
  });
});
