let offsetMs = 0;

/** Records the offset between the server's clock and the device's from one request. */
export function recordServerTime(serverTime: number): void {
  offsetMs = serverTime - Date.now();
}

/** The server's current time, in epoch milliseconds. */
export function getServerTime(): number {
  return Date.now() + offsetMs;
}
