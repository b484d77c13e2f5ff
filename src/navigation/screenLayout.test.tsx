import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {TestDevice} from '../../test/support/TestDevice';
import {Text} from '../components/Text';
import {AppProviders} from '../contexts/AppProviders';
import {NavigationContainer} from '@react-navigation/native';
import {renderScreenLayout} from './screenLayout';

const Stack = createNativeStackNavigator();

function HomeScreen() {
  return <Text>Home</Text>;
}

function FailingScreen(): never {
  throw new Error('Render failure');
}

test('offers a way back from a screen that fails to render', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(
    <AppProviders services={new TestDevice()}>
      <NavigationContainer initialState={{index: 1, routes: [{name: 'Home'}, {name: 'Failing'}]}}>
        <Stack.Navigator screenLayout={renderScreenLayout}>
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="Failing" component={FailingScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );

  fireEvent.press(await screen.findByRole('button', {name: 'Back'}));

  expect(await screen.findByText('Home')).toBeOnTheScreen();
});
