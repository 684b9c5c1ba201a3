import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import type * as Linking from 'expo-linking';
import { writeDurableEntry } from '../lib/storage';
import { getSession } from '../store/session.store';
import type { PushChannel } from '../types/push';
import {
  findInboxHeading,
  launchApp,
  launchSignedInApp,
  pressButton,
  restartApp,
  signOutFromSettings,
  submitCredentials,
} from './support/app';
import { writeDocument } from './support/fake-firestore';
import { removeEndpoints, resetEndpoints, setEndpoint } from './support/fake-server';
import { ACCESS_PATH, CONVERSATION_ID } from './support/fake-workspace';

async function getUserStorageKeys(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => !key.includes('device-id'));
}

describe('restart', () => {
  it('restores the sign-in from AsyncStorage', async () => {
    await launchSignedInApp();

    await restartApp();

    expect(await findInboxHeading()).toBeOnTheScreen();
  });

  it('asks to sign in once AsyncStorage is erased', async () => {
    await launchSignedInApp();
    await AsyncStorage.clear();

    await restartApp();

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('opens the remembered workspace when no request succeeds', async () => {
    await launchSignedInApp();
    removeEndpoints();

    await restartApp();

    expect(await findInboxHeading()).toBeOnTheScreen();
  });

  it('opens the remembered workspace while requests receive no response', async () => {
    await launchSignedInApp();
    setEndpoint('accounts:lookup', () => new Promise(() => {}));
    setEndpoint('team', () => new Promise(() => {}));

    await restartApp();

    expect(await findInboxHeading()).toBeOnTheScreen();
  });
});

it('opens a conversation link that arrived on the sign-in screen', async () => {
  const addListener = jest.spyOn(
    jest.requireMock<typeof Linking>('expo-linking'),
    'addEventListener',
  );
  await launchApp();
  act(() => {
    for (const [, listener] of addListener.mock.calls)
      listener({ url: `baton://conversation/${CONVERSATION_ID}` });
  });

  await submitCredentials();

  expect(await screen.findByLabelText('Write a reply')).toBeOnTheScreen();
});

describe('a failed first load of the memberships', () => {
  beforeEach(async () => {
    setEndpoint('team', () => ({ error: { status: 'UNAVAILABLE' } }));
    await launchApp();
    await submitCredentials();
  });

  it('is not reported as an account without a workspace', async () => {
    expect(await screen.findByText('Couldn’t load your workspaces')).toBeOnTheScreen();
    expect(screen.queryByText('No active workspace for this account')).not.toBeOnTheScreen();
  });

  it('can be retried', async () => {
    await screen.findByText('Couldn’t load your workspaces');
    resetEndpoints();

    await pressButton('Retry');

    expect(await findInboxHeading()).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('leaves nothing of the user in AsyncStorage', async () => {
    await launchSignedInApp();
    expect(await getUserStorageKeys()).not.toEqual([]);

    await signOutFromSettings();

    expect(await getUserStorageKeys()).toEqual([]);
  });

  it('discards a write that arrives afterwards', async () => {
    await launchSignedInApp();
    const session = getSession();
    await signOutFromSettings();

    await writeDurableEntry(session, 'drafts', 'A late draft');

    expect(await getUserStorageKeys()).toEqual([]);
  });

  it('completes when the push channel never answers', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const pushChannel: PushChannel = {
      register: async () => {},
      unregister: jest.fn(() => new Promise<void>(() => {})),
      onReceive: () => () => {},
    };
    await launchSignedInApp(pushChannel);

    await signOutFromSettings();

    expect(pushChannel.unregister).toHaveBeenCalledTimes(1);
  });

  it('follows a join result that lacks the remembered workspace', async () => {
    await launchSignedInApp();
    setEndpoint('team', () => ({ result: { memberships: [], server_time: Date.now() } }));

    await restartApp();

    expect(await screen.findByRole('alert')).toHaveTextContent(/Your access was removed/);
  });

  it('follows the deletion of the access record', async () => {
    await launchSignedInApp();

    writeDocument(ACCESS_PATH, null);

    expect(await screen.findByRole('alert')).toHaveTextContent(/Your access was removed/);
  });
});
