import {fireEvent, waitFor} from '@testing-library/react-native';
import {collection, getDocs} from 'firebase/firestore/lite';
import {getOwnerFirestore} from '../../../../dev/seed/accounts';
import {createTask} from '../../../../test/support/records';
import {renderAppAs, renderSignedInApp} from '../../../../test/support/renderApp';

async function earnFirstBadgeOffline(app, exerciseName) {
  await app.setOnline(false);
  fireEvent.press(await app.screen.findByLabelText(`Complete ${exerciseName}`));
  fireEvent.press(app.screen.getByRole('tab', {name: 'Progress'}));
  await app.screen.findByText('1 of 5 earned');
}

test('awards a badge once when two offline devices both earn it', async () => {
  const firstApp = await renderSignedInApp({
    records: ({today}) => ({
      dailyTasks: [
        createTask({date: today}),
        createTask({date: today, exerciseId: 'crunch', exerciseName: 'Crunch'}),
      ],
    }),
  });
  const readDocuments = async name =>
    (await getDocs(collection(getOwnerFirestore(), 'users', firstApp.account.uid, name))).docs;
  await earnFirstBadgeOffline(firstApp, 'Push-up');
  const secondApp = await renderAppAs(firstApp.account);
  await earnFirstBadgeOffline(secondApp, 'Crunch');

  await firstApp.setOnline(true);
  await secondApp.setOnline(true);

  await waitFor(async () => {
    expect((await readDocuments('dailyTasks')).map(task => task.get('status'))).toEqual([
      'done',
      'done',
    ]);
    expect((await readDocuments('userBadges')).map(({id}) => id)).toEqual(['first_task']);
  });
});
