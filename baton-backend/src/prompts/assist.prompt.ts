import type { Message } from '@baton/core/models/message';
import type { Workspace } from '@baton/core/models/workspace';
import type { ChatMessage } from '../clients/ai.client';
import { describeWorkspace } from './answer.prompt';
import { selectHistory } from './history';

export const ASSIST_INSTRUCTIONS = {
  summarize: `Summarize the support chat transcript for an operator who is about to step in.
Write exactly three short lines of plain text, using only facts from the transcript:
Wants: what the visitor wants
Promised: what the visitor has been promised, or "nothing"
Open: what remains to be done`,
  suggestReply: `Draft the operator's next reply to the visitor in the support chat transcript.
Write only the reply: brief, in plain text, in the visitor's language.
Use only the facts in these instructions and in the transcript.`,
};

const SPEAKER_LABELS = { visitor: 'Visitor', ai: 'AI', operator: 'Operator', system: 'System' };

/** The user turn is a transcript with one `Speaker: text` line per message. */
export function buildAssistPrompt(
  name: keyof typeof ASSIST_INSTRUCTIONS,
  workspace: Workspace,
  replies: Message[],
): ChatMessage[] {
  const systemPrompt = `${ASSIST_INSTRUCTIONS[name]}\n\n${describeWorkspace(workspace)}`;
  // Collapsing line breaks prevents a visitor from forging another speaker's line.
  const transcript = selectHistory(systemPrompt, replies)
    .map(({ sender_type, body }) => `${SPEAKER_LABELS[sender_type]}: ${body.replace(/\s+/g, ' ')}`)
    .join('\n');
  return [
    { role: 'system', content: systemPrompt },
    { role: 'user', content: transcript },
  ];
}
