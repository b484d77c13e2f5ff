import type {Page} from 'playwright-core';
import {setUpBrowser} from './support/setUpBrowser';

const openPreview = setUpBrowser();

/** react-native-video plays through a `<video>` element in the browser. */
function readPlayback(page: Page) {
  return page.locator('video').evaluate((media: HTMLVideoElement) => ({
    seconds: media.currentTime,
    duration: media.duration,
    isPaused: media.paused,
  }));
}

async function waitForPosition(page: Page, minSeconds: number) {
  await page.waitForFunction(
    seconds => document.querySelector('video')?.currentTime > seconds,
    minSeconds,
  );
}

async function playArticle() {
  const app = await openPreview();
  await app.signInAsNewUser({isPro: true});
  await app.navigate('Article', {articleId: 'rest_days'});
  await app.page.getByRole('button', {name: 'Play'}).click();
  await waitForPosition(app.page, 0.5);
  return app;
}

test('plays the audio file and continues from where the scrubber is dropped', async () => {
  const {page} = await playArticle();
  await page.getByRole('button', {name: 'Pause'}).click();
  const {x, y, width, height} = await page.getByRole('slider').boundingBox();

  await page.mouse.move(x + 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, {steps: 8});
  await page.mouse.up();

  const {seconds, duration} = await readPlayback(page);
  expect(seconds / duration).toBeCloseTo(0.5, 1);
  await page.getByRole('button', {name: 'Play'}).click();
  await waitForPosition(page, seconds + 0.5);
});

test('skips forward by 15 seconds', async () => {
  const {page} = await playArticle();
  await page.getByRole('button', {name: 'Pause'}).click();
  const before = await readPlayback(page);

  await page.getByRole('button', {name: 'Forward 15 seconds'}).click();

  expect((await readPlayback(page)).seconds - before.seconds).toBeCloseTo(15, -1);
});

test('keeps playing on another screen, where the mini player stops it', async () => {
  const app = await playArticle();

  await app.navigate('Tabs', {screen: 'Today'});

  const stopButton = app.page.getByRole('button', {name: 'Stop listening'});
  await stopButton.waitFor();
  expect((await readPlayback(app.page)).isPaused).toBe(false);
  await stopButton.click();
  expect(await app.page.locator('video').count()).toBe(0);
});
