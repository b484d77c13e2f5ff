const path = require('node:path');
const {requireFirebaseSettings} = require('./scripts/requireFirebaseSettings');

const PRODUCTION_ENTRY = path.join(__dirname, 'index.js');

module.exports = {
  presets: [['babel-preset-expo', {jsxImportSource: 'nativewind'}], 'nativewind/babel'],
  overrides: [
    {test: fileName => fileName === PRODUCTION_ENTRY, plugins: [requireFirebaseSettings]},
  ],
};
