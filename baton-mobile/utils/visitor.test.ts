import { describe, expect, it } from 'vitest';
import { findExternalReferrer, formatLocation, formatUrl, isWebUrl } from './visitor';

describe('isWebUrl', () => {
  it.each(['https://shop.example/care', 'HTTP://shop.example'])('accepts %s', (url) => {
    expect(isWebUrl(url)).toBe(true);
  });

  it.each([
    'javascript:void(0)',
    'tel:123',
    'baton://conversation/1',
    'android-app://com.example/https://a',
    'https://',
    '',
  ])('rejects "%s"', (url) => {
    expect(isWebUrl(url)).toBe(false);
  });
});

describe('formatUrl', () => {
  it('omits the scheme and the trailing slash', () => {
    expect(formatUrl('https://shop.example/care/')).toBe('shop.example/care');
  });
});

describe('findExternalReferrer', () => {
  it('returns the most recent referrer from another host', () => {
    const pageViews = [
      { url: 'https://shop.example/care', referrer: 'https://SHOP.example/' },
      { url: 'https://shop.example/', referrer: 'https://search.example/' },
      { url: 'https://shop.example/', referrer: 'https://blog.example/' },
    ];
    expect(findExternalReferrer(pageViews)).toBe('https://search.example/');
  });

  it('returns null for a direct visit', () => {
    const pageViews = [
      { url: 'https://shop.example/care', referrer: 'https://shop.example/' },
      { url: 'https://shop.example/', referrer: null },
    ];
    expect(findExternalReferrer(pageViews)).toBeNull();
  });
});

describe('formatLocation', () => {
  it.each([
    ['Kyoto', 'Japan', 'Kyoto, Japan'],
    [null, 'Japan', 'Japan'],
    [null, null, null],
  ])('formats city %s and country %s as %s', (city, country, expected) => {
    expect(formatLocation({ city, country })).toBe(expected);
  });
});
