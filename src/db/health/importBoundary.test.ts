import {Linter} from 'eslint';
import eslintConfig from '../../../eslint.config';

function listImportErrors(filePath, importPath) {
  return new Linter()
    .verify(`export * from '${importPath}';\n`, eslintConfig, filePath)
    .filter(({ruleId}) => ruleId === '@typescript-eslint/no-restricted-imports');
}

test.each([
  ['src/sync/push.ts', '../db/health/healthRepository'],
  ['src/api/callFunction.ts', '../db/health/healthRepository'],
  ['src/api/callFunction.ts', '../lib/health/platformHealthStore'],
  ['src/api/callFunction.ts', '../hooks/health/useBodyMetrics'],
  ['src/sync/push.ts', 'react-native-health-connect'],
])('lint stops %s from importing %s', (filePath, importPath) => {
  expect(listImportErrors(filePath, importPath)).toHaveLength(1);
});

test('lint lets a hook import health storage', () => {
  expect(listImportErrors('src/hooks/useExample.ts', '../db/health/healthRepository')).toEqual([]);
});
