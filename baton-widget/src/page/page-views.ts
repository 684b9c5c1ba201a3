import { MAX_LENGTH, MAX_PAGES_PER_UPLOAD } from '@baton/core/limits';
import { createClientId } from '../client-id';
import type { Store } from '../store/store';

const POLL_INTERVAL_MS = 250;

/** Queries and fragments often hold tokens and personal data. */
function sanitizeUrl(url: string): string {
  return url.replace(/[?#].*/, '').slice(0, MAX_LENGTH.pageUrl);
}

function recordPageView(store: Store, url: string, referrer: string): void {
  const title = document.title.slice(0, MAX_LENGTH.pageTitle);
  const page = { url, title: title || null, referrer: referrer || null, viewed_at: Date.now() };
  const pendingPageViews = [
    ...(store.getState().pendingPageViews ?? []),
    { clientId: createClientId(), page },
  ];
  // Index 0 is retained because it holds the external referrer.
  pendingPageViews.splice(1, pendingPageViews.length - MAX_PAGES_PER_UPLOAD);
  store.persist({ pendingPageViews });
}

/**
 * Records page views in storage; `chat.js` uploads them once a chat exists.
 * Polling detects single-page navigation without patching the host page's History API.
 */
export function trackPageViews(store: Store): void {
  let recordedUrl = sanitizeUrl(location.href);
  let polledUrl = recordedUrl;
  recordPageView(store, recordedUrl, sanitizeUrl(document.referrer));

  setInterval(() => {
    const url = sanitizeUrl(location.href);
    // Requiring two equal polls skips redirects and lets the router update the title.
    if (url === polledUrl && url !== recordedUrl) {
      recordPageView(store, url, recordedUrl);
      recordedUrl = url;
    }
    polledUrl = url;
  }, POLL_INTERVAL_MS);
}
