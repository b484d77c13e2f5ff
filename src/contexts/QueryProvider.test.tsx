import {useQuery} from '@tanstack/react-query';
import {render, screen, waitFor} from '@testing-library/react-native';
import {Text} from 'react-native';
import {TestDevice} from '../../test/support/TestDevice';
import {getUserKey} from '../db/storageKeys';
import {PERSISTED_QUERY_OPTIONS} from '../lib/react-query/queryClient';
import {QueryProvider} from './QueryProvider';
import {ServicesContext} from './ServicesContext';

function ChatText({serverText}: {serverText: string}) {
  const {data} = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['chat'],
    queryFn: async () => serverText,
    staleTime: Infinity,
  });
  return data ? <Text testID="chat">{data}</Text> : null;
}

function createTree(device: TestDevice, uid: string, serverText: string) {
  return (
    <ServicesContext value={device}>
      <QueryProvider key={uid} uid={uid}>
        <ChatText serverText={serverText} />
      </QueryProvider>
    </ServicesContext>
  );
}

async function storeChat(uid: string, text: string) {
  const device = new TestDevice();
  render(createTree(device, uid, text));
  await waitFor(async () =>
    expect(await device.storage.getItem(getUserKey(uid, 'queryCache'))).toContain(text),
  );
  await screen.unmountAsync();
  return device;
}

test("restores a user's own cache", async () => {
  const device = await storeChat('first', 'Stored chat');

  render(createTree(device, 'first', 'Fetched chat'));

  expect(await screen.findByTestId('chat')).toHaveTextContent('Stored chat');
});

test("gives a second user nothing of the first user's cache", async () => {
  const device = await storeChat('first', 'Stored chat');

  render(createTree(device, 'second', 'Fetched chat'));

  expect(await screen.findByTestId('chat')).toHaveTextContent('Fetched chat');
});
