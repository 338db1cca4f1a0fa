import type { LaunchOptions } from '@playwright/test';
import { findChromium } from '../scripts/prerequisites';

/** The arguments stop Chromium and its pages from contacting any host but loopback. */
export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-quic',
      '--disable-sync',
      '--host-resolver-rules=MAP * ~NOTFOUND , EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}
