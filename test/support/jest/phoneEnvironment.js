const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  timeoutIds = [];

  async setup() {
    await super.setup();
    // The presets replace `fetch` with one that has no network stack; phoneSetup.js restores it.
    this.global.nodeNetworkGlobals = {fetch, Headers, Request, Response, AbortController};
    this.global.setTimeout = (...timeoutArguments) => {
      const timeoutId = setTimeout(...timeoutArguments);
      this.timeoutIds.push(timeoutId);
      return timeoutId;
    };
  }

  /** Firebase and TanStack Query leave timeouts of up to 5 minutes, which keep a worker alive. */
  async teardown() {
    this.timeoutIds.forEach(timeoutId => clearTimeout(timeoutId));
    await super.teardown();
  }
};
