import { useLayoutEffect, useState } from 'preact/hooks';

/** Renders the component again at `time`, for output that depends on the clock. */
export function useRenderAt(time: number | undefined): void {
  const [, setRenderTime] = useState(0);
  useLayoutEffect(() => {
    if (time === undefined) return;
    const timer = setTimeout(() => setRenderTime(Date.now()), time - Date.now());
    return () => clearTimeout(timer);
  });
}
