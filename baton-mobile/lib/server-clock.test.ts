import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { getServerTime, recordServerTime } from './server-clock';

/** Simulates one call to a server whose clock is `offsetMs` ahead of the device's. */
function simulateCall(offsetMs: number, requestMs: number, responseMs: number): void {
  const requestedAt = Date.now();
  vi.advanceTimersByTime(requestMs + responseMs);
  recordServerTime(requestedAt + requestMs + offsetMs, requestedAt);
}

describe('server clock', () => {
  beforeEach(() => vi.useFakeTimers());
  afterEach(() => vi.useRealTimers());

  it('corrects a device clock that is five minutes slow', () => {
    simulateCall(300_000, 50, 50);

    expect(getServerTime()).toBe(Date.now() + 300_000);
  });

  it.each([
    ['request', 9000, 50],
    ['response', 50, 9000],
  ])('retains an accurate offset after a slow %s', (_phase, requestMs, responseMs) => {
    simulateCall(60_000, 50, 50);

    simulateCall(60_000, requestMs, responseMs);

    expect(getServerTime()).toBe(Date.now() + 60_000);
  });

  it('refines the estimate of a slow call with a fast one', () => {
    simulateCall(-120_000, 9000, 50);

    simulateCall(-120_000, 50, 50);

    expect(getServerTime()).toBe(Date.now() - 120_000);
  });
});
