import { format, isSameYear, millisecondsToHours, millisecondsToMinutes } from 'date-fns';
import { millisecondsInDay, millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import { t } from 'i18next';

/** Formats a duration in its largest whole unit: <1m, 5m, 3h, 2d. */
export function formatDuration(durationMs: number): string {
  const minutes = millisecondsToMinutes(durationMs);
  const hours = millisecondsToHours(durationMs);
  const days = Math.trunc(durationMs / millisecondsInDay);
  if (days > 0) return t('time.days', { days });
  if (hours > 0) return t('time.hours', { hours });
  if (minutes > 0) return t('time.minutes', { minutes });
  return t('time.underMinute');
}

/** Formats the age of `time`: now, 5m, 3h, 2d, and a date after one week. */
export function formatRelativeTime(time: number, now: number): string {
  const ageMs = now - time;
  if (ageMs < millisecondsInMinute) return t('time.now');
  if (ageMs < millisecondsInWeek) return formatDuration(ageMs);
  return format(time, isSameYear(time, now) ? 'MMM d' : 'MMM d, yyyy');
}
