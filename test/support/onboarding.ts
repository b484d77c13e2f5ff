import {fireEvent, screen} from '@testing-library/react-native';
import {createUniqueEmail, TEST_PASSWORD} from '../../dev/testLogins';
import {pressButton} from './progressActions';
import {renderApp} from './renderApp';
import {TestDevice} from './TestDevice';

/** Fills in and submits the sign-up form, starting from the welcome pages. */
export async function submitSignUp(email: string, password = TEST_PASSWORD) {
  await pressButton('Skip');
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton('Create account');
}

/** Fills in and submits the sign-in form, starting from the welcome pages. */
export async function submitSignIn(email: string, password = TEST_PASSWORD) {
  await pressButton('I already have an account');
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');
}

/** Sets up a metric profile named Alex with a strength goal, and declines health access. */
export async function completeProfileSetup() {
  fireEvent.changeText(await screen.findByLabelText('Name (optional)'), 'Alex');
  fireEvent.changeText(screen.getByLabelText('Birth year'), '1994');
  fireEvent.press(screen.getByRole('tab', {name: 'kg and km'}));
  await pressButton('Continue');
  fireEvent.press(await screen.findByRole('checkbox', {name: 'Get stronger'}));
  await pressButton('Continue');
  await screen.findByText('Days you can train');
  await pressButton('Continue');
  await pressButton('Not now');
}

/** Mounts the app, creates an account through its screens, and waits for the tabs. */
export async function signUpThroughScreens(device = new TestDevice()) {
  const app = renderApp(device);
  const email = createUniqueEmail();
  await submitSignUp(email);
  await completeProfileSetup();
  await app.waitForTabs();
  return Object.assign(app, {
    account: {uid: device.firebase.auth.currentUser!.uid, email, password: TEST_PASSWORD},
  });
}
