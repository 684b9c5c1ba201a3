import type { PushPayload } from '@baton/core/models/notification';
import { act, screen } from 'expo-router/testing-library';
import { useConnectionStore } from '../store/connection.store';
import { createEmitter } from '../utils/emitter';
import { launchSignedInApp, pressButton } from './support/app';
import { readDocument, writeDocument } from './support/fake-firestore';
import { CONVERSATION_ID, CONVERSATION_PATH, MEMBER, VISITOR_NAME } from './support/fake-workspace';

const PUSH: PushPayload = {
  id: 'push-1',
  type: 'new_message',
  workspace_id: MEMBER.workspace_id,
  workspace_name: 'Fern & Field',
  conversation_id: CONVERSATION_ID,
  message_id: 'message-1',
  title: VISITOR_NAME,
  body: 'Any news?',
};

const pushes = createEmitter<PushPayload>();

function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(async () => {
  await launchSignedInApp({
    register: () => Promise.resolve(),
    unregister: () => Promise.resolve(),
    onReceive: pushes.subscribe,
  });
});

it('shows no second banner for a redelivered push', async () => {
  act(() => pushes.emit(PUSH));
  await pressButton('Close');

  act(() => pushes.emit(PUSH));

  expect(screen.queryByText(PUSH.body)).not.toBeOnTheScreen();
});

describe('in a conversation', () => {
  beforeEach(async () => {
    act(() => pushes.emit(PUSH));
    await pressButton(/Any news/);
    await advanceTime(1000);
  });

  it('disables every control while offline', () => {
    act(() => useConnectionStore.setState({ status: 'offline' }));

    for (const name of ['Take over', 'Assign', 'Status', 'Tags', 'Visitor info', /Catch me up/]) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
    expect(screen.getByRole('radio', { name: 'Human' })).toBeDisabled();
  });

  it('names the holder of a conversation that still needs a human', async () => {
    writeDocument(CONVERSATION_PATH, {
      ...readDocument(CONVERSATION_PATH),
      mode: 'human',
      assignee_id: MEMBER.id,
      holder_id: MEMBER.id,
      needs_human: 'human_requested',
      waiting_since: Date.now(),
      updated_at: Date.now(),
    });

    await advanceTime(0);

    expect(screen.getByText('You’re handling this')).toBeOnTheScreen();
  });

  it('disables Return to AI for 500 ms after it replaces Take over', async () => {
    const takeover = { mode: 'human', holder_id: 'member-2', updated_at: Date.now() };
    writeDocument(CONVERSATION_PATH, { ...readDocument(CONVERSATION_PATH), ...takeover });

    await advanceTime(0);
    expect(screen.getByRole('button', { name: 'Return to AI' })).toBeDisabled();
    await advanceTime(500);
    expect(screen.getByRole('button', { name: 'Return to AI' })).toBeEnabled();
  });
});
