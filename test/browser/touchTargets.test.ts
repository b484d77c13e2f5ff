import {expect, test} from '@jest/globals';
import {TEST_DATE} from '../support/records';
import {PRO_ROUTE_VISITS, ROUTE_VISIT_SEED, ROUTE_VISITS} from '../support/routeVisits';
import {setUpBrowser} from './support/setUpBrowser';
import {listSmallTargets} from './support/touchTargets';

/** A walk opens every screen, which is slow on a busy machine. */
const WALK_TIMEOUT_MS = 300_000;

const openPreview = setUpBrowser();

test.each([
  ['a free user', false, ROUTE_VISITS],
  ['a PRO user', true, PRO_ROUTE_VISITS],
])(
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
      await app.page.getByRole('progressbar', {name: 'Loading'}).first().waitFor({state: 'hidden'});
      const targets = await listSmallTargets(app.page);
      smallTargets.push(...targets.map(target => `${routeName}: ${target}`));
    }

    expect(smallTargets).toEqual([]);
  },
  WALK_TIMEOUT_MS,
);
