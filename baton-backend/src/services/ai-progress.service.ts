import { isAiTurnPending } from '@baton/core/conversation/state';
import type { Presence } from '@baton/core/models/activity';
import { AI_TYPING_ID, SINGLETON_ID } from '@baton/core/paths';
import { PRESENCE_TTL_MS, TYPING_HEARTBEAT_MS } from '@baton/core/presence';
import { warn } from 'firebase-functions/logger';
import type { CompletionOptions } from '../clients/ai.client';
import type { BackendContext } from '../context';
import { parsePartialAnswer } from '../prompts/output';
import type { TaskOf } from '../repositories/job.repository';
import { getCollection, getConversationRef } from '../repositories/references';

const DRAFT_INTERVAL_MS = 250;
const MAX_PRESENCE_COUNT = 10;

interface AiProgress extends Required<CompletionOptions> {
  stop(): Promise<void>;
}

/**
 * Publishes an AI turn's typing indicator and, while a member is viewing, its draft.
 * `signal` aborts when the turn stops being pending. All of this is best effort: the state
 * machine alone decides whether an answer is posted.
 */
export function startAiProgress(
  { db, getTime }: BackendContext,
  task: TaskOf<'ai_turn'>,
): AiProgress {
  const conversationRef = getConversationRef(db, task.workspace_id, task.conversation_id);
  const typingRef = getCollection(conversationRef, 'reply_typing').doc(AI_TYPING_ID);
  const draftRef = getCollection(conversationRef, 'ai_draft').doc(SINGLETON_ID);
  const controller = new AbortController();
  let presences: Presence[] = [];
  let output = '';
  let publishedText: string | null = null;
  let typingTime: number | null = null;
  let isPending = false;
  let pendingWrites: Promise<unknown> = Promise.resolve();

  function logError(error: unknown): void {
    warn('Publishing AI progress failed.', { conversationId: task.conversation_id }, error);
  }

  function enqueueWrite(write: () => Promise<unknown>): void {
    pendingWrites = pendingWrites.then(write).catch(logError);
  }

  function publishTyping(): void {
    if (!isPending) return;
    const now = getTime();
    if (typingTime === null || now - typingTime >= TYPING_HEARTBEAT_MS) {
      typingTime = now;
      enqueueWrite(() => typingRef.set({ updated_at: now }));
    }
  }

  function publishDraft(): void {
    const now = getTime();
    const text = parsePartialAnswer(output);
    if (
      !isPending ||
      text === (publishedText ?? '') ||
      !presences.some((presence) => isMemberViewing(presence, now))
    )
      return;
    publishedText = text;
    enqueueWrite(() =>
      draftRef.set({ text, epoch: task.epoch, answered_seq: task.answered_seq, updated_at: now }),
    );
  }

  const stopConversationListener = conversationRef.onSnapshot((snapshot) => {
    const conversation = snapshot.data();
    isPending = conversation !== undefined && isAiTurnPending(conversation, task);
    if (isPending) publishTyping();
    else controller.abort();
  }, logError);
  const stopPresenceListener = getCollection(conversationRef, 'presence')
    .orderBy('updated_at', 'desc')
    .limit(MAX_PRESENCE_COUNT)
    .onSnapshot(({ docs }) => (presences = docs.map((snapshot) => snapshot.data())), logError);
  const timer = setInterval(() => {
    publishTyping();
    publishDraft();
  }, DRAFT_INTERVAL_MS);

  return {
    signal: controller.signal,
    onProgress: (latestOutput) => (output = latestOutput),
    async stop() {
      clearInterval(timer);
      stopConversationListener();
      stopPresenceListener();
      if (typingTime !== null) enqueueWrite(() => typingRef.delete());
      if (publishedText !== null) enqueueWrite(() => draftRef.delete());
      await pendingWrites;
    },
  };
}

function isMemberViewing({ member_id, is_viewing, updated_at }: Presence, now: number): boolean {
  return member_id !== null && is_viewing && now - updated_at < PRESENCE_TTL_MS;
}
