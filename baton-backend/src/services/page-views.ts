import type { UploadedPage } from '@baton/core/commands/visitor';
import type { PageView } from '@baton/core/models/visitor';
import { deriveUuid } from '../repositories/derive-uuid';

const MAX_PAGE_AGE_MS = 30 * 24 * 3_600_000;

export interface PageUpload {
  client_id: string;
  pages?: UploadedPage[] | null;
}

export function createPageViews(
  visitorId: string,
  { client_id, pages }: PageUpload,
  now: number,
): PageView[] {
  const uploadedPages = pages ?? [];
  return uploadedPages.flatMap((page, index) => {
    const url = sanitizePageUrl(page.url);
    if (!url) return [];
    // The browser's clock is not trusted. A separate bound for each page preserves their order.
    const latestTime = now - (uploadedPages.length - 1 - index);
    const reportedTime = Math.max(page.viewed_at ?? now, now - MAX_PAGE_AGE_MS);
    return {
      id: deriveUuid(`${visitorId}.${client_id}.${index}`),
      visitor_id: visitorId,
      url,
      title: page.title || null,
      referrer: sanitizePageUrl(page.referrer ?? ''),
      viewed_at: Math.round(Math.min(reportedTime, latestTime)),
    };
  });
}

/** Removes credentials, query and fragment. Returns null unless the URL is http(s). */
function sanitizePageUrl(text: string): string | null {
  if (!URL.canParse(text)) return null;
  const { protocol, origin, pathname } = new URL(text);
  return protocol === 'https:' || protocol === 'http:' ? origin + pathname : null;
}
