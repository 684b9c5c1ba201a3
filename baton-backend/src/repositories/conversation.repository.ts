import { getNextUpdateTime } from '@baton/core/conversation/state';
import type { Conversation } from '@baton/core/models/conversation';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { requireData, writeIfUnchanged, type Writer } from './unit-of-work';

/** Stages a change that appends no message, so the inbox order and unread state are unaffected. */
export function patchConversation(
  writer: Writer,
  snapshot: DocumentSnapshot<Conversation>,
  fields: Partial<Conversation>,
  now: number,
): void {
  writeIfUnchanged(writer, snapshot, {
    ...fields,
    updated_at: getNextUpdateTime(requireData(snapshot), now),
  });
}
