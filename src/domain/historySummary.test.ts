import {createDoneTask} from '../../test/support/records';
import {addDays} from './dates';
import {addTasksToSummary, createEmptySummary} from './historySummary';

/** Returns the progression keys that remain after one done task a day. */
function listRemainingKeys(...taskFields: {progressionKey: string; enrollmentId?: string}[]) {
  const tasks = taskFields.map((fields, index) =>
    createDoneTask({...fields, date: addDays('2026-03-02', index)}),
  );
  return Object.keys(addTasksToSummary(createEmptySummary(), tasks).progressionResults);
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
