import {screen} from '@testing-library/react-native';
import {renderSignedInApp} from '../support/renderApp';
import {addPushUp, openTask, rateEffort, tickCheckbox} from '../support/trainingActions';

test('3 × 10 at effort 2 on two days raises the next target to 3 × 11', async () => {
  const app = await renderSignedInApp();
  for (let dayIndex = 0; dayIndex < 2; dayIndex++) {
    await addPushUp();
    await tickCheckbox('Complete Push-up');
    await rateEffort(2);
    await app.advanceDay();
  }

  await addPushUp();
  await openTask('Push-up');

  expect(screen.getByText('Target 3 × 11')).toBeOnTheScreen();
  expect(screen.getByText('Up 1 rep: your last two sessions felt easy')).toBeOnTheScreen();
});
