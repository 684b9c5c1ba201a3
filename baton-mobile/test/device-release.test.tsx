import { waitFor } from '@testing-library/react-native';
import type { PushChannel } from '../types/push';
import {
  findInboxHeading,
  launchSignedInApp,
  restartApp,
  signOutFromSettings,
  submitCredentials,
} from './support/app';
import { removeEndpoints, resetEndpoints, setEndpoint } from './support/fake-server';

let registeredIds: string[];
let releasedIds: string[];
let pushChannel: PushChannel;

function restoreServer(): void {
  resetEndpoints();
  setEndpoint('releaseDevice', (body) => {
    releasedIds.push((JSON.parse(body) as { data: { device_id: string } }).data.device_id);
    return { result: {} };
  });
}

beforeEach(async () => {
  registeredIds = [];
  releasedIds = [];
  pushChannel = {
    register: async (deviceId) => void registeredIds.push(deviceId),
    unregister: jest.fn(async () => {}),
    onReceive: () => () => {},
  };
  restoreServer();
  await launchSignedInApp(pushChannel);
  await waitFor(() => expect(registeredIds).not.toEqual([]));
});

describe('after a sign-out that could not reach the server', () => {
  beforeEach(async () => {
    removeEndpoints();
    await signOutFromSettings();
    restoreServer();
  });

  it('a retry releases the device', async () => {
    await waitFor(() => expect(releasedIds).toContain(registeredIds[0]), { timeout: 5000 });
  });

  it('a restart releases the device', async () => {
    await restartApp(pushChannel);

    await waitFor(() => expect(releasedIds).toContain(registeredIds[0]));
  });

  it('the next sign-in registers another device id', async () => {
    await submitCredentials();

    await waitFor(() => expect(new Set(registeredIds).size).toBe(2));
  });
});

describe('an expired sign-in', () => {
  beforeEach(async () => {
    setEndpoint('accounts:lookup', () => ({ error: { message: 'USER_DISABLED' } }));
    await restartApp(pushChannel);
  });

  it('releases the device', async () => {
    await waitFor(() => expect(releasedIds).toContain(registeredIds[0]));
  });

  it('unregisters the push channel', async () => {
    await waitFor(() => expect(pushChannel.unregister).toHaveBeenCalledTimes(1));
  });
});

it('a restart while signed in does not release the device', async () => {
  await restartApp(pushChannel);
  await findInboxHeading();

  expect(releasedIds).toEqual([]);
});
