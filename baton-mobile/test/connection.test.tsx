import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useConnectionStore } from '../store/connection.store';
import { launchSignedInApp, openSettings } from './support/app';

it('announces a lost connection once, although two screens show its banner', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await launchSignedInApp();
  await openSettings();

  act(() => useConnectionStore.setState({ status: 'reconnecting' }));

  expect(announce.mock.calls).toEqual([['Reconnecting…']]);
});
