import { PRESENCE_HEARTBEAT_MS, TYPING_HEARTBEAT_MS } from '@baton/core/presence';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { startPresencePublisher } from './presence-publisher';

function createPublisher() {
  const writer = { writePresence: vi.fn(), writeReplyTyping: vi.fn() };
  return { ...writer, ...startPresencePublisher(writer) };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('publishes viewing at the start and at each heartbeat', () => {
  const publisher = createPublisher();
  vi.advanceTimersByTime(2 * PRESENCE_HEARTBEAT_MS);
  expect(publisher.writePresence).toHaveBeenCalledTimes(3);
});

it('tells colleagues, but not the visitor, that a note is being typed', () => {
  const publisher = createPublisher();
  publisher.reportTyping('note');
  expect(publisher.writePresence).toHaveBeenLastCalledWith({ is_viewing: true, typing: 'note' });
  expect(publisher.writeReplyTyping).not.toHaveBeenCalled();
});

it('ends the typing indicator of the visitor when a reply changes to a note', () => {
  const publisher = createPublisher();
  publisher.reportTyping('reply');
  publisher.reportTyping('note');
  expect(publisher.writeReplyTyping.mock.calls).toEqual([[true], [false]]);
});

it('writes once per typing heartbeat, not once per keystroke', () => {
  const publisher = createPublisher();
  for (let elapsedMs = 0; elapsedMs <= TYPING_HEARTBEAT_MS; elapsedMs += 100) {
    publisher.reportTyping('reply');
    vi.advanceTimersByTime(100);
  }
  expect(publisher.writeReplyTyping.mock.calls).toEqual([[true], [true]]);
});

it('ends typing after a pause', () => {
  const publisher = createPublisher();
  publisher.reportTyping('reply');
  vi.advanceTimersByTime(TYPING_HEARTBEAT_MS);
  expect(publisher.writeReplyTyping).toHaveBeenLastCalledWith(false);
});

it('clears viewing, typing and its timers when stopped', () => {
  const publisher = createPublisher();
  publisher.reportTyping('reply');
  publisher.stop();
  expect(publisher.writePresence).toHaveBeenLastCalledWith({ is_viewing: false, typing: null });
  expect(publisher.writeReplyTyping).toHaveBeenLastCalledWith(false);
  expect(vi.getTimerCount()).toBe(0);
});
