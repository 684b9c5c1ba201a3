import type { PageView, Visitor } from '@baton/core/models/visitor';
import { format } from 'date-fns';
import { formatClockTime } from './message-time';

const WEB_URL_PATTERN = /^https?:\/\/([^/?#\s]+)/i;

/** True for `http:` and `https:` URLs, the only page addresses that may be opened. */
export function isWebUrl(url: string): boolean {
  return WEB_URL_PATTERN.test(url);
}

/** Omits the scheme and a trailing slash. */
export function formatUrl(url: string): string {
  return url.replace(WEB_URL_PATTERN, '$1').replace(/\/$/, '');
}

function getHost(url: string): string | undefined {
  return WEB_URL_PATTERN.exec(url)?.[1]?.toLowerCase();
}

/** The most recent referrer on another host than its page. `pageViews` is ordered newest first. */
export function findExternalReferrer(
  pageViews: Pick<PageView, 'url' | 'referrer'>[],
): string | null {
  const entryPage = pageViews.find(
    ({ url, referrer }) => referrer !== null && getHost(referrer) !== getHost(url),
  );
  return entryPage?.referrer ?? null;
}

/** Null if both the city and the country are unknown. */
export function formatLocation({
  city,
  country,
}: Pick<Visitor, 'city' | 'country'>): string | null {
  return city && country ? `${city}, ${country}` : (city ?? country);
}

export function formatDateTime(time: number): string {
  return `${format(time, 'MMM d, yyyy')}, ${formatClockTime(time)}`;
}
