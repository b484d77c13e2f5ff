import {fireEvent, screen} from '@testing-library/react-native';
import {doc, getDoc} from 'firebase/firestore/lite';
import {getOwnerFirestore} from '../../dev/seed/accounts';
import {renderSignedInApp} from '../support/renderApp';

test('unlocks the coach and stores a monthly entitlement after a monthly purchase', async () => {
  const {account} = await renderSignedInApp();
  fireEvent.press(screen.getByRole('tab', {name: 'Coach'}));

  fireEvent.press(await screen.findByRole('radio', {name: 'Monthly'}));
  fireEvent.press(await screen.findByRole('button', {name: 'Purchase · $9.99 a month'}));

  expect(await screen.findByRole('tab', {name: 'Chat'})).toBeOnTheScreen();
  const entitlement = await getDoc(doc(getOwnerFirestore(), 'entitlements', account.uid));
  expect(entitlement.data()).toMatchObject({pro: true, plan: 'monthly'});
});
