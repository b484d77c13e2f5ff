import {rm} from 'node:fs/promises';
import {verifyFunctionsBundle} from './lib/functionsCheck';
import {resolveFromRoot} from './lib/paths';
import {buildPhoneBundle, PLATFORMS} from './lib/phoneBundle';
import {runScript} from './lib/runScript';

runScript(async context => {
  const outputDirectory = resolveFromRoot('out/bundles');
  await rm(outputDirectory, {recursive: true, force: true});
  await verifyFunctionsBundle(context);
  // One at a time: two Metro processes overwrite each other's NativeWind output.
  for (const platform of PLATFORMS) {
    await buildPhoneBundle(context, platform, outputDirectory);
  }
});
