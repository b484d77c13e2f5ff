import {afterAll, afterEach, beforeAll, expect} from '@jest/globals';
import type {Browser} from 'playwright-core';
import {launchBrowser} from './browser';
import {PreviewApp, type PreviewOptions} from './PreviewApp';

/**
 * Registers the Jest hooks of a journey file, and returns the function that opens the preview. An
 * uncaught exception in a page fails its test.
 */
export function setUpBrowser(): (options?: PreviewOptions) => Promise<PreviewApp> {
  const openApps: PreviewApp[] = [];
  let browser: Browser;

  beforeAll(async () => {
    browser = await launchBrowser();
  });
  afterEach(async () => {
    const apps = openApps.splice(0);
    await Promise.all(apps.map(app => app.close()));
    expect(apps.flatMap(app => app.pageErrors)).toEqual([]);
  });
  afterAll(() => browser.close());

  return async options => {
    const app = await PreviewApp.open(browser, options);
    openApps.push(app);
    return app;
  };
}
