import { screen } from '@testing-library/react-native';
import { writeDurableEntry } from '../lib/storage';
import { getDraft, updateDraft } from '../store/draft.store';
import { getSession } from '../store/session.store';
import { buildOutgoingMessage } from './message-builders';
import { launchSignedInApp, openSettings, pressButton } from './support/app';
import { CONVERSATION_ID } from './support/fake-workspace';

beforeEach(async () => {
  await launchSignedInApp();
  await openSettings();
});

it('asks before a sign-out erases an unsent message', async () => {
  await writeDurableEntry(getSession(), 'outbox', [buildOutgoingMessage('unsent')]);

  await pressButton('Sign out');

  expect(await screen.findByRole('heading', { name: 'Discard unsent text?' })).toBeOnTheScreen();
});

it('does not ask about a draft of only white space', async () => {
  updateDraft(CONVERSATION_ID, { kind: 'note', note: ' \n' });

  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

describe('a sign-out with a draft', () => {
  beforeEach(async () => {
    updateDraft(CONVERSATION_ID, { reply: 'Let me check.' });
    await pressButton('Sign out');
  });

  it('keeps the draft when cancelled', async () => {
    await pressButton('Cancel');

    expect(getDraft(CONVERSATION_ID).reply).toBe('Let me check.');
  });

  it('completes when confirmed', async () => {
    await pressButton('Discard and sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
