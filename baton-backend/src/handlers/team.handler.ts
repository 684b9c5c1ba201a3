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
import { parseCommand, type AuthenticatedRequest } from './callable';

export async function handleTeamCommand(
  context: BackendContext,
  { auth, data }: Pick<AuthenticatedRequest, 'auth' | 'data'>,
): Promise<object | void> {
  const command = parseCommand(teamCommandSchema, data);
  switch (command.command) {
    case 'join':
      return joinWorkspaces(context, auth.uid);
    case 'sendMessage':
    case 'takeOver':
    case 'returnToAi':
    case 'assign':
    case 'setStatus':
    case 'addTag':
    case 'removeTag':
      return applyMemberCommand(context, auth.uid, command);
    case 'summarize':
    case 'suggestReply':
      return assistMember(context, auth.uid, command);
    case 'search':
      return searchConversations(context, auth.uid, command);
    case 'inviteMember':
      return inviteMember(context, auth.uid, command);
    case 'resendInvitation':
      return resendInvitation(context, auth.uid, command);
    case 'setRole':
      return setRole(context, auth.uid, command);
    case 'removeMember':
      return removeMember(context, auth.uid, command);
    case 'requestDeletion':
      return requestDeletion(context, auth.uid, command);
    case 'completeDeletion':
      return completeDeletion(context, auth.uid, command);
    case 'createTag':
      return createTag(context, auth.uid, command);
    case 'updateTag':
      return updateTag(context, auth.uid, command);
    case 'deleteTag':
      return deleteTag(context, auth.uid, command);
    case 'updateWorkspace':
      return updateWorkspace(context, auth.uid, command);
  }
}
