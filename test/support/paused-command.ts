import type { TeamCommandName } from '@baton/core/commands/team';
import type { Page, Route } from '@playwright/test';
import { waitUntil } from '../../dev/client/wait';
import { getFunctionUrl } from '../../dev/stack/stack';
import { stack } from './stack';

export interface PausedCommand {
  waitForRequest: () => Promise<Route>;
  /** Waits for the request, forwards it and resolves once the page has the response. */
  resume: () => Promise<void>;
}

/** Holds back the next request of `page` that carries `command`, to force the order of a race. */
export async function pauseCommand(page: Page, command: TeamCommandName): Promise<PausedCommand> {
  let pausedRoute: Route | undefined;
  await page.route(getFunctionUrl(stack, 'team'), async (route) => {
    const isMatch = route.request().postData()?.includes(`"command":"${command}"`);
    if (isMatch && !pausedRoute) pausedRoute = route;
    else await route.fallback();
  });

  function waitForRequest(): Promise<Route> {
    return waitUntil(`the page sends ${command}`, () => Promise.resolve(pausedRoute));
  }

  return {
    waitForRequest,
    async resume() {
      const route = await waitForRequest();
      await route.continue();
      const response = await route.request().response();
      await response?.finished();
    },
  };
}
