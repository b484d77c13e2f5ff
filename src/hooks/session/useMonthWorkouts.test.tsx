import {renderHook, waitFor} from '@testing-library/react-native';
import {createClockStandIn} from '../../../dev/standIns/clock';
import {createMemoryStorage} from '../../../dev/standIns/storage';
import {createDoneTask, TEST_DATE} from '../../../test/support/records';
import {StoreContext} from '../../contexts/StoreContext';
import {openLocalStore} from '../../db/openLocalStore';
import {addDays} from '../../domain/dates';
import {createPlanContext} from '../../domain/dayPlan';
import {CurrentPlanContext} from '../tasks/usePlanContext';
import {useMonthWorkouts} from './useMonthWorkouts';

test('reads only the weeks of the month from a history of 40,000 sets', async () => {
  const options = {
    uid: 'user',
    storage: createMemoryStorage(),
    clock: createClockStandIn(TEST_DATE),
  };
  const dailyTasks = Array.from({length: 1000}, (_, index) =>
    createDoneTask({date: addDays(TEST_DATE, -2 * index), target: {sets: 40, reps: 10}}),
  );
  const seedStore = await openLocalStore(options);
  await seedStore.write(() => ({dailyTasks}));
  await seedStore.waitForSummary();
  await seedStore.close();
  const store = await openLocalStore(options);
  const planContext = createPlanContext(store.getSnapshot(), new Map(), TEST_DATE);
  const multiGet = jest.spyOn(options.storage, 'multiGet');

  const {result} = renderHook(() => useMonthWorkouts('2026-01-01'), {
    wrapper: ({children}) => (
      <StoreContext value={store}>
        <CurrentPlanContext value={planContext}>{children}</CurrentPlanContext>
      </StoreContext>
    ),
  });
  await waitFor(() => expect(result.current.status).toBe('ready'));

  const readWeeks = multiGet.mock.calls.flat(2).map(key => key.slice(-10));
  expect(readWeeks).toEqual(['2025-12-29', '2026-01-05', '2026-01-12', '2026-01-19', '2026-01-26']);
  await store.close();
});
