import type { Locator, Page } from '@playwright/test';

/** React Native's `AppState` follows the document's visibility on web. */
export async function setAppState(page: Page, state: 'foreground' | 'background'): Promise<void> {
  await page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    state === 'foreground' ? 'visible' : 'hidden',
  );
}

interface ActiveTouch {
  moveBy: (verticalDistance: number) => Promise<void>;
  release: () => Promise<void>;
}

/** Starts a touch at the center of `target`. Playwright's own touchscreen can only tap. */
export async function startTouch(target: Locator): Promise<ActiveTouch> {
  const box = await target.boundingBox();
  if (!box) throw new Error('The touch target is not visible.');
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await target.page().context().newCDPSession(target.page());
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });
  return {
    moveBy: async (verticalDistance) => {
      point.y += verticalDistance;
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    },
    release: async () => {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
  };
}
