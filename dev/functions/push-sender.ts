import type { PushSender } from '@baton/backend/clients/push.client';
import { getMemberCollectionPath } from '@baton/core/paths';
import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';

/** Writes each push to `last_push` on the subscription, where the dev app's channel listens. */
export function createPushSender(firestore: Firestore): PushSender {
  return {
    async sendPush({ member_id, device_id }, payload) {
      const path = getMemberCollectionPath(payload.workspace_id, member_id, 'push_subscriptions');
      try {
        await firestore.collection(path).doc(device_id).update({ last_push: payload });
      } catch (error) {
        const isUnregistered =
          error instanceof Error && 'code' in error && error.code === GrpcStatus.NOT_FOUND;
        if (!isUnregistered) throw error;
      }
    },
  };
}
