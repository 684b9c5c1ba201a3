import { getConversationCollectionPath } from '@baton/core/paths';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import * as messageService from '../services/message.service';
import { buildMessageRange } from './message-builders';
import { launchSignedInApp, layOutLists, pressButton } from './support/app';
import { writeDocument } from './support/fake-firestore';
import { CONVERSATION_ID, MEMBER, VISITOR_NAME } from './support/fake-workspace';

const fetchMessageRange = jest.spyOn(messageService, 'fetchMessageRange');

async function fireStartReached(): Promise<void> {
  const list = within(screen.getByLabelText('Messages')).UNSAFE_getByType(ScrollView);
  await act(async () => fireEvent(list, 'startReached'));
}

describe('a failed page of older messages', () => {
  beforeEach(async () => {
    const path = getConversationCollectionPath(MEMBER.workspace_id, CONVERSATION_ID, 'messages');
    for (const message of buildMessageRange(2, 60)) {
      writeDocument(`${path}/${message.client_id}`, message);
    }
    fetchMessageRange.mockRejectedValue(new Error('unavailable'));
    await launchSignedInApp();
    await layOutLists();
    await pressButton(new RegExp(VISITOR_NAME));
    await layOutLists();
    await fireStartReached();
    await screen.findByText('Couldn’t load more messages.');
    fetchMessageRange.mockClear();
  });

  it('is not requested again when the list reports its start again', async () => {
    await fireStartReached();

    expect(fetchMessageRange).not.toHaveBeenCalled();
  });

  it('is requested again on Retry', async () => {
    await pressButton('Retry');

    expect(fetchMessageRange).toHaveBeenCalledTimes(1);
  });
});
