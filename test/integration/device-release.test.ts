import { randomUUID } from 'node:crypto';
import { handleReleaseDevice } from '@baton/backend/handlers/device.handler';
import { describe, expect, it } from 'vitest';
import { createInProcessBackend } from '../support/backend';
import { writePushSubscription } from '../support/push';

const { context } = createInProcessBackend();

/** Registers the device for a new member of a new workspace. */
const registerDevice = (device_id: string) =>
  writePushSubscription(context.db, randomUUID(), randomUUID(), { device_id });
const releaseDevice = (device_id: string) => handleReleaseDevice(context, { data: { device_id } });

describe('releaseDevice', () => {
  it('deletes the device’s subscriptions in every workspace', async () => {
    const deviceId = randomUUID();
    const refs = [await registerDevice(deviceId), await registerDevice(deviceId)];

    await releaseDevice(deviceId);

    const snapshots = await context.db.getAll(...refs);
    expect(snapshots.map(({ exists }) => exists)).toEqual([false, false]);
  });

  it('keeps another device’s subscription', async () => {
    const ref = await registerDevice(randomUUID());

    await releaseDevice(randomUUID());

    expect((await ref.get()).exists).toBe(true);
  });

  it('refuses an id that is short enough to guess', () => {
    expect(() => releaseDevice('phone')).toThrow('device_id');
  });
});
