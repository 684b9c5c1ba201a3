import type { Message } from '@baton/core/models/message';
import { describe, expect, it } from 'vitest';
import { buildMessage, buildMessageRange } from '../test/message-builders';
import type { Thread } from '../types/thread';
import {
  applyLatestPage,
  applyPage,
  countUnseenMessages,
  EMPTY_THREAD,
  findFirstUnreadSeq,
  hasNewerMessages,
  replaceRange,
} from './thread';

function applyServerPage(thread: Thread, page: Message[]): Thread {
  return applyLatestPage(thread, page, 'live');
}

function buildLiveThread(firstSeq: number, lastSeq: number): Thread {
  return applyServerPage(EMPTY_THREAD, buildMessageRange(firstSeq, lastSeq));
}

describe('the displayed range', () => {
  it('retains messages that leave the newest page', () => {
    const thread = applyServerPage(buildLiveThread(1, 50), buildMessageRange(3, 52));
    expect(thread.messages).toEqual(buildMessageRange(1, 52));
  });

  it('replaces a message that the server has edited', () => {
    const editedMessage = buildMessage(2, { body: '@Former member check this' });
    const thread = applyServerPage(buildLiveThread(1, 2), [buildMessage(1), editedMessage]);
    expect(thread.messages).toEqual([buildMessage(1), editedMessage]);
  });

  it('does not join a page that a single missing message separates from it', () => {
    const thread = applyServerPage(buildLiveThread(1, 5), buildMessageRange(7, 56));
    expect(thread.messages).toEqual(buildMessageRange(1, 5));
    expect(hasNewerMessages(thread)).toBe(true);
  });

  it('joins the newest page once the gap is filled', () => {
    const thread = applyServerPage(buildLiveThread(1, 5), buildMessageRange(16, 65));
    expect(applyPage(thread, buildMessageRange(6, 15)).messages).toEqual(buildMessageRange(1, 65));
  });

  it('drops a cached range that does not reach the first server page', () => {
    const cachedThread = applyLatestPage(EMPTY_THREAD, buildMessageRange(1, 5), 'cached');
    const thread = applyServerPage(cachedThread, buildMessageRange(251, 300));
    expect(thread.messages).toEqual(buildMessageRange(251, 300));
  });

  it('stays at an old message while new ones arrive', () => {
    const jumpedThread = replaceRange(buildLiveThread(251, 300), buildMessageRange(10, 50), 30);
    const thread = applyServerPage(jumpedThread, buildMessageRange(252, 301));
    expect(thread.messages).toEqual(buildMessageRange(10, 50));
  });
});

describe('the first unread message', () => {
  const threadReadToSeq2 = { ...EMPTY_THREAD, initialReadAt: buildMessage(2).created_at };

  it('is the first one after the read marker', () => {
    const thread = applyServerPage(threadReadToSeq2, buildMessageRange(1, 4));
    expect(findFirstUnreadSeq(thread)).toBe(3);
  });

  it('is not a message that arrives while the conversation is open', () => {
    const thread = applyServerPage(threadReadToSeq2, buildMessageRange(1, 2));
    expect(findFirstUnreadSeq(applyServerPage(thread, buildMessageRange(1, 3)))).toBeNull();
  });

  it('is not the start of a page that follows other unread messages', () => {
    const thread = applyServerPage(threadReadToSeq2, buildMessageRange(21, 70));
    expect(findFirstUnreadSeq(thread)).toBeNull();
  });

  it('is found in an older page', () => {
    const thread = applyServerPage(threadReadToSeq2, buildMessageRange(21, 70));
    expect(findFirstUnreadSeq(applyPage(thread, buildMessageRange(1, 20)))).toBe(3);
  });
});

it('counts neither system messages nor own messages as unseen', () => {
  const thread = applyServerPage(buildLiveThread(1, 1), [
    ...buildMessageRange(1, 2),
    buildMessage(3, { sender_type: 'system' }),
    buildMessage(4, { sender_type: 'operator', sender_member_id: 'ana' }),
    buildMessage(5, { sender_type: 'operator', sender_member_id: 'ben' }),
  ]);
  expect(countUnseenMessages(thread, 'ana')).toBe(2);
});

it('counts the messages in an unloaded gap as unseen', () => {
  const thread = applyServerPage(buildLiveThread(1, 5), buildMessageRange(356, 405));
  expect(countUnseenMessages(thread, 'ana')).toBe(400);
});
