import {fireEvent} from '@testing-library/react-native';
import {collection, getDocs} from 'firebase/firestore/lite';
import {getOwnerFirestore} from '../../dev/seed/accounts';
import type {DailyTask} from '../../src/models/dailyTask';
import type {SignedInTestApp} from './renderApp';

export async function pressButton({screen}: SignedInTestApp, name: string) {
  // A dialog's button follows the row that opened it, and may have the same name.
  fireEvent.press((await screen.findAllByRole('button', {name})).at(-1)!);
}

export async function typeText({screen}: SignedInTestApp, label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitAccountDeletion(app: SignedInTestApp, password = app.account.password) {
  await app.navigate('Account');
  await pressButton(app, 'Delete account');
  await typeText(app, 'Enter your password to confirm', password);
  await pressButton(app, 'Delete my account');
}

export async function waitForWelcome({screen}: SignedInTestApp) {
  await screen.findByRole('button', {name: 'I already have an account'});
}

/** Returns the storage keys whose name or value contains the user's uid. */
export function listUserKeys({device, account}: SignedInTestApp) {
  return [...device.storage.entries]
    .filter(entry => entry.join().includes(account.uid))
    .map(([key]) => key);
}

export async function readServerTasks(uid: string) {
  const result = await getDocs(collection(getOwnerFirestore(), `users/${uid}/dailyTasks`));
  return result.docs.map(snapshot => snapshot.data() as DailyTask);
}
