const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');
const {withNativeWind} = require('nativewind/metro');
const {FIREBASE_SETTING_NAMES} = require('./scripts/requireFirebaseSettings');

const OUTPUT_DIRECTORIES = ['out', '.dev-data', 'functions/lib', 'dev/functions/lib'];

function createDirectoryPattern(directory) {
  const escapedPath = path.join(__dirname, directory).replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return new RegExp(`^${escapedPath}[\\\\/]`);
}

const config = getDefaultConfig(__dirname);
config.resolver.blockList = [config.resolver.blockList]
  .flat()
  .concat(OUTPUT_DIRECTORIES.map(createDirectoryPattern));

// Evaluates a module on first use instead of at launch, as React Native's own Metro config does.
config.transformer.getTransformOptions = async () => ({
  transform: {experimentalImportSupport: true, inlineRequires: true},
});

// The settings are inlined into index.js, so a cached transform is valid only for the same values.
config.cacheVersion = FIREBASE_SETTING_NAMES.map(name => process.env[name]).join();

// `inlineRem` 16 makes Tailwind's spacing scale a multiple of 4 dp; NativeWind's default is 14.
module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
