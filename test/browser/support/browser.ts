import {chromium, type Browser} from 'playwright-core';
import {findChromium} from '../../../scripts/lib/prerequisites';

export function launchBrowser(extraArguments: readonly string[] = []): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    // The scripts handle signals themselves, to stop their servers first.
    handleSIGINT: false,
    handleSIGTERM: false,
    handleSIGHUP: false,
    args: [
      '--disable-background-networking',
      '--disable-quic',
      // Only loopback is reachable, so a request to any other host fails at once.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      '--hide-scrollbars',
      '--font-render-hinting=none',
      ...extraArguments,
    ],
  });
}
