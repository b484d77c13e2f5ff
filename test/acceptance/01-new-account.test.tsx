import {screen} from '@testing-library/react-native';
import {signUpThroughScreens} from '../support/onboarding';

test('a new account opens on the empty Today with its two buttons', async () => {
  await signUpThroughScreens();

  expect(await screen.findByText('No tasks today')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Add Task'})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Browse Library'})).toBeOnTheScreen();
});
