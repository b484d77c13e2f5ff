import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {createClockStandIn} from '../../../dev/standIns/clock';
import {createHealthStoreStandIn} from '../../../dev/standIns/healthStore';
import {createMemoryStorage} from '../../../dev/standIns/storage';
import {ServicesContext} from '../../contexts/ServicesContext';
import {StoreContext} from '../../contexts/StoreContext';
import {createHealthRepository} from '../../db/health/healthRepository';
import {createI18n} from '../../i18n/createI18n';
import {getPalette} from '../../themes/palettes';
import {ThemeContext} from '../../themes/useTheme';
import {HealthPrompt} from './HealthPrompt';

const Stack = createNativeStackNavigator();

function renderPrompt(storeOverrides = {}) {
  const healthStore = {...createHealthStoreStandIn(), ...storeOverrides};
  const services = {
    healthStore,
    storage: createMemoryStorage(),
    clock: createClockStandIn('2027-01-07'),
  };
  // An infinite `gcTime` starts no timer that would outlive the test.
  const queryClient = new QueryClient({
    defaultOptions: {queries: {gcTime: Infinity}, mutations: {gcTime: Infinity}},
  });
  const onDone = jest.fn();
  render(
    <I18nextProvider i18n={createI18n()}>
      <ThemeContext value={getPalette('ocean', 'light')}>
        <ServicesContext value={services}>
          <StoreContext value={{uid: 'user'}}>
            <QueryClientProvider client={queryClient}>
              <NavigationContainer>
                <Stack.Navigator>
                  <Stack.Screen name="Prompt">
                    {() => <HealthPrompt onDone={onDone} />}
                  </Stack.Screen>
                </Stack.Navigator>
              </NavigationContainer>
            </QueryClientProvider>
          </StoreContext>
        </ServicesContext>
      </ThemeContext>
    </I18nextProvider>,
  );
  return {onDone, repository: createHealthRepository('user', services.storage)};
}

test('imports the readings before it continues', async () => {
  const {onDone, repository} = renderPrompt();

  fireEvent.press(await screen.findByRole('button', {name: 'Connect'}));

  await waitFor(() => expect(onDone).toHaveBeenCalled());
  expect(await repository.hasSamples('healthStore')).toBe(true);
});

test('continues without a connection after Not now', async () => {
  const {onDone, repository} = renderPrompt();

  fireEvent.press(await screen.findByRole('button', {name: 'Not now'}));

  expect(onDone).toHaveBeenCalled();
  expect(await repository.readConnection()).toBeNull();
});

test('stays open with an error when the permission request fails', async () => {
  const {onDone} = renderPrompt({requestAccess: () => Promise.reject(new Error('Request failed'))});

  fireEvent.press(await screen.findByRole('button', {name: 'Connect'}));

  expect(await screen.findByText(/^Couldn't reach Health Connect/)).toBeOnTheScreen();
  expect(onDone).not.toHaveBeenCalled();
});

test('skips itself on a phone without a health store', async () => {
  const {onDone} = renderPrompt({
    getAccess: async () => ({availability: 'unavailable', readableKinds: []}),
  });

  await waitFor(() => expect(onDone).toHaveBeenCalledTimes(1));
});
