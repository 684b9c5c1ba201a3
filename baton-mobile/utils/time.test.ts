import { sub, type Duration } from 'date-fns';
import { describe, expect, it } from 'vitest';
import '../lib/i18n';
import { formatDuration, formatRelativeTime } from './time';

const NOW = new Date(2027, 5, 15, 12).getTime();

describe('formatRelativeTime', () => {
  it.each<[Duration, string]>([
    [{ minutes: -3 }, 'now'],
    [{ seconds: 59 }, 'now'],
    [{ minutes: 59, seconds: 59 }, '59m'],
    [{ hours: 1 }, '1h'],
    [{ days: 6, hours: 23 }, '6d'],
    [{ days: 7 }, 'Jun 8'],
    [{ years: 1 }, 'Jun 15, 2026'],
  ])('formats an age of %o as %s', (age, expected) => {
    expect(formatRelativeTime(sub(NOW, age).getTime(), NOW)).toBe(expected);
  });
});

describe('formatDuration', () => {
  it.each([-5000, 59_000])('formats %i ms as less than a minute', (durationMs) => {
    expect(formatDuration(durationMs)).toBe('<1m');
  });
});
