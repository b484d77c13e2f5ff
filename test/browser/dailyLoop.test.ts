import {TEST_DATE} from '../support/records';
import {FULL_BODY_SEED} from '../support/trainingSeeds';
import {setUpBrowser} from './support/setUpBrowser';

const openPreview = setUpBrowser();

test('a vertical drag that starts on a row completes and opens nothing', async () => {
  const app = await openPreview();
  await app.signInAsNewUser(FULL_BODY_SEED);
  const {page} = app;
  await page.getByRole('button', {name: /^Warm-up jog/}).hover();
  const {x, y} = (await page.getByRole('button', {name: /^Push-up/}).boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(x + 170, y + 20, {steps: 8});
  await page.mouse.move(x + 300, y + 20, {steps: 8});
  await page.mouse.up();
  await page.getByRole('checkbox', {name: 'Complete Plank'}).click();

  await page.getByRole('checkbox', {name: 'Complete Plank', checked: true}).waitFor();
  expect(await page.getByRole('checkbox', {checked: true}).count()).toBe(1);
});

test('a swipe skips a task without opening it', async () => {
  const app = await openPreview();
  await app.signInAsNewUser(FULL_BODY_SEED);
  const {page} = app;

  await app.swipe(page.getByRole('button', {name: /^Push-up/}), 'left');

  await page.getByText('Push-up skipped').waitFor();
  expect(await page.getByRole('button', {name: 'Put Push-up back'}).isVisible()).toBe(true);
});

test('a swipe on the week shows the previous week', async () => {
  const app = await openPreview({today: TEST_DATE});
  await app.signInAsNewUser(FULL_BODY_SEED);
  const {page} = app;

  await app.swipe(page.getByRole('tab', {name: /^Tuesday/}), 'right');

  await page.getByRole('button', {name: 'Back to today'}).waitFor();
  expect(await page.getByText('31 Dec 2026').isVisible()).toBe(true);
});

test('two easy days by swipe raise Push-up to 3 × 11 while offline', async () => {
  const app = await openPreview();
  await app.signInAsNewUser();
  const {page} = app;
  async function addPushUp() {
    await page.getByRole('button', {name: 'Add Task', exact: true}).click();
    await page.getByRole('button', {name: /^Push-up 3 ×/}).click();
    await page.getByRole('checkbox', {name: 'Complete Push-up'}).waitFor();
    await page.getByRole('dialog').waitFor({state: 'detached'});
  }

  for (let dayIndex = 0; dayIndex < 2; dayIndex++) {
    await addPushUp();
    await app.setOnline(false);
    await app.swipe(page.getByRole('button', {name: /^Push-up/}), 'right');
    await page.getByRole('radio', {name: /^Effort 2/}).click();
    await page.getByRole('radio', {name: /^Effort 2/, checked: true}).waitFor();
    await app.advanceDay();
  }
  await addPushUp();

  expect(await page.getByRole('button', {name: /^Push-up/}).innerText()).toMatch(
    /3 × 11\s+\+1 rep/,
  );
});

test('Add Task renders only the first rows of the catalog', async () => {
  const app = await openPreview();
  await app.signInAsNewUser();
  const {page} = app;

  await page.getByRole('button', {name: 'Add Task', exact: true}).click();
  await page.getByRole('button', {name: /^Push-up 3 ×/}).waitFor();

  expect(await page.getByRole('dialog').getByRole('button').count()).toBeLessThan(120);
});
