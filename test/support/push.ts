import { getMemberRef } from '@baton/backend/repositories/references';
import { pushPayloadSchema, pushSubscriptionSchema } from '@baton/core/models/notification';
import { getMemberCollectionPath } from '@baton/core/paths';
import type { DocumentData, DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { readCollection } from './store';

const storedSubscriptionSchema = pushSubscriptionSchema.extend({
  last_push: pushPayloadSchema.optional(),
});

export function readPushSubscriptions(
  workspaceId: string,
  memberId: string,
): Promise<z.infer<typeof storedSubscriptionSchema>[]> {
  const path = getMemberCollectionPath(workspaceId, memberId, 'push_subscriptions');
  return readCollection(path, storedSubscriptionSchema);
}

/** Registers a device for the member. `senderFields` stands for what a push sender stores. */
export async function writePushSubscription(
  db: Firestore,
  workspaceId: string,
  memberId: string,
  senderFields: DocumentData = {},
): Promise<DocumentReference> {
  const ref = getMemberRef(db, workspaceId, memberId).collection('push_subscriptions').doc('phone');
  await ref.set({
    member_id: memberId,
    device_id: 'phone',
    push_id: 'push-id',
    platform: 'ios',
    updated_at: new Date(),
    ...senderFields,
  });
  return ref;
}
