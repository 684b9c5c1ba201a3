import type { Action } from '@baton/core/conversation/actions';
import { isAiTurnPending } from '@baton/core/conversation/state';
import { isRefusal, RefusalError } from '@baton/core/errors';
import { warn } from 'firebase-functions/logger';
import type { CompletionOptions } from '../clients/ai.client';
import type { BackendContext } from '../context';
import { buildAnswerPrompt } from '../prompts/answer.prompt';
import type { TaskOf } from '../repositories/job.repository';
import { listRecentReplies } from '../repositories/message.repository';
import { generateOutput } from './ai-completion.service';
import { startAiProgress } from './ai-progress.service';
import { applyServerAction, loadConversation } from './conversation.service';
import { consumeAiQuota } from './rate-limit.service';

/** How many times a newer visitor message may discard a finished answer. */
const MAX_RESTARTS = 2;

type AiTurnTask = TaskOf<'ai_turn'>;

export async function runAiTurn(context: BackendContext, task: AiTurnTask): Promise<void> {
  const progress = startAiProgress(context, task);
  try {
    for (let restartCount = 0; restartCount <= MAX_RESTARTS; restartCount += 1) {
      const action = await generateAction(context, task, progress, restartCount < MAX_RESTARTS);
      if (!action || (await tryApplyAction(context, task, action))) return;
    }
  } finally {
    await progress.stop();
  }
}

export function failAiTurn(context: BackendContext, task: AiTurnTask): Promise<void> {
  return applyServerAction(context, task.workspace_id, task.conversation_id, {
    type: 'aiFailure',
    turn: task,
  });
}

/** Returns null if the turn is no longer pending. */
async function generateAction(
  context: BackendContext,
  turn: AiTurnTask,
  options: CompletionOptions,
  canRestart: boolean,
): Promise<Action | null> {
  const { workspace, conversation } = await loadConversation(
    context,
    turn.workspace_id,
    turn.conversation_id,
  );
  if (!isAiTurnPending(conversation, turn)) return null;

  const replies = await listRecentReplies(context.db, conversation);
  const promptSeq =
    replies.findLast(({ sender_type }) => sender_type === 'visitor')?.seq ??
    conversation.last_visitor_seq;
  try {
    await consumeAiQuota(context, workspace.id);
    const output = await generateOutput(
      context,
      buildAnswerPrompt(workspace, replies, turn.answered_seq),
      options,
    );
    return { type: 'aiAnswer', turn, promptSeq, canRestart, ...output };
  } catch (error: unknown) {
    if (isRefusal(error, 'RATE_LIMITED')) {
      warn('The workspace has reached AI_ANSWERS_PER_DAY.', { workspaceId: workspace.id });
    }
    if (error instanceof RefusalError) return { type: 'aiFailure', turn };
    throw error;
  }
}

/** Returns false if the visitor wrote again while the answer was being generated. */
async function tryApplyAction(
  context: BackendContext,
  task: AiTurnTask,
  action: Action,
): Promise<boolean> {
  try {
    await applyServerAction(context, task.workspace_id, task.conversation_id, action);
    return true;
  } catch (error: unknown) {
    if (isRefusal(error, 'NEWER_MESSAGE')) return false;
    throw error;
  }
}
