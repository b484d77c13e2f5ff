import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import type {Browser} from 'playwright-core';
import sharp from 'sharp';
import {REGULAR_PHONE, SMALL_PHONE} from './phoneSizes';
import {PreviewApp} from './PreviewApp';
import type {Scene} from './scene';

const DEVICE_SCALE_FACTOR = 2;
const CONTACT_SHEET_SCALE = 1.25;
const CONTACT_SHEET_GAP = 16;
/** Covers the longest transition: a sheet that moves to its new height. */
const RESIZE_DELAY_MS = 700;
const THEME_DELAY_MS = 300;
const LARGE_FONT_SCALE = 2;

interface Screenshot {
  filePath: string;
  width: number;
}

async function writeContactSheet(screenshots: Screenshot[], filePath: string): Promise<void> {
  const layers = [];
  let left = CONTACT_SHEET_GAP;
  for (const screenshot of screenshots) {
    const width = Math.round(screenshot.width * CONTACT_SHEET_SCALE);
    const input = await sharp(screenshot.filePath).resize(width).toBuffer();
    layers.push({input, left, top: CONTACT_SHEET_GAP});
    left += width + CONTACT_SHEET_GAP;
  }
  const height = Math.round(REGULAR_PHONE.height * CONTACT_SHEET_SCALE) + 2 * CONTACT_SHEET_GAP;
  await sharp({create: {width: left, height, channels: 3, background: '#777777'}})
    .composite(layers)
    .toFile(filePath);
}

async function captureVariants(
  app: PreviewApp,
  scene: Scene,
  outputDirectory: string,
): Promise<Screenshot[]> {
  const screenshots: Screenshot[] = [];
  // The pointer would otherwise leave a hover style on the last control that it pressed.
  await app.page.mouse.move(0, 0);
  for (const size of [REGULAR_PHONE, SMALL_PHONE]) {
    await app.setPhoneSize(size);
    await app.page.waitForTimeout(RESIZE_DELAY_MS);
    await scene.afterResize?.(app);
    for (const colorScheme of ['light', 'dark'] as const) {
      await app.page.emulateMedia({colorScheme});
      await app.page.waitForTimeout(THEME_DELAY_MS);
      const filePath = path.join(outputDirectory, `${size.width}-${colorScheme}.png`);
      await app.page.screenshot({path: filePath});
      screenshots.push({filePath, width: size.width});
    }
  }
  return screenshots;
}

async function captureLargeText(
  app: PreviewApp,
  scene: Scene,
  outputDirectory: string,
): Promise<Screenshot> {
  await app.setPhoneSize(SMALL_PHONE);
  await app.page.emulateMedia({colorScheme: 'light'});
  await app.enlargeText(LARGE_FONT_SCALE);
  await app.page.waitForTimeout(RESIZE_DELAY_MS);
  await scene.afterResize?.(app);
  const filePath = path.join(outputDirectory, `${SMALL_PHONE.width}-large-text.png`);
  await app.page.screenshot({path: filePath});
  return {filePath, width: SMALL_PHONE.width};
}

/**
 * Writes five screenshots into `outputDirectory` and their contact sheet to `outputDirectory`.png.
 * If the scene fails, the page as it stood is in failure.png.
 */
export async function captureScene(
  browser: Browser,
  scene: Scene,
  outputDirectory: string,
): Promise<void> {
  await mkdir(outputDirectory, {recursive: true});
  const app = await PreviewApp.open(browser, {
    today: scene.today,
    deviceScaleFactor: DEVICE_SCALE_FACTOR,
  });
  try {
    await scene.beforeSignIn?.(app);
    if (scene.user) {
      await app.signInAsNewUser(scene.user);
    }
    await scene.prepare(app);
    const screenshots = await captureVariants(app, scene, outputDirectory);
    screenshots.push(await captureLargeText(app, scene, outputDirectory));
    await writeContactSheet(screenshots, `${outputDirectory}.png`);
  } catch (error) {
    await app.page.screenshot({path: path.join(outputDirectory, 'failure.png')});
    throw error;
  } finally {
    [...app.pageErrors, ...app.consoleErrors].forEach(message => console.warn(`  ${message}`));
    await app.close();
  }
}
