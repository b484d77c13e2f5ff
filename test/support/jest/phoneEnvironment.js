const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Exposes Node's `fetch`, because the presets replace it with one that has no network stack. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeNetworkGlobals = {fetch, Headers, Request, Response, AbortController};
  }
};
