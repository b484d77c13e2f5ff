import {expect, test} from '@jest/globals';
import type {Page} from 'playwright-core';
import {TEST_DATE} from '../support/records';
import {ROUTE_VISIT_SEED, ROUTE_WALKS, WALK_TIMEOUT_MS} from '../support/routeVisits';
import {setUpBrowser} from './support/setUpBrowser';
import {listSmallTargets} from './support/touchTargets';

/** A screen's body follows its header. The page is not idle while React has a render queued. */
async function waitForRenders(page: Page) {
  await page.evaluate(() => new Promise(resolve => requestIdleCallback(resolve)));
}

const openPreview = setUpBrowser();

test.each(ROUTE_WALKS)(
  'every control of %s is at least 44 dp square at a width of 390',
  async (_, isPro, visits) => {
    const app = await openPreview({today: TEST_DATE});
    await app.signInAsNewUser({...ROUTE_VISIT_SEED, isPro});
    const smallTargets: string[] = [];

    for (const {routeName, name, params} of visits) {
      await app.navigate('Tabs');
      await app.navigate(name, params);
      await app.page.waitForFunction(
        expectedName => window.tickset.navigationRef.getCurrentRoute()?.name === expectedName,
        routeName,
      );
      await waitForRenders(app.page);
      await app.page.getByRole('progressbar', {name: 'Loading'}).first().waitFor({state: 'hidden'});
      await waitForRenders(app.page);
      const targets = await listSmallTargets(app.page);
      smallTargets.push(...targets.map(target => `${routeName}: ${target}`));
    }

    expect(smallTargets).toEqual([]);
  },
  WALK_TIMEOUT_MS,
);
