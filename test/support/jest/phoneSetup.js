const {configure} = require('@testing-library/react-native');

for (const [name, value] of Object.entries(global.nodeNetworkGlobals)) {
  Object.defineProperty(global, name, {value, configurable: true, writable: true});
}

// A first render loads a screen's modules, and a first callable starts a worker process.
configure({asyncUtilTimeout: 30_000});

// React Native's mock reports a font scale of 2, which selects the layouts for large text.
const {Dimensions} = require('react-native');
Dimensions.set({window: {...Dimensions.get('window'), fontScale: 1}});
