import {getServicePorts} from '../dev/emulators';
import {runCommand} from './lib/processes';
import {runScript} from './lib/runScript';

runScript(async context => {
  // The servers listen on loopback only, so the device reaches them through adb.
  for (const port of Object.values(getServicePorts(0))) {
    await runCommand(context, {
      label: 'adb reverse',
      file: 'adb',
      args: ['reverse', `tcp:${port}`, `tcp:${port}`],
    });
  }
  await runCommand(context, {
    label: 'react-native run-android',
    file: 'react-native',
    args: ['run-android', '--no-packager', ...process.argv.slice(2)],
  });
});
