import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { launchSignedInApp, layOutLists, pressButton } from './support/app';
import { VISITOR_NAME } from './support/fake-workspace';

async function openConversationWithKeyboard({
  visibleHeight,
}: {
  visibleHeight: number;
}): Promise<void> {
  jest.mocked(useKeyboardState).mockReturnValue({
    ...KeyboardController.state(),
    isVisible: true,
    height: Dimensions.get('window').height - visibleHeight,
  });
  await launchSignedInApp();
  await layOutLists();
  await pressButton(new RegExp(VISITOR_NAME));
  await screen.findByLabelText('Write a reply');
}

it('hides the action bar above the keyboard of a small phone', async () => {
  await openConversationWithKeyboard({ visibleHeight: 407 });

  expect(screen.queryByRole('button', { name: 'Assign' })).not.toBeOnTheScreen();
});

it('keeps the action bar above the keyboard of a large phone', async () => {
  await openConversationWithKeyboard({ visibleHeight: 508 });

  expect(screen.getByRole('button', { name: 'Assign' })).toBeOnTheScreen();
});
