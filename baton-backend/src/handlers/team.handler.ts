import { teamCommandSchema } from '@baton/core/commands/team';
import type { BackendContext } from '../context';
import { assistMember } from '../services/ai-assist.service';
import { completeDeletion, requestDeletion } from '../services/deletion.service';
import { inviteMember, resendInvitation } from '../services/invitation.service';
import { joinWorkspaces } from '../services/join.service';
import { applyMemberCommand } from '../services/member-command.service';
import { removeMember, setRole } from '../services/member.service';
import { searchConversations } from '../services/search.service';
import { createTag, deleteTag, updateTag } from '../services/tag.service';
import { updateWorkspace } from '../services/workspace.service';
import { parseCommand, requireUid } from './callable';

export async function handleTeamCommand(
  context: BackendContext,
  { auth, data }: { auth?: { uid: string }; data: unknown },
): Promise<object | void> {
  const uid = requireUid(auth);
  const command = parseCommand(teamCommandSchema, data);
  switch (command.command) {
    case 'join':
      return joinWorkspaces(context, uid);
    case 'sendMessage':
    case 'takeOver':
    case 'returnToAi':
    case 'assign':
    case 'setStatus':
    case 'addTag':
    case 'removeTag':
      return applyMemberCommand(context, uid, command);
    case 'summarize':
    case 'suggestReply':
      return assistMember(context, uid, command);
    case 'search':
      return searchConversations(context, uid, command);
    case 'inviteMember':
      return inviteMember(context, uid, command);
    case 'resendInvitation':
      return resendInvitation(context, uid, command);
    case 'setRole':
      return setRole(context, uid, command);
    case 'removeMember':
      return removeMember(context, uid, command);
    case 'requestDeletion':
      return requestDeletion(context, uid, command);
    case 'completeDeletion':
      return completeDeletion(context, uid, command);
    case 'createTag':
      return createTag(context, uid, command);
    case 'updateTag':
      return updateTag(context, uid, command);
    case 'deleteTag':
      return deleteTag(context, uid, command);
    case 'updateWorkspace':
      return updateWorkspace(context, uid, command);
  }
}
