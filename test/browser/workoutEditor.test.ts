import {createUpperBodySeed} from '../support/workoutSeeds';
import {setUpBrowser} from './support/setUpBrowser';

const openPreview = setUpBrowser();

test('reorders the tasks of a workout by dragging', async () => {
  const app = await openPreview();
  const {page} = app;
  await app.signInAsNewUser(createUpperBodySeed([], [{}, {exerciseId: 'pull_up'}]));
  await app.navigate('WorkoutEditor', {workoutId: 'workout'});
  const handles = page.getByRole('button', {name: /^Reorder/});
  const pushUpHandle = page.getByRole('button', {name: 'Reorder Push-up'});

  await pushUpHandle.hover();
  const {x, y, width, height} = (await pushUpHandle.boundingBox())!;
  await page.mouse.down();
  // The row is tinted once the long press has started the drag.
  await page.locator('.bg-accent-tint', {has: pushUpHandle}).waitFor();
  await page.mouse.move(x + width / 2, y + height * 2, {steps: 12});
  await page.mouse.up();

  await handles.last().and(pushUpHandle).waitFor();
  expect(await handles.first().getAttribute('aria-label')).toBe('Reorder Pull-up');
});
