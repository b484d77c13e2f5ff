import {buildProductionFunctions} from './lib/functionsBuild';
import {runScript} from './lib/runScript';

runScript(async context => {
  await buildProductionFunctions(context);
});
