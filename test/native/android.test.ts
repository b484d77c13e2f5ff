import {readdirSync} from 'node:fs';
import path from 'node:path';
import {resolveFromRoot} from '../../scripts/lib/paths';
import legal from '../../src/i18n/locales/en/legal.json';
import {getPalette} from '../../src/themes/palettes';
import {findElements, getAttributes, readComponentName, readText, readXml} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const RESOURCES_DIRECTORY = `${MAIN_DIRECTORY}/res`;

const getName = element => element.getAttribute('android:name');
const readKotlin = className => readText(`${MAIN_DIRECTORY}/java/app/tickset/${className}.kt`);

const manifest = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const application = getAttributes(findElements(manifest, 'application')[0]);
const appBuildScript = readText('android/app/build.gradle');

function readGradleProperty(name) {
  const lines = readText('android/gradle.properties').split('\n');
  return lines.find(line => line.startsWith(`${name}=`))?.slice(name.length + 1);
}

function listPermissions(mergeRule) {
  return findElements(manifest, 'uses-permission')
    .filter(element => element.getAttribute('tools:node') === mergeRule)
    .map(element => getName(element).replace('android.permission.', ''));
}

/** Returns the attributes and categories of the component whose intent filter has `actionName`. */
function findComponent(actionName) {
  const intentFilter = findElements(manifest, 'action').find(
    action => getName(action) === actionName,
  ).parentNode;
  const categories = findElements(intentFilter, 'category').map(getName);
  return {...getAttributes(intentFilter.parentNode), categories};
}

function listResourcePaths() {
  return readdirSync(resolveFromRoot(RESOURCES_DIRECTORY), {recursive: true})
    .filter(fileName => fileName.endsWith('.xml'))
    .map(fileName => `${RESOURCES_DIRECTORY}/${fileName}`);
}

/** Returns references such as `@color/launch_background`. */
function listDefinedResources() {
  return listResourcePaths().flatMap(resourcePath => {
    const root = readXml(resourcePath);
    const [type] = path.basename(path.dirname(resourcePath)).split('-');
    return type === 'values'
      ? findElements(root, '*').map(value => `@${value.tagName}/${value.getAttribute('name')}`)
      : [`@${type}/${path.basename(resourcePath, '.xml')}`];
  });
}

describe('build', () => {
  test('has the application id app.tickset', () => {
    expect(appBuildScript).toContain('applicationId "app.tickset"');
  });

  test.each(['index.js', 'dev/index.phone.tsx'])('mounts the component of %s', entryPath => {
    expect(readKotlin('MainActivity')).toContain(
      `getMainComponentName(): String = "${readComponentName(entryPath)}"`,
    );
  });

  test('embeds the production entry and requests the development entry from Metro', () => {
    expect(appBuildScript).toContain('entryFile = new File(projectRoot, "index.js")');
    expect(readKotlin('MainApplication')).toContain('jsMainModulePath = "dev/index.phone"');
  });

  test('takes every signing value from the environment', () => {
    const values = [...appBuildScript.matchAll(/(?:storePassword|keyAlias|keyPassword) (.*)/g)];

    expect(values.map(match => match[1])).toEqual(
      Array(3).fill(expect.stringMatching(/^System\.getenv\("TICKSET_\w+"\)$/)),
    );
    expect(appBuildScript).not.toContain('signingConfigs.debug');
  });

  test("leaves clear text to the placeholder that React Native's plugin sets per build type", () => {
    expect(application['android:usesCleartextTraffic']).toBe('${usesCleartextTraffic}');
  });

  test("finds Notifee's core library in its npm package", () => {
    const [, repositoryPath] = readText('android/build.gradle').match(/uri\("\$rootDir\/(.*)"\)/);

    expect(readdirSync(resolveFromRoot('android', repositoryPath, 'app/notifee'))).toContain(
      'core',
    );
  });

  test('raises the size limit of AsyncStorage from its default of 6 MB', () => {
    expect(Number(readGradleProperty('AsyncStorage_db_size_in_MB'))).toBeGreaterThanOrEqual(200);
  });
});

