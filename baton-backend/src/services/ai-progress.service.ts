import { setTimeout as sleep } from 'node:timers/promises';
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
import { readQuery } from '../repositories/unit-of-work';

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
  const presenceQuery = getCollection(conversationRef, 'presence')
    .orderBy('updated_at', 'desc')
    .limit(MAX_PRESENCE_COUNT);
  let output = '';
  let publishedText: string | null = null;
  let typingTime: number | null = null;

  function logError(error: unknown): void {
    warn('Publishing AI progress failed.', { conversationId: task.conversation_id }, error);
  }

  async function publishTyping(): Promise<void> {
    if (typingTime !== null && getTime() - typingTime < TYPING_HEARTBEAT_MS) return;
    typingTime = getTime();
    await typingRef.set({ updated_at: typingTime });
  }

  async function publishDraft(): Promise<void> {
    const text = parsePartialAnswer(output);
    if (text === (publishedText ?? '')) return;
    const presences = await readQuery(presenceQuery);
    if (!presences.some((presence) => isMemberViewing(presence, getTime()))) return;
    publishedText = text;
    const { epoch, answered_seq } = task;
    await draftRef.set({ text, epoch, answered_seq, updated_at: getTime() });
  }

  async function publishProgress(): Promise<void> {
    const conversation = (await conversationRef.get()).data();
    if (!conversation || !isAiTurnPending(conversation, task)) return controller.abort();
    await publishTyping();
    await publishDraft();
  }

  async function publishUntilAborted(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      await publishProgress().catch(logError);
      // `sleep` rejects only when `signal` aborts.
      await sleep(DRAFT_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  const publishing = publishUntilAborted(controller.signal);

  return {
    signal: controller.signal,
    onProgress: (latestOutput) => (output = latestOutput),
    async stop() {
      controller.abort();
      await publishing;
      if (typingTime !== null) await typingRef.delete().catch(logError);
      if (publishedText !== null) await draftRef.delete().catch(logError);
    },
  };
}

function isMemberViewing({ member_id, is_viewing, updated_at }: Presence, now: number): boolean {
  return member_id !== null && is_viewing && now - updated_at < PRESENCE_TTL_MS;
}
