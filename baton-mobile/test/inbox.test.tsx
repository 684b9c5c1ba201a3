import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';
import * as connectionService from '../services/connection.service';
import { launchSignedInApp, layOutLists } from './support/app';
import { setEndpoint } from './support/fake-server';
import { VISITOR_NAME } from './support/fake-workspace';

beforeEach(async () => {
  await launchSignedInApp();
  await layOutLists();
});

function findRow(): ReturnType<typeof screen.findByRole> {
  return screen.findByRole('button', { name: new RegExp(VISITOR_NAME) });
}

describe('inbox', () => {
  it('offers the quick actions to a screen reader', async () => {
    const { accessibilityActions } = (await findRow()).props;

    expect(accessibilityActions).toMatchObject([
      { label: 'Take over' },
      { label: 'Assign to me' },
      { label: 'Resolve' },
    ]);
  });

  it('sends the command of an accessibility action', async () => {
    const teamEndpoint = jest.fn(() => new Promise<object>(() => undefined));
    setEndpoint('team', teamEndpoint);

    fireEvent(await findRow(), 'accessibilityAction', { nativeEvent: { actionName: 'takeOver' } });

    await waitFor(() =>
      expect(teamEndpoint).toHaveBeenCalledWith(expect.stringContaining('"command":"takeOver"')),
    );
  });

  it('reconnects on pull to refresh', async () => {
    const resetConnection = jest.spyOn(connectionService, 'resetConnection');

    await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

    expect(resetConnection).toHaveBeenCalledTimes(1);
  });
});
