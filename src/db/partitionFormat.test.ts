import {createDoneTask, createTask} from '../../test/support/records';
import {formatPartition, parsePartition} from './partitionFormat';

test('restores records that have different fields, and their pending ids', () => {
  const records = [createTask({id: 'planned'}), createDoneTask({id: 'done', note: ''})];
  const partition = {records, pendingIds: ['done']};

  expect(parsePartition(formatPartition(partition))).toEqual(partition);
});

test.each([
  ['truncated JSON', '{"fields":["id"],"rows":[["a"'],
  ['a row without an id', '{"fields":["id"],"rows":[[null]],"pendingIndexes":[]}'],
  ['a short row', '{"fields":["id","deleted"],"rows":[["a"]],"pendingIndexes":[]}'],
  ['a pending index with no row', '{"fields":["id"],"rows":[["a"]],"pendingIndexes":[1]}'],
])('reports %s as corrupt', (_, text) => {
  expect(parsePartition(text)).toBeNull();
});
