import {screen} from '@testing-library/react-native';
import {renderOfflineApp} from '../../../test/support/renderApp';
import {createSquatSeed, SQUAT} from '../../../test/support/trainingSeeds';
import {convertToKg} from '../../domain/units';

test('shows an estimated 1RM of 262.5 lb after 225 lb × 5', async () => {
  const setLogs = [{kind: 'working', reps: 5, weightKg: convertToKg(225, 'imperial')}];
  const app = await renderOfflineApp({
    ...createSquatSeed([{...SQUAT, daysAgo: 1, setLogs}]),
    profile: {unit: 'imperial'},
  });

  await app.navigate('ExerciseHistory', {exerciseId: SQUAT.exerciseId});

  expect(await screen.findByText('262.5 lb')).toBeOnTheScreen();
});
