const FIREBASE_SETTING_NAMES = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
];

/** A Babel plugin for the production entry. It fails the build if a setting is missing or empty. */
function requireFirebaseSettings() {
  return {
    name: 'require-firebase-settings',
    visitor: {
      Program() {
        const missingNames = FIREBASE_SETTING_NAMES.filter(name => !process.env[name]);
        if (missingNames.length > 0) {
          throw new Error(`Set ${missingNames.join(', ')} in the build environment or in .env`);
        }
      },
    },
  };
}

module.exports = {FIREBASE_SETTING_NAMES, requireFirebaseSettings};
