import {act, render, screen, waitFor} from '@testing-library/react-native';
import {Pressable} from 'react-native';
import {listControls} from '../../test/support/controls';
import {TEST_DATE} from '../../test/support/records';
import {renderApp, renderOfflineApp, renderSignedInApp} from '../../test/support/renderApp';
import {
  ROUTE_VISIT_SEED,
  ROUTE_VISITS,
  ROUTE_WALKS,
  WALK_TIMEOUT_MS,
} from '../../test/support/routeVisits';
import type {TestApp} from '../../test/support/TestApp';
import {TestDevice} from '../../test/support/TestDevice';

async function expectLabelledControls(app: TestApp, routeName: string) {
  await waitFor(() => {
    expect(app.getRouteName()).toBe(routeName);
    expect(screen.queryAllByLabelText('Loading')).toHaveLength(0);
    expect(listControls()).not.toEqual([]);
  });
  const hasCrashed = screen.queryByText(/ran into a problem/) !== null;
  const unlabelled = listControls().filter(({role, label}) => !role || !label);
  expect({routeName, hasCrashed, unlabelled}).toEqual({
    routeName,
    hasCrashed: false,
    unlabelled: [],
  });
}

/** Visits the routes that the mounted navigator registers, so a new one needs no change here. */
async function walkRegisteredRoutes(app: TestApp) {
  await waitFor(() => expect(app.navigationRef.isReady()).toBe(true));
  const params = {email: '', document: 'terms'};
  for (const name of app.navigationRef.getRootState()!.routeNames) {
    await act(async () => app.navigationRef.dispatch({type: 'NAVIGATE', payload: {name, params}}));
    await expectLabelledControls(app, name);
  }
}

test('listControls reports a control that has no role and no label', () => {
  render(<Pressable onPress={() => {}} />);

  expect(listControls()).toEqual([{role: undefined, label: ''}]);
});

test('ROUTE_VISITS covers every route and tab', async () => {
  const app = await renderOfflineApp();
  await app.navigate('Tabs', {screen: 'Profile'});
  const {routeNames, routes} = app.navigationRef.getRootState()!;

  const visitedNames = ROUTE_VISITS.flatMap(({name, routeName}) => [name, routeName]);

  expect(new Set(visitedNames)).toEqual(new Set([...routeNames, ...routes[0]!.state!.routeNames!]));
});

describe('every control has a role and a label', () => {
  test.each(ROUTE_WALKS)(
    'on every screen of %s',
    async (_, isPro, visits) => {
      const device = new TestDevice({today: TEST_DATE});
      const app = await renderSignedInApp({...ROUTE_VISIT_SEED, isPro}, device);

      for (const {routeName, name, params} of visits) {
        await app.navigate('Tabs');
        await app.navigate(name, params);
        await expectLabelledControls(app, routeName);
      }
    },
    WALK_TIMEOUT_MS,
  );

  test('while signed out', async () => {
    await walkRegisteredRoutes(renderApp());
  });

  test('during profile setup', async () => {
    const app = await renderSignedInApp({profile: null});
    await screen.findByLabelText('Birth year');

    await walkRegisteredRoutes(app);
  });
});
