import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useConnectionStore } from '../store/connection.store';
import { useDirectoryStore } from '../store/directory.store';
import { launchSignedInApp, layOutLists, openSettings, pressButton } from './support/app';
import { VISITOR_NAME } from './support/fake-workspace';

it('announces a lost connection once, although two screens show its banner', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await launchSignedInApp();
  await openSettings();

  act(() => useConnectionStore.setState({ status: 'reconnecting' }));

  expect(announce.mock.calls).toEqual([['Reconnecting…']]);
});

it.each(['Team', 'Tags', 'Workspace Settings'])(
  'says that %s needs a connection when nothing is cached',
  async (screenName) => {
    await launchSignedInApp();
    await openSettings();
    act(() => {
      useConnectionStore.setState({ status: 'offline' });
      useDirectoryStore.setState(useDirectoryStore.getInitialState());
    });

    await pressButton(screenName);

    expect(screen.getByText('This will load once you’re connected.')).toBeOnTheScreen();
  },
);

it('keeps the banner above search results until the finger has lifted', async () => {
  await launchSignedInApp();
  await layOutLists();
  act(() => useConnectionStore.setState({ status: 'reconnecting' }));
  fireEvent.changeText(screen.getByRole('searchbox'), VISITOR_NAME);
  await act(() => jest.advanceTimersByTimeAsync(500));
  await layOutLists();
  const row = await screen.findByRole('button', { name: new RegExp(VISITOR_NAME) });
  fireEvent(row, 'touchStart');

  act(() => useConnectionStore.setState({ status: 'live' }));

  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  fireEvent(row, 'touchEnd');
  await screen.findByText('Searching all conversations');
  expect(screen.queryByText('Reconnecting…')).toBeNull();
});
