import {expect, test} from '@jest/globals';
import {FULL_BODY_SEED} from '../support/trainingSeeds';
import {REGULAR_PHONE} from './support/phoneSizes';
import {setUpBrowser} from './support/setUpBrowser';

/** Lower than the task menu, as the space above a keyboard can be. */
const REDUCED_HEIGHT = 300;

const openPreview = setUpBrowser();

test('a sheet moves up when the space for it becomes lower than its content', async () => {
  const app = await openPreview();
  await app.signInAsNewUser(FULL_BODY_SEED);
  await app.page.getByRole('button', {name: /^Back squat/}).click();
  await app.page.getByRole('button', {name: 'More'}).click();
  const closeButton = app.page.getByRole('dialog').getByRole('button', {name: 'Close'});
  // `hover` waits for the opening animation, but would scroll the page to a button that is off screen.
  await app.page.waitForFunction(
    button => button!.getBoundingClientRect().bottom < window.innerHeight,
    await closeButton.elementHandle(),
  );
  await closeButton.hover();

  await app.setPhoneSize({...REGULAR_PHONE, height: REDUCED_HEIGHT});

  // The sheet passes through other positions while it animates to the new one.
  await app.page.waitForFunction(
    ([button, minTop, maxTop]) => {
      const {top} = button!.getBoundingClientRect();
      return top > minTop && top < maxTop;
    },
    [await closeButton.elementHandle(), REGULAR_PHONE.insets.top, REDUCED_HEIGHT / 2] as const,
  );
  await closeButton.hover();
  expect((await closeButton.boundingBox())!.y).toBeGreaterThan(REGULAR_PHONE.insets.top);
});
