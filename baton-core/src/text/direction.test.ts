import { describe, expect, it } from 'vitest';
import { getTextDirection } from './direction';

describe('getTextDirection', () => {
  it.each([
    ['أين طلبي AB-12', 'rtl'],
    ['שלום', 'rtl'],
    ['AB-12 أين طلبي', 'ltr'],
    ['你好', 'ltr'],
  ])('takes the direction of "%s" from its first letter', (text, expectedDirection) => {
    expect(getTextDirection(text)).toBe(expectedDirection);
  });

  it('skips leading digits, punctuation and emoji', () => {
    expect(getTextDirection('12. 🌿 مرحبا')).toBe('rtl');
  });

  it('does not treat Arabic-Indic digits as strong', () => {
    expect(getTextDirection('١٢ plants')).toBe('ltr');
  });

  it('defaults to left-to-right for text without letters', () => {
    expect(getTextDirection('4417 ?')).toBe('ltr');
  });
});
