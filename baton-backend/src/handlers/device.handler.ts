import { releaseDeviceSchema } from '@baton/core/commands/device';
import type { BackendContext } from '../context';
import { deleteDeviceSubscriptions } from '../services/push.service';
import { parseCommand } from './callable';

/** Requires no sign-in, because a device calls it after its user has signed out. */
export function handleReleaseDevice(
  context: BackendContext,
  { data }: { data: unknown },
): Promise<void> {
  return deleteDeviceSubscriptions(context, parseCommand(releaseDeviceSchema, data).device_id);
}
