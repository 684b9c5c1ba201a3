import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import type { ConnectionStatus } from '../store/connection.store';
import { ConnectionMonitor } from './connection-monitor';

const PROBES = {
  open: () => Promise.resolve(),
  cut: () => Promise.reject(new Error('Connection refused.')),
  stalled: () => new Promise<void>(() => undefined),
  slow: () => new Promise<void>((resolve) => setTimeout(resolve, 5500)),
};

async function startMonitor(link: keyof typeof PROBES) {
  const state = {
    link,
    status: 'live' as ConnectionStatus,
    probeCount: 0,
    resetTimes: [] as number[],
  };
  const monitor = new ConnectionMonitor({
    probeServer: () => {
      state.probeCount += 1;
      return PROBES[state.link]();
    },
    resetConnection: async () => {
      state.resetTimes.push(Date.now());
    },
    onStatus: (status) => (state.status = status),
  });
  monitor.start();
  await advanceSeconds(0);
  return { monitor, state };
}

async function advanceSeconds(seconds: number): Promise<void> {
  await vi.advanceTimersByTimeAsync(seconds * 1000);
}

describe('ConnectionMonitor', () => {
  beforeEach(() => vi.useFakeTimers({ now: 0 }));
  afterEach(() => vi.useRealTimers());

  it('never resets a working connection', async () => {
    const { state } = await startMonitor('open');

    await advanceSeconds(120);

    expect(state).toMatchObject({ status: 'live', resetTimes: [] });
  });

  it.each(['cut', 'stalled'] as const)('detects a %s link within 15 seconds', async (link) => {
    const { state } = await startMonitor('open');

    state.link = link;
    await advanceSeconds(15);

    expect(state.status).toBe('reconnecting');
  });

  it('detects a cut link at once after a failed call', async () => {
    const { monitor, state } = await startMonitor('open');

    state.link = 'cut';
    monitor.checkConnection();
    await advanceSeconds(0);

    expect(state.status).toBe('reconnecting');
  });

  it('retries after 1, 2, 4, 8, 16 and then every 30 seconds', async () => {
    const { state } = await startMonitor('cut');

    await advanceSeconds(100);

    const delays = state.resetTimes.map((time, index, times) => time - (times[index - 1] ?? 0));
    expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
  });

  it('is live again after a successful retry', async () => {
    const { state } = await startMonitor('cut');

    state.link = 'open';
    await advanceSeconds(1);

    expect(state.status).toBe('live');
  });

  it('restarts the backoff for a new outage', async () => {
    const { monitor, state } = await startMonitor('cut');
    await advanceSeconds(40);
    monitor.handleServerResponse();

    monitor.checkConnection();
    await advanceSeconds(1);

    expect(state.resetTimes.at(-1)).toBe(41_000);
  });

  it('accepts a response that arrives after the timeout', async () => {
    const { state } = await startMonitor('slow');

    await advanceSeconds(7);

    expect(state).toMatchObject({ status: 'live', resetTimes: [] });
  });

  it('is offline from the moment that the device loses its network', async () => {
    const { monitor, state } = await startMonitor('open');
    state.link = 'cut';

    monitor.setHasNetwork(false);
    expect(state.status).toBe('offline');
    await advanceSeconds(120);
    expect(state.status).toBe('offline');
  });

  it('stays offline after a response to a request from before the network was lost', async () => {
    const { monitor, state } = await startMonitor('open');
    monitor.checkConnection();
    state.link = 'stalled';

    monitor.setHasNetwork(false);
    await advanceSeconds(0);

    expect(state.status).toBe('offline');
  });

  it('is live if the server responds although the device reports no network', async () => {
    const { monitor, state } = await startMonitor('open');

    monitor.setHasNetwork(false);
    await advanceSeconds(0);

    expect(state.status).toBe('live');
  });

  it('reconnects at once when the network returns', async () => {
    const { monitor, state } = await startMonitor('cut');
    monitor.setHasNetwork(false);
    await advanceSeconds(40);
    state.link = 'open';

    monitor.setHasNetwork(true);
    await advanceSeconds(0);

    expect(state.status).toBe('live');
  });

  it('sends nothing in the background', async () => {
    const { monitor, state } = await startMonitor('open');

    monitor.setIsForeground(false);
    await advanceSeconds(120);

    expect(state.probeCount).toBe(1);
  });

  it('reconnects at once on returning to the foreground', async () => {
    const { monitor, state } = await startMonitor('cut');
    await advanceSeconds(40);
    monitor.setIsForeground(false);

    state.link = 'open';
    monitor.setIsForeground(true);
    await advanceSeconds(0);

    expect(state.status).toBe('live');
  });

  it('stays reconnecting while a listener has failed, although the server responds', async () => {
    const { monitor, state } = await startMonitor('open');

    monitor.setHasFailedListeners(true);
    await advanceSeconds(30);

    expect(state.status).toBe('reconnecting');
  });

  it('schedules nothing for a response that arrives after it has stopped', async () => {
    const { monitor, state } = await startMonitor('slow');

    monitor.stop();
    await advanceSeconds(120);

    expect(state.probeCount).toBe(1);
  });
});
