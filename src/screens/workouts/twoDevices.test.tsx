import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {readServerTasks} from '../../../test/support/accountActions';
import {pressButton, pressCheckbox} from '../../../test/support/interactions';
import {renderAppAs, renderSignedInApp} from '../../../test/support/renderApp';
import {tickCheckbox} from '../../../test/support/trainingActions';
import {addExercise, createThursdayDevice, saveWorkout} from '../../../test/support/workoutActions';

test('a workout built and started offline reaches a second device with no duplicate task', async () => {
  const second = await renderSignedInApp({}, createThursdayDevice());
  // Events reach only the instance that was mounted last.
  const first = await renderAppAs(second.account, createThursdayDevice());
  await first.navigate('RoutineDetail', {routineId: 'rest_day_mobility'});
  // This button appears once the exercises have been downloaded.
  await screen.findByRole('button', {name: 'Do today'});
  await pressButton('Back');
  await first.setOnline(false);

  await first.navigate('WorkoutEditor');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Morning');
  await pressCheckbox('Thursday');
  await addExercise('Push-up');
  await addExercise('Plank');
  await saveWorkout(first);
  await tickCheckbox('Complete Push-up');
  await first.setOnline(true);
  await waitFor(async () => expect(await readServerTasks(first.account.uid)).toHaveLength(1));
  await second.setOnline(true);

  await second.screen.findByRole('checkbox', {name: 'Complete Push-up', checked: true});
  expect(second.screen.getAllByText('Morning')).toHaveLength(1);
  expect(second.screen.getAllByRole('checkbox', {name: /^Complete/})).toHaveLength(2);
});
