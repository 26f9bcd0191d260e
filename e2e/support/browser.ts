import {chromium} from 'playwright-core';
import {findBrowser} from '../../scripts/findBrowser.js';

/** Chromium that can resolve no host but loopback. */
export function launchBrowser() {
  return chromium.launch({
    executablePath: findBrowser() ?? chromium.executablePath(),
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
  });
}
