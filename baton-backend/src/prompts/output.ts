import { MAX_LENGTH } from '@baton/core/limits';
import { truncateText } from '@baton/core/text/characters';

export const HANDOFF_MARKER = '[[handoff]]';

const HANDOFF_PATTERN = /\[\[\s*handoff\s*\]\]:?/i;
const PARTIAL_TAG_PATTERN = /(\[\[?[a-z]{0,7}\]?|<[a-z]{0,5})$/i;

export interface AiOutput {
  body: string;
  /** Null unless the model handed off. May be empty. */
  handoffReason: string | null;
}

/** Separates the answer from the model's reasoning and its handoff marker. */
export function parseAiOutput(output: string): AiOutput {
  // Some chat templates put the opening tag in the prompt, so only the closing tag is streamed.
  const answer = output.replace(/<think>.*?(<\/think>|$)/gis, '').replace(/^.*<\/think>/is, '');
  const [body = '', reason] = answer.split(HANDOFF_PATTERN);
  return {
    body: truncateText(body.trim(), MAX_LENGTH.messageBody),
    handoffReason:
      reason === undefined
        ? null
        : truncateText(reason.replace(/\s+/g, ' ').trim(), MAX_LENGTH.handoffReason),
  };
}

/** The answer in an incomplete output, without a marker or tag that has only partly arrived. */
export function parsePartialAnswer(output: string): string {
  return parseAiOutput(output.replace(PARTIAL_TAG_PATTERN, '')).body;
}
