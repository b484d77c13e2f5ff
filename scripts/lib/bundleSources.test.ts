import {assertProductionSources} from './bundleSources';
import {resolveFromRoot} from './paths';

test('accepts application code and packages that have a test directory', () => {
  const sources = ['/src/App.tsx', '/node_modules/example/test/index.js'];

  expect(() => assertProductionSources(sources, 'src/App.tsx')).not.toThrow();
});

test.each([
  '/dev/testLogins.ts',
  'dev/functions/index.ts',
  resolveFromRoot('test/fakes/fakeViews.tsx'),
  '/src/domain/dates.test.ts',
])('rejects a bundle that contains %s', source => {
  expect(() => assertProductionSources(['/src/App.tsx', source], 'src/App.tsx')).toThrow(
    'development code',
  );
});

test('rejects sources in a path format that it does not recognize', () => {
  expect(() => assertProductionSources(['../../src/App.tsx'], 'src/App.tsx')).toThrow(
    'do not include src/App.tsx',
  );
});
