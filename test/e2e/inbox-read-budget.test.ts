import { randomUUID } from 'node:crypto';
import type { ReadMarker } from '@baton/core/models/conversation';
import type { Tag } from '@baton/core/models/tag';
import { getMemberCollectionPath, getWorkspaceCollectionPath } from '@baton/core/paths';
import { encodeTimestamps } from '@baton/core/timestamps';
import { writeMember } from '../../dev/seed/records';
import { writeConversations } from '../support/bulk-conversations';
import { writeNotifications } from '../support/bulk-notifications';
import { expect } from '../support/fixtures';
import { test } from '../support/link-fixtures';
import { firestore } from '../support/store';
import type { TestWorkspace } from '../support/workspace';
import { InboxPage } from './pages/inbox';
import { NotificationsPage } from './pages/notifications';

const MEMBER_COUNT = 30;
const DEFAULT_MEMBER_COUNT = 3;
const TAG_COUNT = 10;
/** Exceeds the first page of every list. */
const ROW_COUNT = 25;

async function writeDirectory({ id: workspace_id }: TestWorkspace): Promise<void> {
  const tags = firestore.collection(getWorkspaceCollectionPath(workspace_id, 'tags'));
  const tagWrites = Array.from({ length: TAG_COUNT }, (_, index) => {
    const tag: Tag = { id: randomUUID(), workspace_id, name: `Tag ${index}`, color: '#0071E3' };
    return tags.doc(tag.id).create(tag);
  });
  const memberWrites = Array.from({ length: MEMBER_COUNT - DEFAULT_MEMBER_COUNT }, (_, index) =>
    writeMember(firestore, {
      workspace_id,
      user_id: randomUUID(),
      email: `${randomUUID()}@example.com`,
      display_name: `Member ${index}`,
    }),
  );
  await Promise.all([...tagWrites, ...memberWrites]);
}

/** Each marker precedes its conversation's last message, so the row is still unread. */
async function writeNewConversationsWithMarkers({ id, operator }: TestWorkspace): Promise<void> {
  const markers = firestore.collection(getMemberCollectionPath(id, operator.id, 'read_markers'));
  const batch = firestore.batch();
  for (const { id: conversation_id, last_message_at } of await writeConversations(id, ROW_COUNT)) {
    const marker: ReadMarker = {
      member_id: operator.id,
      conversation_id,
      last_read_at: last_message_at - 1,
    };
    batch.create(markers.doc(conversation_id), encodeTimestamps(marker));
  }
  await batch.commit();
}

test('opens a full inbox for a team of 30 with at most 150 document reads', async ({
  workspace,
  openApp,
  link,
}) => {
  const { id, operator, admin } = workspace;
  await Promise.all([
    writeDirectory(workspace),
    writeNotifications(workspace, ROW_COUNT),
    writeNewConversationsWithMarkers(workspace),
    writeConversations(id, ROW_COUNT, { status: 'active', assignee_id: operator.id }),
    writeConversations(id, ROW_COUNT, { status: 'resolved' }),
    writeConversations(id, ROW_COUNT, {
      status: 'active',
      assignee_id: admin.id,
      needs_human: 'ai_handoff',
      waiting_since: Date.now(),
    }),
  ]);

  const inbox = new InboxPage(await openApp(operator, { proxy: link.proxy }));

  await expect(inbox.getUnreadDot('Guest 1')).toBeVisible();
  await expect(inbox.getTab('Unassigned')).toHaveAccessibleName('Unassigned 20+');
  await expect(inbox.getTab('Mine')).toHaveAccessibleName('Mine 20+');
  await expect(inbox.needsHumanStrip).toContainText('9+ need a human');
  await expect(inbox.availabilityToggle).toBeVisible();
  await expect(new NotificationsPage(inbox.page).tab).toHaveAccessibleName(/9\+ unread/);
  expect(link.countDocumentReads()).toBeGreaterThan(MEMBER_COUNT);
  expect(link.countDocumentReads()).toBeLessThanOrEqual(150);
});
