import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

// In points: a conversation's header, action bar and tallest composer, and one message.
const MIN_REGULAR_HEIGHT = 480;

/** True while an open keyboard leaves less than `MIN_REGULAR_HEIGHT` of the window visible. */
export function useIsCompactHeight(): boolean {
  const { height: windowHeight } = useWindowDimensions();
  const keyboard = useKeyboardState();
  return keyboard.isVisible && windowHeight - keyboard.height < MIN_REGULAR_HEIGHT;
}
