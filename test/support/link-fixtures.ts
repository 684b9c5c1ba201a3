import { test as baseTest } from './fixtures';
import { LinkProxy } from './link-proxy';

/** Adds `link`. Route a page through it with `openApp(member, { proxy: link.proxy })`. */
export const test = baseTest.extend<{ link: LinkProxy }>({
  link: async ({ allowNetworkErrors }, provide) => {
    allowNetworkErrors();
    const link = new LinkProxy();
    await link.listen();
    await provide(link);
    await link.close();
  },
});
