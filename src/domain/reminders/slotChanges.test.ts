import {getCopyChanges, getSlotChanges} from './slotChanges';

const EMPTY_DATA = {uid: 'user', notificationSlots: []};

function createSlots(time: string, weekdays: number[]) {
  return getSlotChanges(EMPTY_DATA, {time, weekdays, enabled: true}).map(slot => ({
    ...slot,
    updatedAt: 1,
    deleted: false,
  }));
}

test('gives the same id to the same weekday and time', () => {
  expect(createSlots('18:00', [1])[0]?.id).toBe(createSlots('18:00', [1, 2])[0]?.id);
});

test('deletes the edited slot when its time changes', () => {
  const [editedSlot] = createSlots('18:00', [1]);

  const changes = getSlotChanges(
    EMPTY_DATA,
    {time: '19:00', weekdays: [1], enabled: true},
    editedSlot,
  );

  expect(changes).toMatchObject([{time: '19:00'}, {time: '18:00', deleted: true}]);
});

test('keeps the edited slot when it is only disabled', () => {
  const [editedSlot] = createSlots('18:00', [1]);

  const changes = getSlotChanges(
    EMPTY_DATA,
    {time: '18:00', weekdays: [1], enabled: false},
    editedSlot,
  );

  expect(changes).toEqual([{id: editedSlot?.id, weekday: 1, time: '18:00', enabled: false}]);
});

test('replaces the slots of the weekday that it copies to', () => {
  const notificationSlots = [...createSlots('07:00', [1]), ...createSlots('18:00', [2])];

  expect(getCopyChanges({uid: 'user', notificationSlots}, 1, [2])).toMatchObject([
    {weekday: 2, time: '07:00'},
    {weekday: 2, time: '18:00', deleted: true},
  ]);
});
