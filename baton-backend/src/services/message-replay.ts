import { RefusalError } from '@baton/core/errors';
import type { Message } from '@baton/core/models/message';

/**
 * True if `storedMessage`, read under the command's `client_id`, is the caller's own.
 * Refuses the command if it is another sender's. `memberId` is null for the visitor.
 */
export function isMessageReplay(
  storedMessage: Message | undefined,
  memberId: string | null,
): boolean {
  if (!storedMessage) return false;
  if (storedMessage.sender_member_id === memberId) return true;
  throw new RefusalError(
    { code: 'INVALID_INPUT', field: 'client_id' },
    'Another sender has already used that message id.',
  );
}
