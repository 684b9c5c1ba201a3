import { find } from 'linkifyjs';

const ALLOWED_SCHEME_PATTERN = /^(https?:\/\/|mailto:)/i;
// linkifyjs includes CJK and Arabic punctuation in a URL, and CJK text has no space after it.
const URL_TERMINATOR_PATTERN = /[、。，！？；：（）「」『』【】《》،؛؟]/g;

export type TextSegment =
  { type: 'text'; text: string } | { type: 'link'; text: string; href: string };

/** Splits `text` at its http(s) and mailto links. The segments concatenate to `text`. */
export function splitLinks(text: string): TextSegment[] {
  const delimitedText = text.replace(URL_TERMINATOR_PATTERN, ' ');
  const links = find(delimitedText, { defaultProtocol: 'https' }).filter(({ href }) =>
    ALLOWED_SCHEME_PATTERN.test(href),
  );
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end, href } of links) {
    segments.push(
      { type: 'text', text: text.slice(offset, start) },
      { type: 'link', text: text.slice(start, end), href: lowerCaseScheme(href) },
    );
    offset = end;
  }
  segments.push({ type: 'text', text: text.slice(offset) });
  return segments.filter((segment) => segment.text !== '');
}

/** Phone keyboards capitalize the first letter, and Android matches schemes case-sensitively. */
function lowerCaseScheme(href: string): string {
  return href.replace(ALLOWED_SCHEME_PATTERN, (scheme) => scheme.toLowerCase());
}
