import { combineCleanups, listenToEvent } from '../subscriptions';
import type { Unsubscribe } from '../types';

/**
 * Exposes the visible area to the stylesheet. On a phone it is smaller than the layout viewport
 * while the keyboard is open, and when the host page overflows horizontally.
 */
export function trackVisualViewport({ style }: HTMLElement, viewport: VisualViewport): Unsubscribe {
  function updateProperties(): void {
    // Following a pinch zoom would cancel it.
    if (viewport.scale > 1) return;
    style.setProperty('--viewport-top', `${viewport.offsetTop}px`);
    style.setProperty('--viewport-left', `${viewport.offsetLeft}px`);
    style.setProperty('--viewport-width', `${viewport.width}px`);
    style.setProperty('--viewport-height', `${viewport.height}px`);
  }

  updateProperties();
  return combineCleanups(
    listenToEvent(viewport, 'resize', updateProperties),
    listenToEvent(viewport, 'scroll', updateProperties),
  );
}
