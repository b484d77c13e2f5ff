import {execFileSync} from 'node:child_process';
import {resolveFromRoot, ROOT_DIRECTORY} from '../../scripts/lib/paths';

/** Runs the command line tool that the Podfile and settings.gradle run. */
function runAutolinking(command, platform) {
  const args = [resolveFromRoot('node_modules/expo/bin/autolinking'), command];
  const output = execFileSync(process.execPath, [...args, '--platform', platform, '--json'], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

const listExpoModules = platform =>
  runAutolinking('resolve', platform).modules.map(({packageName}) => packageName);
const listLibraries = platform =>
  Object.keys(runAutolinking('react-native-config', platform).dependencies);

test.each(['apple', 'android'])('links the billing module on %s', platform => {
  expect(listExpoModules(platform)).toContain('store-billing');
});

test('links the Expo module that registers the permission delegate of Health Connect', () => {
  expect(listExpoModules('android')).toContain('react-native-health-connect');
});

test.each([
  ['ios', 'react-native-health'],
  ['android', 'react-native-health-connect'],
])('links %s to %s as its only health library', (platform, packageName) => {
  expect(listLibraries(platform).filter(name => name.includes('health'))).toEqual([packageName]);
});
