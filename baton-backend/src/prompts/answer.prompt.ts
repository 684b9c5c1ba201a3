import type { Message } from '@baton/core/models/message';
import type { Workspace } from '@baton/core/models/workspace';
import type { ChatMessage } from '../clients/ai.client';
import { selectHistory } from './history';
import { HANDOFF_MARKER } from './output';

const ANSWER_INSTRUCTIONS = `You are the AI assistant in a website's support chat.
Answer the visitor briefly, in plain text without Markdown, in the visitor's language.
Use only the facts in these instructions and in the conversation. Never invent orders, prices or policies.
If the visitor wants a person, or you cannot help, say so and end your answer with "${HANDOFF_MARKER}" and a short reason for the team.`;

export function describeWorkspace({ name, ai_instructions }: Workspace): string {
  return `The company is ${name}.\n\n${ai_instructions}`.trim();
}

/** Builds a prompt whose turns alternate, and start and end with the visitor, as some servers require. */
export function buildAnswerPrompt(
  workspace: Workspace,
  replies: Message[],
  answeredSeq: number,
): ChatMessage[] {
  const systemPrompt = `${ANSWER_INSTRUCTIONS}\n\n${describeWorkspace(workspace)}`;
  // A visitor message that arrived during the previous turn precedes that turn's answer.
  const unanswered = replies.filter(
    ({ sender_type, seq }) => sender_type === 'visitor' && seq > answeredSeq,
  );
  const answered = replies.filter((message) => !unanswered.includes(message));

  const turns: ChatMessage[] = [];
  for (const { sender_type, body } of selectHistory(systemPrompt, [...answered, ...unanswered])) {
    const role = sender_type === 'visitor' ? 'user' : 'assistant';
    const lastTurn = turns.at(-1);
    if (lastTurn?.role === role) lastTurn.content += `\n\n${body}`;
    else if (lastTurn || role === 'user') turns.push({ role, content: body });
  }
  return [{ role: 'system', content: systemPrompt }, ...turns];
}
