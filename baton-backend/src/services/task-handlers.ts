import type { BackendContext } from '../context';
import type { Task } from '../repositories/job.repository';
import { failAiTurn, runAiTurn } from './ai-turn.service';
import { eraseMember } from './erasure.service';
import { recordDelivery, sendInvitation } from './invitation-mail.service';
import { releaseAllConversations } from './member-release.service';
import { deliverPushes } from './push.service';
import { detachTag } from './tag.service';
import { locateVisitor, relabelConversations } from './visitor-profile.service';

/** Every task rereads the current state, so it may run twice, late or out of order. */
export function runTask(context: BackendContext, task: Task): Promise<void> {
  switch (task.type) {
    case 'ai_turn':
      return runAiTurn(context, task);
    case 'push':
      return deliverPushes(context, task);
    case 'locate_visitor':
      return locateVisitor(context, task);
    case 'relabel_conversations':
      return relabelConversations(context, task);
    case 'send_invitation':
      return sendInvitation(context, task);
    case 'release_member':
      return releaseAllConversations(context, task);
    case 'erase_member':
      return eraseMember(context, task);
    case 'detach_tag':
      return detachTag(context, task);
  }
}

/** Shows users that `task` has failed its last attempt. */
export async function reportTaskFailure(context: BackendContext, task: Task): Promise<void> {
  if (task.type === 'ai_turn') await failAiTurn(context, task);
  if (task.type === 'send_invitation') await recordDelivery(context, task, 'failed');
}
