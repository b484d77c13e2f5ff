import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {doc, getDoc} from 'firebase/firestore/lite';
import {createAccount, getOwnerFirestore} from '../../../dev/seed/accounts';
import {seedUser} from '../../../dev/seed/seedUser';
import {createUniqueEmail} from '../../../dev/testLogins';
import {pressButton} from '../../../test/support/interactions';
import {signUpThroughScreens, submitSignIn, submitSignUp} from '../../../test/support/onboarding';
import {renderApp, renderSignedInApp} from '../../../test/support/renderApp';

test('offers Get started after a swipe to the last page', async () => {
  renderApp();

  fireEvent(await screen.findByTestId('pager'), 'pageChange', 2);

  expect(await screen.findByRole('button', {name: 'Get started'})).toBeOnTheScreen();
});

describe('sign-up', () => {
  test('stores the answers of profile setup on the server', async () => {
    const {account} = await signUpThroughScreens();

    await waitFor(async () => {
      const profile = await getDoc(doc(getOwnerFirestore(), 'users', account.uid));
      expect(profile.data()).toMatchObject({
        displayName: 'Alex',
        birthYear: 1994,
        unit: 'metric',
        availableDays: [1, 3, 5],
      });
    });
  });

  test('refuses a malformed email and a short password', async () => {
    renderApp();

    await submitSignUp('alex@', 'short');

    expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  test('says that the email has an account', async () => {
    const {email} = await createAccount();
    renderApp();

    await submitSignUp(email);

    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
  });

  test('keeps the email when there is no network', async () => {
    const email = createUniqueEmail();
    await renderApp().setOnline(false);

    await submitSignUp(email);

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
  });
});

describe('sign-in', () => {
  test('opens Today for a user who has a profile', async () => {
    const {email} = await seedUser({});
    renderApp();

    await submitSignIn(email);

    expect(await screen.findByRole('tab', {name: 'Today', selected: true})).toBeOnTheScreen();
  });

  test('keeps the form after a wrong password', async () => {
    const {email} = await createAccount();
    renderApp();

    await submitSignIn(email, 'wrong-password');

    expect(await screen.findByText(/don't match/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('wrong-password');
  });

  test('sends a reset link to the email that was typed', async () => {
    const {email} = await createAccount();
    renderApp();
    await pressButton('I already have an account');
    fireEvent.changeText(await screen.findByLabelText('Email'), email);

    await pressButton('Forgot your password?');
    await pressButton('Send reset link');

    expect(
      await screen.findByText(`If ${email} has an account, a reset link is on its way.`),
    ).toBeOnTheScreen();
  });
});

describe('profile setup', () => {
  async function submitBirthYear(birthYear: string) {
    await renderSignedInApp({profile: null});
    fireEvent.changeText(await screen.findByLabelText('Birth year'), birthYear);
    await pressButton('Continue');
  }

  test('keeps a birth year that is out of range beside its error', async () => {
    await submitBirthYear('1890');

    expect(await screen.findByText(/ages 13 to 100/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Birth year')).toHaveDisplayValue('1890');
  });

  test('requires a goal', async () => {
    await submitBirthYear('1994');
    await screen.findByText('Your goals');

    await pressButton('Continue');

    expect(await screen.findByText('Pick at least one goal.')).toBeOnTheScreen();
  });
});
