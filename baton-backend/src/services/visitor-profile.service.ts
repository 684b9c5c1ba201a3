import type { UploadedPage } from '@baton/core/commands/visitor';
import type { PageView, Visitor } from '@baton/core/models/visitor';
import Bowser from 'bowser';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { deriveUuid } from '../repositories/derive-uuid';
import { enqueueJob, type TaskOf } from '../repositories/job.repository';
import { getCollection, getWorkspaceRef } from '../repositories/references';
import { writeIfUnchanged, type Writer } from '../repositories/unit-of-work';

const VISIT_TIMEOUT_MS = 30 * 60_000;
const MAX_PAGE_AGE_MS = 30 * 24 * 3_600_000;
/** `last_seen_at` alone is rewritten at most this often. */
const LAST_SEEN_RESOLUTION_MS = 30_000;

export interface VisitorCaller {
  uid: string;
  ipAddress: string | null;
  userAgent: string | null;
}

interface ProfileUpdate {
  workspaceId: string;
  caller: VisitorCaller;
  command: {
    client_id: string;
    name?: string | null;
    email?: string | null;
    pages?: UploadedPage[] | null;
  };
}

/** Stages the visitor's profile, page views and geolocation job. Returns the updated profile. */
export function stageVisitorProfile(
  context: BackendContext,
  writer: Writer,
  snapshot: DocumentSnapshot<Visitor>,
  { workspaceId, caller, command }: ProfileUpdate,
): Visitor {
  const now = context.getTime();
  const pageViews = createPageViews(snapshot.id, command, now);
  const activityTimes = [...pageViews.map((pageView) => pageView.viewed_at), now].sort(
    (first, second) => first - second,
  );
  const previous =
    snapshot.data() ??
    createVisitor(snapshot.id, workspaceId, caller.userAgent, Math.min(...activityTimes));
  const visitor = {
    ...activityTimes.reduce(recordActivity, previous),
    name: command.name || previous.name,
    email: command.email ?? previous.email,
  };

  const isUnchanged =
    snapshot.exists &&
    visitor.name === previous.name &&
    visitor.email === previous.email &&
    now - previous.last_seen_at < LAST_SEEN_RESOLUTION_MS;
  if (!isUnchanged) writeIfUnchanged(writer, snapshot, visitor);
  for (const pageView of pageViews)
    writer.set(getCollection(snapshot.ref, 'page_views').doc(pageView.id), pageView);

  const isNewVisit = !snapshot.exists || visitor.visit_count > previous.visit_count;
  if (isNewVisit && caller.ipAddress) {
    enqueueJob(context.db, writer, {
      key: `${command.client_id}.${visitor.id}`,
      task: {
        type: 'locate_visitor',
        workspace_id: workspaceId,
        visitor_id: visitor.id,
        ip_address: caller.ipAddress,
      },
      now,
    });
  }
  return visitor;
}

export async function locateVisitor(
  { db, geoLocator }: BackendContext,
  task: TaskOf<'locate_visitor'>,
): Promise<void> {
  const { country, city } = await geoLocator.locateAddress(task.ip_address);
  await getCollection(getWorkspaceRef(db, task.workspace_id), 'visitors')
    .doc(task.visitor_id)
    .update({ country, city });
}

function createVisitor(
  id: string,
  workspaceId: string,
  userAgent: string | null,
  firstSeenAt: number,
): Visitor {
  return {
    id,
    workspace_id: workspaceId,
    name: null,
    email: null,
    country: null,
    city: null,
    ...parseUserAgent(userAgent),
    first_seen_at: firstSeenAt,
    last_seen_at: firstSeenAt,
    visit_count: 1,
  };
}

function parseUserAgent(userAgent: string | null): Pick<Visitor, 'browser' | 'device'> {
  if (!userAgent) return { browser: null, device: null };
  const { browser, os, platform } = Bowser.parse(userAgent);
  const joinParts = (...parts: (string | undefined)[]): string | null =>
    parts.filter(Boolean).join(' ') || null;
  return {
    browser: joinParts(browser.name, browser.version?.split('.')[0]),
    device: joinParts(os.name, platform.type),
  };
}

function recordActivity(visitor: Visitor, time: number): Visitor {
  const isNewVisit = time - visitor.last_seen_at > VISIT_TIMEOUT_MS;
  return {
    ...visitor,
    last_seen_at: Math.max(visitor.last_seen_at, time),
    visit_count: visitor.visit_count + (isNewVisit ? 1 : 0),
  };
}

function createPageViews(
  visitorId: string,
  { client_id, pages }: ProfileUpdate['command'],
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
