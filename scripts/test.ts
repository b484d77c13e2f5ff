import {execFileSync} from 'node:child_process';
import {resolveFromRoot} from './lib/paths';
import {findChromium} from './lib/prerequisites';
import {runCommand} from './lib/processes';
import {runScript} from './lib/runScript';
import {startTestServers} from './lib/testServers';

const JEST_PATH = resolveFromRoot('node_modules/.bin/jest');

function selectsBrowserTests(jestArguments: string[]): boolean {
  const testPaths = execFileSync(JEST_PATH, ['--listTests', ...jestArguments], {encoding: 'utf8'});
  return testPaths.includes(resolveFromRoot('test/browser/'));
}

runScript(async context => {
  const jestArguments = process.argv.slice(2);
  const hasPreview = selectsBrowserTests(jestArguments);
  if (hasPreview) {
    findChromium();
  }
  await startTestServers(context, {hasPreview});
  await runCommand(context, {label: 'Jest', file: JEST_PATH, args: jestArguments});
});