describe('permissions', () => {
  test('requests those that a feature needs', () => {
    expect(listPermissions('')).toEqual([
      'INTERNET',
      'ACCESS_NETWORK_STATE',
      'VIBRATE',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'health.READ_WEIGHT',
      'health.READ_HEIGHT',
      'health.READ_HEALTH_DATA_HISTORY',
    ]);
  });

  test.each(['expo-file-system', 'expo-haptics', 'expo-image', '@react-native-community/netinfo'])(
    'requests or removes each permission that %s declares',
    packageName => {
      const libraryManifest = readXml(
        `node_modules/${packageName}/android/src/main/AndroidManifest.xml`,
      );

      expect(findElements(manifest, 'uses-permission').map(getName)).toEqual(
        expect.arrayContaining(findElements(libraryManifest, 'uses-permission').map(getName)),
      );
    },
  );
});

describe('Health Connect', () => {
  test('has API level 26 as the minimum', () => {
    expect(readGradleProperty('android.minSdkVersion')).toBe('26');
  });

  test('opens the privacy policy as the rationale up to Android 13', () => {
    expect(findComponent('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE')).toMatchObject({
      'android:name': '.PrivacyPolicyActivity',
      'android:exported': 'true',
    });
  });

  test('opens the privacy policy as the rationale from Android 14', () => {
    expect(findComponent('android.intent.action.VIEW_PERMISSION_USAGE')).toMatchObject({
      'android:targetActivity': '.PrivacyPolicyActivity',
      'android:exported': 'true',
      'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
      categories: ['android.intent.category.HEALTH_PERMISSIONS'],
    });
  });

  test('has every field in legal.json that PrivacyPolicyActivity reads', () => {
    const text = expect.any(String);

    expect(appBuildScript).toContain('"src/i18n/locales/en/legal.json"');
    expect(legal.privacy).toEqual({
      title: text,
      summary: text,
      sections: legal.privacy.sections.map(() => ({
        heading: text,
        paragraphs: expect.arrayContaining([text]),
      })),
    });
  });
});

describe('backups', () => {
  test('are off', () => {
    expect(application).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('exclude every domain from %s', tagName => {
    const rules = readXml(`${RESOURCES_DIRECTORY}/xml/data_extraction_rules.xml`);
    const exclusions = findElements(findElements(rules, tagName)[0], 'exclude');

    expect(exclusions.map(getAttributes)).toEqual(
      ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({domain, path: '.'})),
    );
  });
});

test('declares the playback service of react-native-video for background audio', () => {
  expect(findComponent('androidx.media3.session.MediaSessionService')).toMatchObject({
    'android:name': 'com.brentvatne.exoplayer.VideoPlaybackService',
    'android:exported': 'false',
    'android:foregroundServiceType': 'mediaPlayback',
  });
});

describe('resources', () => {
  test('define every reference of the manifest and of each other', () => {
    const references = [`${MAIN_DIRECTORY}/AndroidManifest.xml`, ...listResourcePaths()]
      .flatMap(filePath => readText(filePath).match(/@[a-z]+\/[\w.]+/g) ?? [])
      .filter(reference => !/\/abc_|AppCompat/.test(reference));

    expect(listDefinedResources()).toEqual(expect.arrayContaining(references));
  });

  test('define the notification icon that the reminders adapter names', () => {
    const [, iconName] = readText('src/lib/reminders/notifeeReminders.ts').match(
      /smallIcon: '(\w+)'/,
    );

    expect(listDefinedResources()).toContain(`@drawable/${iconName}`);
  });

  test('give the adaptive icon a monochrome layer', () => {
    const icon = readXml(`${RESOURCES_DIRECTORY}/mipmap-anydpi-v26/ic_launcher.xml`);

    expect(findElements(icon, '*').map(layer => layer.tagName)).toEqual([
      'background',
      'foreground',
      'monochrome',
    ]);
  });

  test.each([
    ['light', 'values'],
    ['dark', 'values-night'],
  ])('launch on the %s background of the app', (colorScheme, directoryName) => {
    const colors = readXml(`${RESOURCES_DIRECTORY}/${directoryName}/colors.xml`);

    expect(findElements(colors, 'color')[0].textContent).toBe(
      getPalette('ocean', colorScheme).colors.surfaceInset,
    );
  });
});
