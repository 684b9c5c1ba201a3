import type { ConnectionStatus } from '../store/connection.store';
import { getBackoffDelay } from '../utils/backoff';

// The sum of these two bounds the time to detect a silent drop.
const PROBE_INTERVAL_MS = 8000;
const PROBE_TIMEOUT_MS = 5000;
// Longer than a probe's timeout: a reconnect includes a handshake and every listener's catch-up.
const RECONNECT_TIMEOUT_MS = 10_000;

interface ConnectionMonitorOptions {
  probeServer: () => Promise<void>;
  resetConnection: () => Promise<void>;
  onStatus: (status: ConnectionStatus) => void;
}

/**
 * Derives the connection status and drives reconnection. The Firestore SDK reports neither a cut
 * nor a stalled connection promptly, so the monitor probes while the app is in the foreground.
 * A reachable server overrides the device's network state, which can be stale on Android and
 * ignores loopback.
 */
export class ConnectionMonitor {
  private readonly options: ConnectionMonitorOptions;
  private isStarted = false;
  private hasNetwork = true;
  private isForeground = true;
  private isServerReachable = true;
  private hasFailedListeners = false;
  private retryCount = 0;
  private pendingAttempt: Promise<void> | null = null;
  /** The next probe, the next retry, or the timeout of `pendingAttempt`. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: ConnectionMonitorOptions) {
    this.options = options;
  }

  start(): void {
    this.isStarted = true;
    this.checkConnection();
  }

  stop(): void {
    this.isStarted = false;
    this.cancelPendingWork();
  }

  setHasNetwork(hasNetwork: boolean): void {
    if (hasNetwork === this.hasNetwork) return;
    this.hasNetwork = hasNetwork;
    this.isServerReachable = false;
    this.publishStatus();
    this.reconnectNow();
  }

  setIsForeground(isForeground: boolean): void {
    if (isForeground === this.isForeground) return;
    this.isForeground = isForeground;
    // The operating system drops the sockets of a suspended app without closing them.
    this.reconnectNow();
  }

  setHasFailedListeners(hasFailedListeners: boolean): void {
    this.hasFailedListeners = hasFailedListeners;
    this.publishStatus();
  }

  /** Probes now, unless an attempt or a retry is already pending. */
  checkConnection(): void {
    if (!this.isActive() || !this.isServerReachable || this.pendingAttempt) return;
    this.trackAttempt(this.options.probeServer(), PROBE_TIMEOUT_MS);
  }

  /** Without a network, the response may predate the disconnection and so proves nothing. */
  handleServerResponse(): void {
    if (this.hasNetwork) this.markServerReachable();
  }

  private markServerReachable(): void {
    if (!this.isActive()) return;
    this.isServerReachable = true;
    this.retryCount = 0;
    this.scheduleTask(() => this.checkConnection(), PROBE_INTERVAL_MS);
    this.publishStatus();
  }

  /** Restarts the backoff, and reconnects if the app is in the foreground. */
  private reconnectNow(): void {
    this.cancelPendingWork();
    this.retryCount = 0;
    if (this.isActive()) this.attemptReconnect();
  }

  private attemptReconnect(): void {
    const { resetConnection, probeServer } = this.options;
    this.trackAttempt(resetConnection().then(probeServer), RECONNECT_TIMEOUT_MS);
  }

  private trackAttempt(attempt: Promise<void>, timeoutMs: number): void {
    this.scheduleTask(() => this.handleAttemptFailure(), timeoutMs);
    this.pendingAttempt = attempt;
    attempt.then(
      // A response that arrives after the timeout still proves that the connection works.
      () =>
        attempt === this.pendingAttempt ? this.markServerReachable() : this.handleServerResponse(),
      () => attempt === this.pendingAttempt && this.handleAttemptFailure(),
    );
  }

  private handleAttemptFailure(): void {
    this.isServerReachable = false;
    this.scheduleTask(() => this.attemptReconnect(), getBackoffDelay(this.retryCount));
    this.retryCount += 1;
    this.publishStatus();
  }

  private scheduleTask(task: () => void, delayMs: number): void {
    this.cancelPendingWork();
    this.timer = setTimeout(task, delayMs);
  }

  private cancelPendingWork(): void {
    clearTimeout(this.timer);
    this.pendingAttempt = null;
  }

  private isActive(): boolean {
    return this.isStarted && this.isForeground;
  }

  private publishStatus(): void {
    const isLive = this.isServerReachable && !this.hasFailedListeners;
    const outageStatus = this.hasNetwork ? 'reconnecting' : 'offline';
    this.options.onStatus(isLive ? 'live' : outageStatus);
  }
}
