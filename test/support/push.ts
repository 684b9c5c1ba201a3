import { pushPayloadSchema, pushSubscriptionSchema } from '@baton/core/models/notification';
import { getMemberCollectionPath } from '@baton/core/paths';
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
