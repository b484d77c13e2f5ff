import {screen} from '@testing-library/react-native';
import {pressButton} from '../support/interactions';
import {createTask} from '../support/records';
import {renderSignedInApp} from '../support/renderApp';
import {addPushUp, openTask, rateEffort} from '../support/trainingActions';

test.each([
  [10, '3 × 9'],
  [1, '3 × 1'],
])('a session of 3 × %d at effort 5 makes the next target %s', async (reps, expectedTarget) => {
  const app = await renderSignedInApp({
    records: ({today}) => ({
      dailyTasks: [{...createTask({date: today}), target: {sets: 3, reps}, isTargetEdited: true}],
    }),
  });
  await openTask('Push-up');
  await rateEffort(5);
  await pressButton('Save');
  await screen.findByRole('checkbox', {name: 'Complete Push-up', checked: true});
  await app.advanceDay();

  await addPushUp();

  expect(screen.getByText(expectedTarget)).toBeOnTheScreen();
});
