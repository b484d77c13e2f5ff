import path from 'node:path';
import {ROOT_DIRECTORY} from './paths';
import {ScriptError} from './runScript';

const DEVELOPMENT_SOURCE = /^(dev|test|bench|scripts)\/|^(?!node_modules\/).*\.test\.tsx?$/;

/** Source maps name a file by its absolute path, or from the project root with a leading slash. */
function getProjectPath(source: string): string {
  return source.startsWith(ROOT_DIRECTORY + path.sep)
    ? path.relative(ROOT_DIRECTORY, source)
    : source.replace(/^\//, '');
}

/**
 * Throws if `sources` includes development code. `expectedSource` must be present, so that a change
 * of path format cannot make the check pass without checking anything.
 */
export function assertProductionSources(sources: string[], expectedSource: string): void {
  const projectPaths = sources.map(getProjectPath);
  if (!projectPaths.includes(expectedSource)) {
    throw new ScriptError(`The bundle's sources do not include ${expectedSource}.`);
  }
  const developmentPaths = projectPaths.filter(source => DEVELOPMENT_SOURCE.test(source));
  if (developmentPaths.length > 0) {
    throw new ScriptError(`The bundle contains development code: ${developmentPaths.join(', ')}`);
  }
}
