import {createNavigationContainerRef} from '@react-navigation/native';
import {act, render, waitFor, type RenderResult} from '@testing-library/react-native';
import {isFirstDownloadDone} from '../../dev/seed/firstDownload';
import {App} from '../../src/App';
import type {RootStackParamList} from '../../src/navigation/types';
// The app loads these on demand. With a cold Jest cache that takes longer than a query's timeout.
import '../../src/navigation/SignedInApp';
import '../../src/screens/onboarding/ProfileSetupNavigator';
import '../../src/screens/onboarding/SignedOutNavigator';
import '../../src/screens/today/TodayScreen';
import {addCleanup} from './cleanup';
import type {TestDevice} from './TestDevice';

/** The whole app, mounted on a test device. */
export class TestApp {
  readonly navigationRef = createNavigationContainerRef<RootStackParamList>();
  /** The queries of this instance. The global `screen` is the instance that was mounted last. */
  screen: RenderResult;

  constructor(readonly device: TestDevice) {
    // Sync, storage and timers update the app at any time, so no `act` scope can contain them.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    this.screen = this.mount();
    addCleanup(() => this.unmount());
  }

  /** Resolves when a signed-in user with a profile sees the tabs. */
  async waitForTabs() {
    await waitFor(() => {
      expect(this.navigationRef.isReady()).toBe(true);
      expect(this.navigationRef.getRootState()?.routeNames).toContain('Tabs');
    });
  }

  /** Resolves when all of the user's records on the server are on the device. */
  async waitForFirstDownload(uid: string) {
    await waitFor(async () =>
      expect(await isFirstDownloadDone(this.device.storage, uid)).toBe(true),
    );
  }

  async navigate<Name extends keyof RootStackParamList>(
    name: Name,
    params?: RootStackParamList[Name],
  ) {
    await act(async () =>
      this.navigationRef.dispatch({type: 'NAVIGATE', payload: {name, params, pop: true}}),
    );
  }

  getRouteName() {
    return this.navigationRef.getCurrentRoute()?.name;
  }

  async advanceDay(dayCount = 1) {
    await act(async () => this.device.clock.advanceDay(dayCount));
  }

  async setOnline(isOnline: boolean) {
    await act(async () => this.device.connectivity.setOnline(isOnline));
  }

  /** Ends the app and starts it again. Only the device's storage and stand-ins carry over. */
  async restart() {
    await this.unmount();
    await this.device.restartFirebase();
    this.screen = this.mount();
  }

  private mount() {
    return render(<App services={this.device} navigationRef={this.navigationRef} />);
  }

  private async unmount() {
    await this.screen.unmountAsync();
  }
}
