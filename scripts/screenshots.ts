import {readdirSync, rmSync} from 'node:fs';
import path from 'node:path';
import {getServicePorts} from '../dev/emulators';
import {launchBrowser} from '../test/browser/support/browser';
import {captureScene} from '../test/browser/support/captureScene';
import type {Scene} from '../test/browser/support/scene';
import {resolveFromRoot} from './lib/paths';
import {isPortFree} from './lib/ports';
import {findChromium} from './lib/prerequisites';
import {runScript, ScriptError} from './lib/runScript';
import {startTestServers} from './lib/testServers';

const GALLERY_DIRECTORY = resolveFromRoot('test/browser/gallery');

/** Returns the scenes whose id, `area/name`, starts with one of `prefixes`; all if there is none. */
function listScenes(prefixes: string[]): {id: string; scene: Scene}[] {
  const areas = readdirSync(GALLERY_DIRECTORY)
    .filter(fileName => fileName.endsWith('.ts'))
    .map(fileName => path.basename(fileName, '.ts'));
  const selectedPrefixes = prefixes.length > 0 ? prefixes : [''];
  return areas
    .filter(area => selectedPrefixes.some(prefix => area.startsWith(prefix.split('/')[0]!)))
    .flatMap(area => {
      const {scenes = []}: {scenes?: Scene[]} = require(path.join(GALLERY_DIRECTORY, area));
      return scenes.map(scene => ({id: `${area}/${scene.name}`, scene}));
    })
    .filter(({id}) => selectedPrefixes.some(prefix => id.startsWith(prefix)));
}

runScript(async context => {
  findChromium();
  const prefixes = process.argv.slice(2);
  const scenes = listScenes(prefixes);
  if (scenes.length === 0) {
    throw new ScriptError(`No scene id starts with: ${prefixes.join(', ')}`);
  }
  if (await isPortFree(getServicePorts().firestore)) {
    await startTestServers(context, {hasPreview: true});
  }

  const browser = await launchBrowser();
  context.addCleanup(() => browser.close());
  const failedIds: string[] = [];
  for (const {id, scene} of scenes) {
    const outputDirectory = resolveFromRoot('out/screenshots', id);
    rmSync(outputDirectory, {recursive: true, force: true});
    rmSync(`${outputDirectory}.png`, {force: true});
    try {
      await captureScene(browser, scene, outputDirectory);
      console.log(`out/screenshots/${id}.png`);
    } catch (error) {
      console.error(`${id} failed (out/screenshots/${id}/failure.png): ${error}`);
      failedIds.push(id);
    }
  }
  if (failedIds.length > 0) {
    throw new ScriptError(`Failed scenes: ${failedIds.join(', ')}`);
  }
});
