import type { WorkspaceSettings } from '@baton/core/models/workspace';
import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { getOrigin } from '../../dev/stack/stack';
import type { TestAccount } from './accounts';
import { createSignedInStorage } from './browser';
import { BrowserErrorLog, NETWORK_ERROR_PATTERNS } from './browser-errors';
import { stack } from './stack';
import { createTestWorkspace, type TestWorkspace } from './workspace';

export interface PageOptions extends BrowserContextOptions {
  path?: string;
  /** Runs before the first navigation, for example to install a clock or a route. */
  beforeNavigation?: (page: Page) => Promise<unknown>;
}

interface Fixtures {
  errorLog: BrowserErrorLog;
  /** Declares console errors that the test provokes on purpose. */
  allowErrors: (...patterns: RegExp[]) => void;
  allowNetworkErrors: () => void;
  /** An option: `test.use({ workspaceSettings })` configures the `workspace` fixture. */
  workspaceSettings: Partial<WorkspaceSettings>;
  workspace: TestWorkspace;
  /** Opens `url` in a new browser context, which stands for a separate device. */
  openPage: (url: string, options?: Omit<PageOptions, 'path'>) => Promise<Page>;
  /** Opens the app signed in as `account`, or signed out if it is null. */
  openApp: (account: TestAccount | null, options?: PageOptions) => Promise<Page>;
  /** Opens the demo shop as a new visitor. `widgetKey` defaults to that of `workspace`. */
  openShop: (options?: PageOptions & { widgetKey?: string }) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  errorLog: async ({ browser: _browser }, provide) => {
    const errorLog = new BrowserErrorLog();
    await provide(errorLog);
    expect(errorLog.getUnexpectedErrors(), 'browser errors').toEqual([]);
  },

  allowErrors: ({ errorLog }, provide) => provide((...patterns) => errorLog.allowErrors(patterns)),

  allowNetworkErrors: ({ errorLog }, provide) =>
    provide(() => errorLog.allowErrors(NETWORK_ERROR_PATTERNS)),

  context: ({ context, errorLog }, provide) => {
    errorLog.watchContext(context);
    return provide(context);
  },

  workspaceSettings: [{}, { option: true }],

  workspace: async ({ workspaceSettings }, provide) =>
    provide(await createTestWorkspace(workspaceSettings)),

  openPage: async ({ browser, errorLog }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (url, { beforeNavigation, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      errorLog.watchContext(context);
      const page = await context.newPage();
      if (contextOptions.proxy) await reportNetworkAvailable(context);
      await beforeNavigation?.(page);
      await page.goto(url);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  openApp: ({ openPage }, provide) =>
    provide((account, { path = '/', ...options } = {}) =>
      openPage(path, {
        storageState: account ? createSignedInStorage(account.user) : undefined,
        ...options,
      }),
    ),

  openShop: ({ openPage, workspace }, provide) =>
    provide(({ path = '/', widgetKey = workspace.widgetKey, ...options } = {}) => {
      const url = new URL(path, getOrigin(stack, 'shop'));
      url.searchParams.set('widget_key', widgetKey);
      return openPage(url.href, options);
    }),
});

/** A proxy simulates faults on a working network. With only loopback, Chromium would report none. */
async function reportNetworkAvailable(context: BrowserContext): Promise<void> {
  await context.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: true }));
}

export { expect };
