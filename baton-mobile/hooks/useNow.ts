import { useEffect, useState } from 'react';
import { getServerTime, subscribeToClockCorrections } from '../lib/server-clock';

/** The server's time in epoch milliseconds, updated every `intervalMs`. */
export function useNow(intervalMs: number): number {
  const [now, setNow] = useState(getServerTime);

  useEffect(() => {
    const updateNow = (): void => setNow(getServerTime());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = subscribeToClockCorrections(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);

  return now;
}
