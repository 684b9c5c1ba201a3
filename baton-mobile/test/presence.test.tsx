import { getConversationCollectionPath } from '@baton/core/paths';
import { act, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { launchSignedInApp, layOutLists, pressButton } from './support/app';
import { readDocument } from './support/fake-firestore';
import { CONVERSATION_ID, MEMBER, VISITOR_NAME } from './support/fake-workspace';

const PRESENCE_PATH = `${getConversationCollectionPath(MEMBER.workspace_id, CONVERSATION_ID, 'presence')}/${MEMBER.user_id}`;

function setAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
}

it('stops viewing a conversation in the background, where Android runs no timers', async () => {
  await launchSignedInApp();
  await layOutLists();
  await pressButton(new RegExp(VISITOR_NAME));
  await waitFor(() => expect(readDocument(PRESENCE_PATH)).toMatchObject({ is_viewing: true }));

  await act(async () => setAppState('background'));

  expect(readDocument(PRESENCE_PATH)).toMatchObject({ is_viewing: false });
});
