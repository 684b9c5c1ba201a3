import type { MentionSpan } from '@baton/core/models/message';
import { splitLinks, type TextSegment } from '@baton/core/text/links';

export type MessageSegment = TextSegment | { type: 'mention'; text: string };

/** Splits `body` at its mentions and links. The segments concatenate to `body`. */
export function splitMessageBody(body: string, mentionSpans: MentionSpan[]): MessageSegment[] {
  const segments: MessageSegment[] = [];
  let offset = 0;
  for (const { start, end } of mentionSpans) {
    segments.push(...splitLinks(body.slice(offset, start)));
    segments.push({ type: 'mention', text: body.slice(start, end) });
    offset = end;
  }
  return [...segments, ...splitLinks(body.slice(offset))];
}
