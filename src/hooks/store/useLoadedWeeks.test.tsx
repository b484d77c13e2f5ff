import {act, renderHook} from '@testing-library/react-native';
import {createClockStandIn} from '../../../dev/standIns/clock';
import {createMemoryStorage} from '../../../dev/standIns/storage';
import {addCleanup} from '../../../test/support/cleanup';
import {TEST_DATE} from '../../../test/support/records';
import {StoreContext} from '../../contexts/StoreContext';
import {openLocalStore} from '../../db/openLocalStore';
import {getWeekPartitionId} from '../../db/partitions';
import {getUserKey} from '../../db/storageKeys';
import {useLoadedWeeks} from './useLoadedWeeks';

const CURRENT_WEEK = '2027-01-04';
const OLD_WEEK = '2025-05-05';

async function loadCorruptWeek(weekStart) {
  const storage = createMemoryStorage();
  storage.entries.set(getUserKey('user', `records/${getWeekPartitionId(weekStart)}`), '{"recor');
  const store = await openLocalStore({uid: 'user', storage, clock: createClockStandIn(TEST_DATE)});
  addCleanup(() => store.close());
  const {result} = renderHook(() => useLoadedWeeks(weekStart, weekStart), {
    wrapper: ({children}) => <StoreContext value={store}>{children}</StoreContext>,
  });
  // The store runs one operation at a time, so this waits for the hook's read.
  await act(() => store.listWeeks());
  return {store, result};
}

test.each([CURRENT_WEEK, OLD_WEEK])('reports the corrupt week %s as an error', async weekStart => {
  const {result} = await loadCorruptWeek(weekStart);

  expect(result.current.status).toBe('error');
});

test('becomes ready once a corrupt week is restored', async () => {
  const {store, result} = await loadCorruptWeek(OLD_WEEK);

  await act(() => store.sync.restorePartition(getWeekPartitionId(OLD_WEEK), []));

  expect(result.current.status).toBe('ready');
});
