import type { TeamCommand } from '@baton/core/commands/team';
import { RefusalError } from '@baton/core/errors';
import type { BackendContext } from '../context';
import { buildAssistPrompt } from '../prompts/assist.prompt';
import { listRecentReplies } from '../repositories/message.repository';
import { requireMember } from './access.service';
import { generateOutput } from './ai-completion.service';
import { loadConversation } from './conversation.service';
import { consumeAiQuota } from './rate-limit.service';

/** Generates a summary or a suggested reply for a member. It does not change the conversation. */
export async function assistMember(
  context: BackendContext,
  uid: string,
  { command, workspace_id, conversation_id }: TeamCommand<'summarize' | 'suggestReply'>,
): Promise<{ text: string }> {
  await requireMember(context, workspace_id, uid);
  const { workspace, conversation } = await loadConversation(
    context,
    workspace_id,
    conversation_id,
  );
  const [replies] = await Promise.all([
    listRecentReplies(context.db, conversation),
    consumeAiQuota(context, workspace_id),
  ]);
  const { body } = await generateOutput(context, buildAssistPrompt(command, workspace, replies));
  if (body === '') throw new RefusalError({ code: 'AI_UNAVAILABLE' });
  return { text: body };
}
