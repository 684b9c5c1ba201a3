import { z } from 'zod';
import { CLIENT_ID_LENGTH } from '../client-id';
import { idSchema } from '../models/fields';

/** `device_id` is the only credential, so an id that is short enough to guess is refused. */
export const releaseDeviceSchema = z.object({ device_id: idSchema.min(CLIENT_ID_LENGTH) });
export type ReleaseDeviceRequest = z.infer<typeof releaseDeviceSchema>;
