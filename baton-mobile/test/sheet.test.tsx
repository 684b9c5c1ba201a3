import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { BackHandler, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { AppProviders } from '../components/layout/AppProviders';
import { Field } from '../components/ui/Field';
import { Sheet } from '../components/ui/Sheet';
import { useSheetDiscardGuard } from '../components/ui/SheetContext';

// The library's mock has no portal.
jest.unmock('@gorhom/bottom-sheet');

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
const handleClose = jest.fn();

function NameForm({ isDirty }: { isDirty: boolean }): ReactElement {
  useSheetDiscardGuard(isDirty);
  return <Field label="Name" />;
}

async function renderSheet({ isDirty }: { isDirty: boolean }): Promise<void> {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <AppProviders>
        <Text>Tags</Text>
        <Sheet isOpen title="Rename" onClose={handleClose}>
          <NameForm isDirty={isDirty} />
        </Sheet>
      </AppProviders>
    </SafeAreaInsetsContext>,
  );
  await screen.findByLabelText('Name');
}

/** Returns true if the newest listener consumed the press. */
function pressBackButton(): boolean {
  let isConsumed = false;
  act(() => {
    const listener = addBackListener.mock.lastCall![1] as () => boolean;
    isConsumed = listener();
  });
  return isConsumed;
}

beforeEach(() => jest.useFakeTimers());

test('the back button closes a sheet instead of its screen', async () => {
  await renderSheet({ isDirty: false });

  expect(pressBackButton()).toBe(true);

  expect(handleClose).toHaveBeenCalledTimes(1);
});

test('the back button closes a sheet with unsaved changes only after confirmation', async () => {
  await renderSheet({ isDirty: true });

  pressBackButton();
  expect(handleClose).not.toHaveBeenCalled();
  // A Modal has its own native window, but the test renderer nests it behind the sheet.
  fireEvent.press(screen.getByText('Discard', { includeHiddenElements: true }));

  expect(handleClose).toHaveBeenCalledTimes(1);
});

test('a sheet hides the screen behind it from VoiceOver and TalkBack', async () => {
  await renderSheet({ isDirty: false });

  const screenContainer = screen.UNSAFE_getByProps({
    accessibilityElementsHidden: true,
    importantForAccessibility: 'no-hide-descendants',
    collapsable: false,
  });

  expect(
    within(screenContainer).getByText('Tags', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
