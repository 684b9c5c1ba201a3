import { differenceInCalendarDays, format, isSameYear } from 'date-fns';
import { t } from 'i18next';

// The device's locale selects the 12-hour or the 24-hour clock.
const CLOCK_FORMAT = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

export function formatClockTime(time: number): string {
  return CLOCK_FORMAT.format(time);
}

export function formatDayLabel(time: number, now: number): string {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount <= 0) return t('thread.today');
  if (dayCount === 1) return t('thread.yesterday');
  return format(time, isSameYear(time, now) ? 'EEEE, MMM d' : 'MMM d, yyyy');
}
