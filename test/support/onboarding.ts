import {screen} from '@testing-library/react-native';
import {createUniqueEmail, TEST_PASSWORD} from '../../dev/testLogins';
import {pressButton, pressCheckbox, pressTab, typeText} from './interactions';
import {renderApp} from './renderApp';
import {TestDevice} from './TestDevice';

/** Fills in and submits the sign-up form, starting from the welcome pages. */
export async function submitSignUp(email: string, password = TEST_PASSWORD) {
  await pressButton('Skip');
  await typeText('Email', email);
  await typeText('Password', password);
  await pressButton('Create account');
}

/** Fills in and submits the sign-in form, starting from the welcome pages. */
export async function submitSignIn(email: string, password = TEST_PASSWORD) {
  await pressButton('I already have an account');
  await typeText('Email', email);
  await typeText('Password', password);
  await pressButton('Sign in');
}

/** Sets up a metric profile named Alex with a strength goal, and declines health access. */
async function completeProfileSetup() {
  await typeText('Name (optional)', 'Alex');
  await typeText('Birth year', '1994');
  await pressTab('kg and km');
  await pressButton('Continue');
  await pressCheckbox('Get stronger');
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
