import {createDoneTask} from '../../test/support/records';
import {addDays} from './dates';
import {
  addTasksToSummary,
  createEmptySummary,
  getProgressionResults,
  packSummary,
} from './historySummary';

/** Returns the progression keys that remain after one done task a day. */
function listRemainingKeys(...taskFields: {progressionKey: string; enrollmentId?: string}[]) {
  const tasks = taskFields.map((fields, index) =>
    createDoneTask({...fields, date: addDays('2026-03-02', index)}),
  );
  return Object.keys(packSummary(addTasksToSummary(createEmptySummary(), tasks)).packedResults);
}

test('keeps every result of the latest enrollment', () => {
  const keys = listRemainingKeys(
    {progressionKey: 'squat', enrollmentId: 'first'},
    {progressionKey: 'press', enrollmentId: 'first'},
  );

  expect(keys).toEqual(['squat', 'press']);
});

test('drops the results of an enrollment when the next one starts', () => {
  const keys = listRemainingKeys(
    {progressionKey: 'squat', enrollmentId: 'first'},
    {progressionKey: 'press', enrollmentId: 'second'},
  );

  expect(keys).toEqual(['press']);
});

test.each([
  ['before', [undefined, 'first']],
  ['after', ['first', undefined]],
])("keeps a key that the user's own workout used %s the program", (_, enrollmentIds) => {
  const keys = listRemainingKeys(
    ...enrollmentIds.map(enrollmentId => ({progressionKey: 'squat', enrollmentId})),
    {progressionKey: 'press', enrollmentId: 'second'},
  );

  expect(keys).toEqual(['squat', 'press']);
});

test('adds a result to a packed one', () => {
  const packedSummary = packSummary(
    addTasksToSummary(createEmptySummary(), [
      createDoneTask({progressionKey: 'squat', date: '2026-03-02'}),
    ]),
  );

  const summary = addTasksToSummary(packedSummary, [
    createDoneTask({progressionKey: 'squat', date: '2026-03-04'}),
  ]);

  expect(getProgressionResults(summary, 'squat')).toMatchObject([
    {date: '2026-03-02'},
    {date: '2026-03-04'},
  ]);
});

test('drops the packed results of an enrollment when the next one starts', () => {
  const packedSummary = packSummary(
    addTasksToSummary(createEmptySummary(), [
      createDoneTask({progressionKey: 'squat', enrollmentId: 'first', date: '2026-03-02'}),
    ]),
  );

  const summary = addTasksToSummary(packedSummary, [
    createDoneTask({progressionKey: 'press', enrollmentId: 'second', date: '2026-03-04'}),
  ]);

  expect(getProgressionResults(summary, 'squat')).toEqual([]);
});
