import {screen, waitFor} from '@testing-library/react-native';
import {collection, getDocs} from 'firebase/firestore/lite';
import {getOwnerFirestore} from '../../../dev/seed/accounts';
import {pressButton} from '../../../test/support/interactions';
import {renderAppAs, renderSignedInApp} from '../../../test/support/renderApp';
import {submitSheet} from '../../../test/support/workoutActions';

async function enrollOffline(app, programId) {
  await app.navigate('ProgramDetail', {programId});
  await screen.findByRole('button', {name: 'Enroll', disabled: false});
  await app.setOnline(false);
  await pressButton('Enroll');
  await submitSheet('Start program');
}

async function readServerStates({account}) {
  const {docs} = await getDocs(collection(getOwnerFirestore(), `users/${account.uid}/enrollments`));
  return Object.fromEntries(
    docs.map(snapshot => [snapshot.get('programId'), snapshot.get('state')]),
  );
}

test('two devices that each enroll offline keep only the later enrollment', async () => {
  const first = await renderSignedInApp();
  await enrollOffline(first, 'strength_base');
  const second = await renderAppAs(first.account);
  await enrollOffline(second, 'first_5k');

  await second.setOnline(true);
  await waitFor(async () => expect(await readServerStates(second)).toEqual({first_5k: 'active'}));
  await first.setOnline(true);

  await waitFor(async () =>
    expect(await readServerStates(first)).toEqual({strength_base: 'abandoned', first_5k: 'active'}),
  );
});
