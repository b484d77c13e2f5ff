import {screen} from '@testing-library/react-native';
import {writeHealthEntries} from '../../../test/support/healthData';
import {pressButton} from '../../../test/support/interactions';
import {renderOfflineApp} from '../../../test/support/renderApp';
import {createHealthRepository} from '../../db/health/healthRepository';

test('removes the imported samples on disconnect and keeps the manual ones', async () => {
  const app = await renderOfflineApp();
  const manualWeight = {kind: 'weight', date: '2026-01-01', value: 70};
  await writeHealthEntries(app.account.uid, app.device.storage, [manualWeight]);
  await app.navigate('HealthConnection');
  await pressButton('Connect');
  await screen.findByText('180 cm');

  await pressButton('Disconnect');
  await pressButton('Disconnect now');

  await screen.findByText('Not connected');
  expect(
    await createHealthRepository(app.account.uid, app.device.storage).readSamples(),
  ).toMatchObject([manualWeight]);
});
