import { randomUUID } from 'node:crypto';
import type { ReleaseDeviceRequest } from '@baton/core/commands/device';
import type { TeamCommand, TeamCommandName, TeamResponse } from '@baton/core/commands/team';
import type {
  VisitorCommand,
  VisitorCommandName,
  VisitorResponse,
} from '@baton/core/commands/visitor';
import { parseRefusal } from '@baton/core/errors';
import type { User } from 'firebase/auth';
import { getFunctionUrl, type Stack } from '../stack/stack';

/** A command's fields. Those that the runner fills in are optional. */
export type CommandFields<Command> = Omit<Command, 'command' | DefaultedField> &
  Partial<Record<DefaultedField, string>>;
type DefaultedField = 'client_id' | 'widget_key' | 'workspace_id';

/** Sends a `team` command. Rejects with a `RefusalError` if the server refuses it. */
export type TeamCommandRunner = <Name extends TeamCommandName>(
  command: Name,
  fields: CommandFields<TeamCommand<Name>>,
) => Promise<TeamResponse<Name>>;

/** Sends a `visitor` command. Rejects with a `RefusalError` if the server refuses it. */
export type VisitorCommandRunner = <Name extends VisitorCommandName>(
  command: Name,
  fields: CommandFields<VisitorCommand<Name>>,
) => Promise<VisitorResponse>;

interface Caller {
  stack: Stack;
  user: User;
  /** Additional request headers, such as `User-Agent`. */
  headers?: Record<string, string>;
}

export function createTeamCommandRunner(caller: Caller, workspaceId?: string): TeamCommandRunner {
  return (command, fields) =>
    sendCommand(caller, 'team', { command, workspace_id: workspaceId, ...fields });
}

export function createVisitorCommandRunner(
  caller: Caller,
  widgetKey: string,
): VisitorCommandRunner {
  return (command, fields) =>
    sendCommand(caller, 'visitor', { command, widget_key: widgetKey, ...fields });
}

export function sendDeviceRelease(caller: Caller, request: ReleaseDeviceRequest): Promise<unknown> {
  return sendCommand(caller, 'releaseDevice', request);
}

/** Uses the callable protocol directly, because `httpsCallable` cannot set request headers. */
async function sendCommand<Result>(
  { stack, user, headers }: Caller,
  functionName: 'team' | 'visitor' | 'releaseDevice',
  command: object,
): Promise<Result> {
  const response = await fetch(getFunctionUrl(stack, functionName), {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${await user.getIdToken()}`,
      'Content-Type': 'application/json',
      ...headers,
    },
    body: JSON.stringify({ data: { client_id: randomUUID(), ...command } }),
  });
  const body = (await response.json()) as { result: Result; error?: object };
  if (response.ok) return body.result;
  throw (
    parseRefusal(Object.assign(new Error(), body.error)) ??
    new Error(`${functionName} responded with HTTP ${response.status}: ${JSON.stringify(body)}`)
  );
}
