import { fireEvent, screen } from '@testing-library/react-native';
import { launchSignedInApp, layOutLists, pressButton } from './support/app';
import { readDocument } from './support/fake-firestore';
import {
  CONVERSATION_PATH,
  MEMBER,
  VISITOR_NAME,
  VISITOR_QUESTION,
} from './support/fake-workspace';

beforeEach(async () => {
  await launchSignedInApp();
  await layOutLists();
  await pressButton(new RegExp(VISITOR_NAME));
  await layOutLists();
});

it('opens a conversation from its inbox row', async () => {
  expect(await screen.findByText(VISITOR_QUESTION)).toBeOnTheScreen();
});

it('takes over from the AI and sends a reply after confirmation', async () => {
  fireEvent.changeText(await screen.findByLabelText('Write a reply'), 'Let me check.');

  await pressButton('Send');
  await pressButton('Take over and send');

  expect(await screen.findByRole('button', { name: 'Return to AI' })).toBeOnTheScreen();
  expect(readDocument(CONVERSATION_PATH)).toMatchObject({
    holder_id: MEMBER.id,
    last_message_preview: 'Let me check.',
  });
});

it.each([
  ['Assign', /Ana Reyes/],
  ['Tags', /New tag/],
])('opens the %s sheet', async (buttonName, expectedText) => {
  await pressButton(buttonName);

  // The mocked sheet has no portal, so it renders inside the screen that an open sheet hides.
  expect(await screen.findByText(expectedText, { includeHiddenElements: true })).toBeOnTheScreen();
});
