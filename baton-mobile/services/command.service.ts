import type { ReleaseDeviceRequest } from '@baton/core/commands/device';
import type { TeamCommand, TeamCommandName, TeamResponse } from '@baton/core/commands/team';
import { isRefusal, parseRefusal } from '@baton/core/errors';
import { httpsCallable } from 'firebase/functions';
import { getDependencies } from '../lib/dependencies';
import { recordServerTime } from '../lib/server-clock';
import { createEmitter } from '../utils/emitter';
import { revalidateAuthUser } from './auth.service';

export interface CallOptions {
  /** Milliseconds. */
  timeout: number;
}

// Exceeds the server's 30 s AI timeout. The SDK's default would keep a spinner up for 70 s.
const DEFAULT_CALL_OPTIONS: CallOptions = { timeout: 35_000 };

const callFailures = createEmitter();

/** Notifies when a call fails without a refusal, which may indicate a lost connection. */
export const subscribeToCallFailures = callFailures.subscribe;

/** Calls the `team` function. Rejects with a `RefusalError` if the server refuses the command. */
export async function callTeam<Name extends TeamCommandName>(
  command: TeamCommand<Name>,
  options: CallOptions = DEFAULT_CALL_OPTIONS,
): Promise<TeamResponse<Name>> {
  const team = httpsCallable<TeamCommand<Name>, TeamResponse<Name>>(
    getDependencies().functions,
    'team',
    options,
  );
  try {
    const requestedAt = Date.now();
    const { data } = await team(command);
    recordServerTime(data.server_time, requestedAt);
    return data;
  } catch (error: unknown) {
    const refusal = parseRefusal(error);
    // The SDK omits a token that it failed to refresh, so this refusal alone is no reason to sign out.
    if (isRefusal(refusal, 'UNAUTHENTICATED')) void revalidateAuthUser();
    if (!refusal) callFailures.emit();
    throw refusal ?? error;
  }
}

/** Deletes the push subscriptions of `deviceId`. It needs no signed-in user. */
export async function callReleaseDevice(deviceId: string): Promise<void> {
  const releaseDevice = httpsCallable<ReleaseDeviceRequest>(
    getDependencies().functions,
    'releaseDevice',
    DEFAULT_CALL_OPTIONS,
  );
  await releaseDevice({ device_id: deviceId });
}
