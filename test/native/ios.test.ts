import {existsSync} from 'node:fs';
import plist from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';
import {version} from '../../package.json';
import {resolveFromRoot} from '../../scripts/lib/paths';
import {COLOR_SCHEMES, getPalette} from '../../src/themes/palettes';
import {findElements, readComponentName, readText, readXml} from './projectFiles';

const ASSETS_DIRECTORY = 'ios/Tickset/Images.xcassets';

const readPlist = fileName => plist.parse(readText(`ios/Tickset/${fileName}`));
const readAsset = name => JSON.parse(readText(`${ASSETS_DIRECTORY}/${name}/Contents.json`));
const unquote = value => (String(value).startsWith('"') ? JSON.parse(value) : String(value));

const info = readPlist('Info.plist');
const appDelegate = readText('ios/Tickset/AppDelegate.swift');
const project = xcode.project(resolveFromRoot('ios/Tickset.xcodeproj/project.pbxproj')).parseSync();
const {objects} = project.hash.project;
const target = project.getFirstTarget().firstTarget;

function getBuildSetting(configurationName, settingName) {
  const {buildConfigurations} = objects.XCConfigurationList[target.buildConfigurationList];
  const {value: id} = buildConfigurations.find(({comment}) => comment === configurationName);
  return unquote(objects.XCBuildConfiguration[id].buildSettings[settingName]);
}

function getPhaseScript(phaseName) {
  const {value: id} = target.buildPhases.find(({comment}) => comment === phaseName);
  return unquote(objects.PBXShellScriptBuildPhase[id].shellScript);
}

function listPhasePaths(phase) {
  return phase.files.map(({value: id}) =>
    unquote(objects.PBXFileReference[objects.PBXBuildFile[id].fileRef].path),
  );
}

describe('Xcode project', () => {
  describe.each(['Debug', 'Release'])('%s', configurationName => {
    test.each([
      ['PRODUCT_BUNDLE_IDENTIFIER', 'app.tickset'],
      ['MARKETING_VERSION', version],
      ['IPHONEOS_DEPLOYMENT_TARGET', '16.4'],
      ['INFOPLIST_FILE', 'Tickset/Info.plist'],
      ['CODE_SIGN_ENTITLEMENTS', 'Tickset/Tickset.entitlements'],
      ['DEVELOPMENT_TEAM', '$(TICKSET_APPLE_TEAM_ID)'],
    ])('sets %s to %s', (settingName, expectedValue) => {
      expect(getBuildSetting(configurationName, settingName)).toBe(expectedValue);
    });
  });

  test('refers only to source files that exist', () => {
    const missingPaths = Object.values(objects.PBXFileReference)
      .filter(reference => reference.sourceTree === '"<group>"')
      .map(reference => unquote(reference.path))
      .filter(filePath => !existsSync(resolveFromRoot('ios', filePath)));

    expect(missingPaths).toEqual([]);
  });

  test('copies the privacy manifest, the assets and the launch screen into the app', () => {
    expect(listPhasePaths(project.pbxResourcesBuildPhaseObj())).toEqual(
      expect.arrayContaining([
        'Tickset/PrivacyInfo.xcprivacy',
        'Tickset/Images.xcassets',
        `Tickset/${info.UILaunchStoryboardName}.storyboard`,
      ]),
    );
  });

  test('resolves the Expo CLI from the expo package, under which npm nests it', () => {
    expect(getPhaseScript('Bundle React Native code and images')).toContain(
      "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })",
    );
  });
});

describe('launch', () => {
  test('adopts the scene life cycle through the scene delegate that Expo exports', () => {
    const [scene] =
      info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;

    expect(readText('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift')).toContain(
      `@objc(${scene.UISceneDelegateClassName})`,
    );
    expect(appDelegate).toContain('AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider');
  });

  test.each(['index.js', 'dev/index.phone.tsx'])('mounts the component of %s', entryPath => {
    expect(appDelegate).toContain(
      `reactNativeFactoryModuleName = "${readComponentName(entryPath)}"`,
    );
  });

  test('loads the development entry in debug builds only', () => {
    expect(appDelegate).toMatch(/#if DEBUG\n.*"dev\/index\.phone".*\n#else\n.*"jsbundle"/);
  });

  test('draws the launch screen with assets from the catalog', () => {
    const storyboard = readXml('ios/Tickset/LaunchScreen.storyboard');
    const imageName = findElements(storyboard, 'imageView')[0].getAttribute('image');
    const colorName = findElements(storyboard, 'namedColor')[0].getAttribute('name');
    const imagePaths = readAsset(`${imageName}.imageset`).images.map(({filename}) =>
      resolveFromRoot(ASSETS_DIRECTORY, `${imageName}.imageset`, filename),
    );

    expect(imagePaths.filter(existsSync)).toHaveLength(4);
    expect(colorName).toBe('LaunchBackground');
  });

  test('uses the background of the app, in light and dark', () => {
    const hexColors = readAsset('LaunchBackground.colorset').colors.map(({color}) => {
      const {red, green, blue} = color.components;
      return `#${red}${green}${blue}`.replaceAll('0x', '');
    });

    expect(hexColors).toEqual(
      COLOR_SCHEMES.map(scheme => getPalette('ocean', scheme).colors.surfaceInset),
    );
  });

  test('has an icon of 1024 pixels without an alpha channel', async () => {
    const [{filename}] = readAsset('AppIcon.appiconset').images;
    const iconPath = resolveFromRoot(ASSETS_DIRECTORY, 'AppIcon.appiconset', filename);

    expect(await sharp(iconPath).metadata()).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });
});

describe('capabilities', () => {
  test('has HealthKit as its only entitlement', () => {
    expect(readPlist('Tickset.entitlements')).toEqual({'com.apple.developer.healthkit': true});
  });

  test('has both HealthKit purpose strings and no other', () => {
    expect(Object.keys(info).filter(key => key.endsWith('UsageDescription'))).toEqual([
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
    ]);
  });

  test('excludes AsyncStorage, which holds the health samples, from backups', () => {
    expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('runs in the background for audio only', () => {
    expect(info.UIBackgroundModes).toEqual(['audio']);
  });

  test('lets the StatusBar component set the style of the status bar', () => {
    expect(info.UIViewControllerBasedStatusBarAppearance).toBe(false);
  });

  test('allows clear text in debug builds only', () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
    expect(getPhaseScript('Allow local networking in Debug')).toMatch(
      /if \[ "\$CONFIGURATION" = Debug \]; then\n.*NSAllowsLocalNetworking -bool YES.*\nfi/,
    );
  });
});

describe('privacy manifest', () => {
  const manifest = readPlist('PrivacyInfo.xcprivacy');

  test('declares no tracking', () => {
    expect(manifest).toMatchObject({NSPrivacyTracking: false, NSPrivacyTrackingDomains: []});
  });

  test.each([
    'react-native/React/Resources',
    'react-native/ReactCommon/react/timing',
    '@react-native-async-storage/async-storage/ios',
    'expo-file-system/ios',
  ])('declares the API categories of %s', libraryDirectory => {
    const listCategories = ({NSPrivacyAccessedAPITypes}) =>
      NSPrivacyAccessedAPITypes.map(entry => entry.NSPrivacyAccessedAPIType);
    const libraryManifest = plist.parse(
      readText(`node_modules/${libraryDirectory}/PrivacyInfo.xcprivacy`),
    );

    expect(listCategories(manifest)).toEqual(
      expect.arrayContaining(listCategories(libraryManifest)),
    );
  });
});
