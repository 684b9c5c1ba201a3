import { describe, expect, it } from 'vitest';
import { parseSummary } from './summary';

describe('parseSummary', () => {
  it('splits each non-empty line at its label', () => {
    expect(parseSummary('Wants: a refund: in full\r\n\r\nOpen: nothing')).toEqual([
      { label: 'Wants', text: 'a refund: in full' },
      { label: 'Open', text: 'nothing' },
    ]);
  });

  it.each(['Call back at 10:30 today', 'See https://shop.example', '访客想要退款'])(
    'keeps the unlabeled line "%s" whole',
    (text) => {
      expect(parseSummary(text)).toEqual([{ label: null, text }]);
    },
  );
});
