import { createEmitter } from '../utils/emitter';

const offsetChanges = createEmitter();
let offsetMs = 0;

/**
 * Corrects the clock offset from one response. `requestedAt` is `Date.now()` before the request.
 * The server read its clock between the request and the response, which bounds the offset. An
 * offset within those bounds is retained, so a slow response cannot degrade an accurate one.
 */
export function recordServerTime(serverTime: number, requestedAt: number): void {
  const minOffsetMs = serverTime - Date.now();
  const maxOffsetMs = serverTime - requestedAt;
  if (offsetMs >= minOffsetMs && offsetMs <= maxOffsetMs) return;
  offsetMs = Math.round((minOffsetMs + maxOffsetMs) / 2);
  offsetChanges.emit();
}

/** The server's current time, in epoch milliseconds. */
export function getServerTime(): number {
  return Date.now() + offsetMs;
}

export const subscribeToClockCorrections = offsetChanges.subscribe;
