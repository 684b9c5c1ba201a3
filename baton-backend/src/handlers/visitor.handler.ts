import { isIP } from 'node:net';
import { visitorCommandSchema, type VisitorResult } from '@baton/core/commands/visitor';
import type { CallableRequest, Request } from 'firebase-functions/https';
import type { BackendContext } from '../context';
import { applyVisitorCommand } from '../services/visitor-command.service';
import { parseCommand, requireUid } from './callable';

const MAX_USER_AGENT_LENGTH = 400;

export function handleVisitorCommand(
  context: BackendContext,
  { auth, data, rawRequest }: CallableRequest<unknown>,
): Promise<VisitorResult> {
  const caller = {
    uid: requireUid(auth),
    ipAddress: getIpAddress(rawRequest),
    userAgent: rawRequest.get('user-agent')?.slice(0, MAX_USER_AGENT_LENGTH) ?? null,
  };
  return applyVisitorCommand(context, caller, parseCommand(visitorCommandSchema, data));
}

/** Google's front end appends the peer's address. A caller can forge every earlier entry. */
function getIpAddress(request: Request): string | null {
  const address =
    request.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? request.socket.remoteAddress;
  return address && isIP(address) ? address : null;
}
