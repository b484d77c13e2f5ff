import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {createNetInfoConnectivity} from './netInfoConnectivity';

const emitNetworkState = state => NetInfo.addEventListener.mock.lastCall[0](state);

beforeEach(() => jest.clearAllMocks());

test('is online before the system reports a state', () => {
  expect(createNetInfoConnectivity().isOnline()).toBe(true);
});

test.each([
  [false, false],
  [true, true],
  [null, true],
])('maps isConnected %s to isOnline %s', (isConnected, expectedIsOnline) => {
  const connectivity = createNetInfoConnectivity();

  emitNetworkState({isConnected, isInternetReachable: false});

  expect(connectivity.isOnline()).toBe(expectedIsOnline);
});

test('notifies a listener until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createNetInfoConnectivity().subscribe(listener);

  emitNetworkState({isConnected: false});
  unsubscribe();
  emitNetworkState({isConnected: true});

  expect(listener).toHaveBeenCalledTimes(1);
});

test('disables the reachability request to a third-party host', () => {
  createNetInfoConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('refreshes the state when the app returns to the foreground', () => {
  createNetInfoConnectivity();
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('background');
  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
