import { teamCommandSchema } from '@baton/core/commands/team';
import type { BackendContext } from '../context';
import { assistMember } from '../services/ai-assist.service';
import { applyMemberCommand } from '../services/member-command.service';
import { searchConversations } from '../services/search.service';
import { parseCommand, type AuthenticatedRequest } from './callable';

export async function handleTeamCommand(
  context: BackendContext,
  { auth, data }: Pick<AuthenticatedRequest, 'auth' | 'data'>,
): Promise<object | void> {
  const command = parseCommand(teamCommandSchema, data);
  switch (command.command) {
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
  }
}
