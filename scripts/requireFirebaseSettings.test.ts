import {transformSync} from '@babel/core';
import {resolveFromRoot} from './lib/paths';

function compileFile(fileName, env) {
  jest.replaceProperty(process, 'env', {NODE_ENV: 'test', ...env});
  return transformSync('', {filename: resolveFromRoot(fileName), cwd: resolveFromRoot()});
}

afterEach(() => jest.restoreAllMocks());

test('fails the production entry and names each missing setting', () => {
  expect(() => compileFile('index.js', {EXPO_PUBLIC_FIREBASE_API_KEY: 'key'})).toThrow(
    'Set EXPO_PUBLIC_FIREBASE_PROJECT_ID, EXPO_PUBLIC_FIREBASE_APP_ID in',
  );
});

test('compiles a dev entry without any setting', () => {
  expect(() => compileFile('dev/index.phone.tsx', {})).not.toThrow();
});
