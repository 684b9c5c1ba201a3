import type { Alert } from '@baton/core/conversation/actions';
import { createPreview } from '@baton/core/conversation/preview';
import { describeEventAnonymously } from '@baton/core/conversation/system-messages';
import type { Conversation } from '@baton/core/models/conversation';
import type { Workspace } from '@baton/core/models/workspace';
import { getPrefName, getRecipientIds } from '@baton/core/notifications/eligibility';
import type { BackendContext } from '../context';
import { deriveUuid } from '../repositories/derive-uuid';
import { enqueueJob } from '../repositories/job.repository';
import { listMembersWithAccess } from '../repositories/member.repository';
import { getCollection, getMemberRef } from '../repositories/references';
import type { Writer } from '../repositories/unit-of-work';

interface AlertRequest {
  workspace: Workspace;
  conversation: Conversation;
  alert: Alert;
}

/** Stages a Notification row for each recipient of `alert`, and one job for their pushes. */
export async function stageAlert(
  context: BackendContext,
  writer: Writer,
  { workspace, conversation, alert }: AlertRequest,
): Promise<void> {
  const { db } = context;
  const { type, message, actorId } = alert;
  const members =
    alert.recipients === 'online_members' ? await listMembersWithAccess(db, workspace.id) : [];
  const recipientIds = getRecipientIds(alert, members);
  const target = { type, conversation_id: conversation.id, message_id: message.id };
  const preview = actorId
    ? null
    : createPreview(message.event ? describeEventAnonymously(message.event) : message.body);
  // One id per conversation collapses its `new_message` rows.
  const rowId = deriveUuid(type === 'new_message' ? conversation.id : message.id);

  for (const memberId of recipientIds) {
    writer.set(
      getCollection(getMemberRef(db, workspace.id, memberId), 'notifications').doc(rowId),
      {
        ...target,
        id: rowId,
        member_id: memberId,
        read: false,
        created_at: message.created_at,
        visitor_label: conversation.visitor_label,
        actor_id: actorId,
        preview,
      },
    );
  }

  if (!context.pushSender || recipientIds.length === 0) return;
  const payload = {
    ...target,
    id: message.id,
    workspace_id: workspace.id,
    workspace_name: workspace.name,
    title: conversation.visitor_label,
    body: preview ?? '',
  };
  enqueueJob(db, writer, {
    key: message.id,
    task: {
      type: 'push',
      workspace_id: workspace.id,
      member_ids: recipientIds,
      actor_id: actorId,
      pref_name: getPrefName(alert),
      payload,
    },
    now: context.getTime(),
  });
}
