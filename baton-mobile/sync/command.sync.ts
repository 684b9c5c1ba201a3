import type { TeamCommand, TeamCommandName, TeamResponse } from '@baton/core/commands/team';
import { isRefusal } from '@baton/core/errors';
import { createClientId } from '../lib/client-id';
import { SessionEndedError } from '../lib/errors';
import { callTeam, type CallOptions } from '../services/command.service';
import { getSession, isCurrentSession } from '../store/session.store';
import { handleAccessRemoved } from './session.sync';

type WorkspaceCommandName = Exclude<TeamCommandName, 'join'>;

export type CommandFields<Name extends WorkspaceCommandName> = Omit<
  TeamCommand<Name>,
  'command' | 'workspace_id' | 'client_id'
> & { client_id?: string };

/**
 * Runs a command in the active workspace. Rejects with `RefusalError` if the server refuses it, and
 * with `SessionEndedError` if a sign-out, removal or workspace switch precedes the response.
 */
export async function runCommand<Name extends WorkspaceCommandName>(
  name: Name,
  fields: CommandFields<Name>,
  options?: CallOptions,
): Promise<TeamResponse<Name>> {
  const session = getSession();
  const command: object = {
    ...fields,
    command: name,
    workspace_id: session.workspaceId,
    client_id: fields.client_id ?? createClientId(),
  };
  try {
    const response = await callTeam(command as TeamCommand<Name>, options);
    if (isCurrentSession(session)) return response;
  } catch (error: unknown) {
    if (isCurrentSession(session)) {
      if (!isRefusal(error, 'ACCESS_REMOVED')) throw error;
      void handleAccessRemoved();
    }
  }
  throw new SessionEndedError();
}
