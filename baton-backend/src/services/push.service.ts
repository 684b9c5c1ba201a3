import { FORMER_MEMBER_NAME } from '@baton/core/models/member';
import type { DevicePushSubscription, PushPayload } from '@baton/core/models/notification';
import { isPushEnabled } from '@baton/core/notifications/eligibility';
import { SINGLETON_ID } from '@baton/core/paths';
import { isolateDirection } from '@baton/core/text/direction';
import type { Firestore } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { deleteInPages } from '../repositories/bulk-update';
import type { TaskOf } from '../repositories/job.repository';
import { getCollection, getCollectionGroup, getMemberRef } from '../repositories/references';
import { readQuery } from '../repositories/unit-of-work';

const MAX_DEVICES_PER_MEMBER = 20;

/** Sends to every eligible device, then rejects if any failed, so that the job is retried. */
export async function deliverPushes(
  { db, pushSender }: BackendContext,
  task: TaskOf<'push'>,
): Promise<void> {
  if (!pushSender) return;
  const [payload, subscriptions] = await Promise.all([
    completePayload(db, task),
    Promise.all(task.member_ids.map((memberId) => listEligibleSubscriptions(db, task, memberId))),
  ]);
  const results = await Promise.allSettled(
    subscriptions.flat().map(async (subscription) => pushSender.sendPush(subscription, payload)),
  );
  const errors = results
    .filter((result) => result.status === 'rejected')
    .map((result): unknown => result.reason);
  if (errors.length > 0)
    throw new AggregateError(
      errors,
      `sendPush failed for ${errors.length} of ${results.length} devices.`,
    );
}

/** Deletes the device's subscriptions in every workspace. */
export function deleteDeviceSubscriptions({ db }: BackendContext, deviceId: string): Promise<void> {
  return deleteInPages(
    getCollectionGroup(db, 'push_subscriptions').where('device_id', '==', deviceId),
  );
}

/** Adds the actor's name at delivery, so that the stored job contains no member name. */
async function completePayload(
  db: Firestore,
  { workspace_id, actor_id, payload }: TaskOf<'push'>,
): Promise<PushPayload> {
  if (!actor_id) return payload;
  const actor = (await getMemberRef(db, workspace_id, actor_id).get()).data();
  const action =
    payload.type === 'mention' ? 'mentioned you in a note' : 'assigned this chat to you';
  const actorName = isolateDirection(actor?.display_name ?? FORMER_MEMBER_NAME);
  return { ...payload, body: `${actorName} ${action}` };
}

async function listEligibleSubscriptions(
  db: Firestore,
  { workspace_id, pref_name }: TaskOf<'push'>,
  memberId: string,
): Promise<DevicePushSubscription[]> {
  const memberRef = getMemberRef(db, workspace_id, memberId);
  const [prefs, subscriptions] = await Promise.all([
    getCollection(memberRef, 'prefs').doc(SINGLETON_ID).get(),
    readQuery(
      getCollection(memberRef, 'push_subscriptions')
        .orderBy('updated_at', 'desc')
        .limit(MAX_DEVICES_PER_MEMBER),
    ),
  ]);
  return isPushEnabled(pref_name, prefs.data() ?? null) ? subscriptions : [];
}
