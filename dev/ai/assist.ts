import { truncateText } from '@baton/core/text/characters';
import { findTopic, getAnswer } from './topics';

const MAX_QUOTE_LENGTH = 100;
const PROMISE_PATTERN = /[^.!?]*\b(I|we)(['’]ll| will)\b[^.!?]*/i;
const VISITOR_PREFIX = 'Visitor: ';

/** `transcript` has one `Speaker: text` line per message. */
export function summarizeTranscript(transcript: string): string {
  const lines = transcript.split('\n');
  const visitorMessages = getVisitorMessages(transcript);
  const topic = visitorMessages.map(findTopic).find(Boolean);
  const promise = lines
    .filter((line) => !line.startsWith(VISITOR_PREFIX))
    .map((line) => PROMISE_PATTERN.exec(line.replace(/^\w+: /, ''))?.[0].trim())
    .findLast(Boolean);
  const isUnanswered = lines.at(-1)?.startsWith(VISITOR_PREFIX);

  return [
    `Wants: help with ${topic?.subject ?? `“${truncateText(visitorMessages[0] ?? '', MAX_QUOTE_LENGTH)}”`}`,
    `Promised: ${promise ? `“${promise}”` : 'nothing'}`,
    `Open: ${isUnanswered ? 'the visitor’s last message needs a reply' : 'waiting for the visitor'}`,
  ].join('\n');
}

export function suggestReply(transcript: string): string {
  const visitorMessages = getVisitorMessages(transcript);
  return getAnswer(visitorMessages.findLast(findTopic) ?? visitorMessages.at(-1) ?? '');
}

function getVisitorMessages(transcript: string): string[] {
  return transcript
    .split('\n')
    .filter((line) => line.startsWith(VISITOR_PREFIX))
    .map((line) => line.slice(VISITOR_PREFIX.length));
}
