import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import type { User } from 'firebase/auth';
import { findChromium } from '../../dev/stack/prerequisites';
import { getFirebaseOptions, getOrigin, LOOPBACK_ADDRESS } from '../../dev/stack/stack';
import { stack } from './stack';

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
  timezoneId: 'UTC',
} satisfies BrowserContextOptions;

export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-quic',
      '--disable-sync',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_ADDRESS}, EXCLUDE localhost`,
    ],
  };
}

/** Returns browser storage in which the Firebase SDK finds `user` already signed in to the app. */
export function createSignedInStorage(user: User): BrowserContextOptions['storageState'] {
  const name = `firebase:authUser:${getFirebaseOptions(stack).apiKey}:[DEFAULT]`;
  return {
    cookies: [],
    origins: [
      { origin: getOrigin(stack, 'app'), localStorage: [{ name, value: JSON.stringify(user) }] },
    ],
  };
}
