import { PermissionStatus } from 'expo';
import { getPermissionsAsync } from 'expo-notifications';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launchSignedInApp, openSettings, pressButton } from './support/app';

async function openSettingsWithoutPermission({
  canAskAgain,
}: {
  canAskAgain: boolean;
}): Promise<void> {
  jest.mocked(getPermissionsAsync).mockResolvedValue({
    status: PermissionStatus.DENIED,
    granted: false,
    expires: 'never',
    canAskAgain,
  });
  await launchSignedInApp();
  await openSettings();
}

test('Open Settings opens the system settings', async () => {
  const openSystemSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openSettingsWithoutPermission({ canAskAgain: false });

  await pressButton('Open Settings');

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

test('the permission is offered while the system can still show its prompt', async () => {
  await openSettingsWithoutPermission({ canAskAgain: true });

  expect(await screen.findByRole('button', { name: 'Allow notifications' })).toBeOnTheScreen();
});
