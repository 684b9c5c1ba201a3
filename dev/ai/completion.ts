import { ASSIST_INSTRUCTIONS } from '@baton/backend/prompts/assist.prompt';
import { HANDOFF_MARKER } from '@baton/backend/prompts/output';
import { z } from 'zod';
import { suggestReply, summarizeTranscript } from './assist';
import { AI_PHRASES } from './phrases';
import { getAnswer } from './topics';

const WORD_DELAY_MS = 10;
const SLOW_WORD_DELAY_MS = 300;
const PAUSE_ID_PATTERN = /\bPAUSE-[0-9a-f]+\b/;

const HANDOFF_PATTERN =
  /\b(speak|talk|chat) (to|with) (a |an )?(real )?(person|human|agent|someone)/i;
const HANDOFF_ANSWER = `Of course. I’m passing you to a teammate now. ${HANDOFF_MARKER} The visitor asked for a person`;
const SLOW_ANSWER =
  'Let me think this through properly. Start by checking the soil with a finger, then look at how much daylight the spot gets, and finally turn over a few leaves to check for pests. Most unhappy houseplants recover within a month once those three things are right.';

export const chatMessageSchema = z.object({
  role: z.enum(['system', 'user', 'assistant']),
  content: z.string(),
});
type ChatMessage = z.infer<typeof chatMessageSchema>;

interface Completion {
  text: string;
  wordDelayMs: number;
  /** If set, the stream stops halfway until this id is released. */
  pauseId?: string;
}

/** Returns null if the request must fail. */
export function planCompletion(messages: ChatMessage[]): Completion | null {
  const instructions = messages[0]?.content ?? '';
  const lastTurn = messages.at(-1)?.content ?? '';
  if (instructions.startsWith(ASSIST_INSTRUCTIONS.summarize)) {
    return planAssistance(lastTurn, summarizeTranscript);
  }
  if (instructions.startsWith(ASSIST_INSTRUCTIONS.suggestReply)) {
    return planAssistance(lastTurn, suggestReply);
  }
  // A turn joins consecutive messages. Only the newest counts, so a conversation can recover.
  return planAnswer(lastTurn.split('\n\n').at(-1) ?? '');
}

function planAssistance(
  transcript: string,
  createText: (transcript: string) => string,
): Completion | null {
  const lastLine = transcript.split('\n').at(-1) ?? '';
  if (includesPhrase(lastLine, AI_PHRASES.failure)) return null;
  return { text: createText(transcript), wordDelayMs: WORD_DELAY_MS };
}

function planAnswer(question: string): Completion | null {
  if (includesPhrase(question, AI_PHRASES.failure)) return null;
  if (includesPhrase(question, AI_PHRASES.slow)) {
    return { text: SLOW_ANSWER, wordDelayMs: SLOW_WORD_DELAY_MS };
  }
  return {
    text: HANDOFF_PATTERN.test(question) ? HANDOFF_ANSWER : getAnswer(question),
    wordDelayMs: WORD_DELAY_MS,
    pauseId: PAUSE_ID_PATTERN.exec(question)?.[0],
  };
}

function includesPhrase(text: string, phrase: string): boolean {
  return text.toLowerCase().includes(phrase.toLowerCase());
}
