import type { Conversation } from '@baton/core/models/conversation';
import { getVisitorLabel, type Visitor } from '@baton/core/models/visitor';
import Bowser from 'bowser';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { updateInPages } from '../repositories/bulk-update';
import { patchConversation } from '../repositories/conversation.repository';
import { enqueueJob, type TaskOf } from '../repositories/job.repository';
import { getCollection, getWorkspaceRef } from '../repositories/references';
import { indexVisitor } from '../repositories/search.repository';
import { requireData, writeIfUnchanged, type Writer } from '../repositories/unit-of-work';
import { createPageViews, type PageUpload } from './page-views';

const VISIT_TIMEOUT_MS = 30 * 60_000;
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
  command: PageUpload & { name?: string | null; email?: string | null };
}

/** Stages the visitor's profile, page views and jobs. Returns the updated profile. */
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

  const isContactChanged = visitor.name !== previous.name || visitor.email !== previous.email;
  const isLastSeenStale = now - previous.last_seen_at >= LAST_SEEN_RESOLUTION_MS;
  if (!snapshot.exists || isContactChanged || isLastSeenStale)
    writeIfUnchanged(writer, snapshot, visitor);
  for (const pageView of pageViews)
    writer.set(getCollection(snapshot.ref, 'page_views').doc(pageView.id), pageView);

  const job = { key: `${command.client_id}.${visitor.id}`, now };
  const ids = { workspace_id: workspaceId, visitor_id: visitor.id };
  const isNewVisit = !snapshot.exists || visitor.visit_count > previous.visit_count;
  if (isNewVisit && caller.ipAddress) {
    enqueueJob(context.db, writer, {
      ...job,
      task: { type: 'locate_visitor', ...ids, ip_address: caller.ipAddress },
    });
  }
  if (snapshot.exists && isContactChanged) {
    enqueueJob(context.db, writer, { ...job, task: { type: 'relabel_conversations', ...ids } });
  }
  return visitor;
}

/** Stages a conversation's copies of the visitor's name and email: its label and its search entry. */
export function stageContactCopies(
  { db, getTime }: BackendContext,
  writer: Writer,
  snapshot: DocumentSnapshot<Conversation>,
  visitor: Visitor,
): void {
  indexVisitor(db, writer, requireData(snapshot), visitor);
  patchConversation(writer, snapshot, { visitor_label: getVisitorLabel(visitor) }, getTime());
}

/** A command updates only the visitor's current conversation. This covers the earlier ones. */
export function relabelConversations(
  context: BackendContext,
  { workspace_id, visitor_id }: TaskOf<'relabel_conversations'>,
): Promise<void> {
  const workspaceRef = getWorkspaceRef(context.db, workspace_id);
  const visitorRef = getCollection(workspaceRef, 'visitors').doc(visitor_id);
  const query = getCollection(workspaceRef, 'conversations').where('visitor_id', '==', visitor_id);
  return updateInPages(query, async (writer, snapshots) => {
    // Read after the conversations, so that a concurrent job's newer name is never reverted.
    const visitor = requireData(await visitorRef.get());
    for (const snapshot of snapshots) {
      if (snapshot.data().is_superseded) stageContactCopies(context, writer, snapshot, visitor);
    }
  });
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
