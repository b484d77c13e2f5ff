import {collection, getDocs} from 'firebase/firestore/lite';
import {getOwnerFirestore} from '../../dev/seed/accounts';
import type {DailyTask} from '../../src/models/dailyTask';
import {pressLastButton, typeText} from './interactions';
import type {SignedInTestApp} from './renderApp';

export async function submitAccountDeletion(app: SignedInTestApp, password = app.account.password) {
  await app.navigate('Account');
  await pressLastButton('Delete account', app.screen);
  await typeText('Enter your password to confirm', password, app.screen);
  await pressLastButton('Delete my account', app.screen);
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
