import {createTask} from '../../test/support/records';
import {completeTaskAsPlanned, reopenTask, replaceSetLogs, skipTask} from './taskUpdates';

const SET = {kind: 'working', reps: 10};

test('keeps the start time when a further set is logged', () => {
  const task = replaceSetLogs(createTask(), [SET], 100);

  expect(replaceSetLogs(task, [SET, SET], 200).startedAt).toBe(100);
});

test('restarts an undone task at its next first set', () => {
  const undoneTask = reopenTask(completeTaskAsPlanned(createTask(), 100), []);

  expect(replaceSetLogs(undoneTask, [SET], 200).startedAt).toBe(200);
});

test('returns a skipped task to planned when a set is logged', () => {
  expect(replaceSetLogs(skipTask(createTask()), [SET], 100).status).toBe('planned');
});
