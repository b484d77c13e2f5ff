import {act, renderHook, waitFor} from '@testing-library/react-native';
import type {PropsWithChildren} from 'react';
import {z} from 'zod/v3';
import {createMemoryStorage} from '../../dev/standIns/storage';
import {ServicesContext} from '../contexts/ServicesContext';
import {StoredValuesProvider} from '../contexts/StoredValuesProvider';
import {getDeviceKey} from '../db/storageKeys';
import type {AppServices} from '../lib/services';
import {useStoredValue} from './useStoredValue';

const COUNT = {name: 'count', scope: 'device', schema: z.number(), defaultValue: 0} as const;

async function renderTwoReaders(storage = createMemoryStorage()) {
  const services = {storage} as unknown as AppServices;
  const wrapper = ({children}: PropsWithChildren) => (
    <ServicesContext value={services}>
      <StoredValuesProvider>{children}</StoredValuesProvider>
    </ServicesContext>
  );
  const {result} = renderHook(
    () => [useStoredValue<number>(COUNT), useStoredValue<number>(COUNT)],
    {wrapper},
  );
  await waitFor(() => expect(result.current[0].isLoaded).toBe(true));
  return {result, storage};
}

test('shares a new value between its readers', async () => {
  const {result} = await renderTwoReaders();

  await act(() => result.current[0].setValue(3));

  expect(result.current[1].value).toBe(3);
});

test('reads the value back after a restart', async () => {
  const {result, storage} = await renderTwoReaders();
  await act(() => result.current[0].setValue(3));

  const restarted = await renderTwoReaders(storage);

  expect(restarted.result.current[0].value).toBe(3);
});

test('returns the default for a stored value that fails the schema', async () => {
  const storage = createMemoryStorage();
  storage.entries.set(getDeviceKey('count'), '"three"');

  const {result} = await renderTwoReaders(storage);

  expect(result.current[0].value).toBe(0);
});

test('rejects and keeps the value if storage fails', async () => {
  const {result, storage} = await renderTwoReaders();
  storage.setWritesFailing(true);

  await expect(result.current[0].setValue(3)).rejects.toThrow('disk is full');

  expect(result.current[0].value).toBe(0);
});
