import type { RefObject } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';
import type { Store } from '../store/store';

const BOTTOM_THRESHOLD_PX = 48;

interface ThreadScroll {
  scrollerRef: RefObject<HTMLDivElement>;
  handleScroll: () => void;
}

function getScrollRange({ scrollHeight, clientHeight }: Element): number {
  return scrollHeight - clientHeight;
}

/** Follows new messages only at the bottom, and holds the position when earlier ones are prepended. */
export function useThreadScroll(store: Store, firstMessageId: string | undefined): ThreadScroll {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const observedRange = useRef(0);
  const previousScrollHeight = scrollerRef.current?.scrollHeight ?? 0;

  function followNewestMessage(): void {
    const scroller = scrollerRef.current;
    if (!scroller) return;
    observedRange.current = getScrollRange(scroller);
    if (!store.getState().isScrolledUp) scroller.scrollTop = scroller.scrollHeight;
  }

  function handleScroll(): void {
    const scroller = scrollerRef.current;
    if (!scroller) return;
    // A resize can cause a scroll event, which is dispatched before the `ResizeObserver` runs.
    if (getScrollRange(scroller) !== observedRange.current) followNewestMessage();
    const isScrolledUp = observedRange.current - scroller.scrollTop > BOTTOM_THRESHOLD_PX;
    if (isScrolledUp !== store.getState().isScrolledUp) store.update({ isScrolledUp });
  }

  useLayoutEffect(() => {
    const scroller = scrollerRef.current;
    if (scroller) scroller.scrollTop += scroller.scrollHeight - previousScrollHeight;
  }, [firstMessageId]);

  useLayoutEffect(followNewestMessage);

  useLayoutEffect(() => {
    const observer = new ResizeObserver(followNewestMessage);
    if (scrollerRef.current) observer.observe(scrollerRef.current);
    return () => observer.disconnect();
  }, []);

  return { scrollerRef, handleScroll };
}
