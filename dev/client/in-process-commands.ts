import { randomUUID } from 'node:crypto';
import type { BackendContext } from '@baton/backend/context';
import { parseCommand } from '@baton/backend/handlers/callable';
import { handleTeamCommand } from '@baton/backend/handlers/team.handler';
import { applyVisitorCommand } from '@baton/backend/services/visitor-command.service';
import type { VisitorCaller } from '@baton/backend/services/visitor-profile.service';
import type { TeamResponse } from '@baton/core/commands/team';
import { visitorCommandSchema } from '@baton/core/commands/visitor';
import type { TeamCommandRunner, VisitorCommandRunner } from './commands';

// These runners call the backend in the current process, so the caller controls its context.

export function createInProcessTeamRunner(
  context: BackendContext,
  auth: { uid: string },
  workspaceId?: string,
): TeamCommandRunner {
  return async (command, fields) => {
    const data = { command, workspace_id: workspaceId, client_id: randomUUID(), ...fields };
    const result = await handleTeamCommand(context, { auth, data });
    return { ...result, server_time: context.getTime() } as TeamResponse<typeof command>;
  };
}

export function createInProcessVisitorRunner(
  context: BackendContext,
  caller: VisitorCaller,
  widgetKey: string,
): VisitorCommandRunner {
  return async (command, fields) => {
    const data = { command, widget_key: widgetKey, client_id: randomUUID(), ...fields };
    const result = await applyVisitorCommand(
      context,
      caller,
      parseCommand(visitorCommandSchema, data),
    );
    return { ...result, server_time: context.getTime() };
  };
}
