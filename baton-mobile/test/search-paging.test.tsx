import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchSignedInApp, layOutLists } from './support/app';
import { readDocument } from './support/fake-firestore';
import { removeEndpoints, setEndpoint } from './support/fake-server';
import { CONVERSATION_ID, CONVERSATION_PATH, VISITOR_NAME } from './support/fake-workspace';

function buildFirstPageResponse(): object {
  const hit = {
    conversation_id: CONVERSATION_ID,
    conversation: readDocument(CONVERSATION_PATH),
    message_id: null,
    snippet: VISITOR_NAME,
    highlights: [],
  };
  return { result: { hits: [hit], cursor: 'cursor-1', server_time: Date.now() } };
}

it('does not request a failed page again when the list reports its end again', async () => {
  await launchSignedInApp();
  setEndpoint('team', buildFirstPageResponse);
  fireEvent.changeText(screen.getByRole('searchbox'), VISITOR_NAME);
  await act(() => jest.advanceTimersByTimeAsync(500));
  removeEndpoints();
  await layOutLists();
  const footer = await screen.findByText('Couldn’t load more.', {}, { timeout: 5000 });
  const teamEndpoint = jest.fn(buildFirstPageResponse);
  setEndpoint('team', teamEndpoint);

  fireEvent(footer, 'endReached');
  await act(() => jest.advanceTimersByTimeAsync(500));

  expect(teamEndpoint).not.toHaveBeenCalled();
});
