import { useRef, type ComponentProps, type ReactElement } from 'react';
import { Platform, type GestureResponderEvent, type PointerEvent } from 'react-native';
import { openLink } from '../../lib/links';
import { Text } from '../ui/Text';

// The default of `Pressable`.
const LONG_PRESS_DELAY_MS = 500;

interface Props extends ComponentProps<typeof Text> {
  url: string;
}

/** Inline content for an enclosing `Text`. */
export function MessageLink({ url, ...props }: Props): ReactElement {
  const longPressTime = useRef(Infinity);

  function handlePointerDown({ timeStamp }: PointerEvent): void {
    longPressTime.current = timeStamp + LONG_PRESS_DELAY_MS;
  }

  function handlePress({ timeStamp }: GestureResponderEvent): void {
    if (timeStamp < longPressTime.current) openLink(url);
  }

  // react-native-web's `Text` also calls `onPress` at the end of a long press.
  const webProps = Platform.OS === 'web' && { onPointerDown: handlePointerDown };
  return <Text role="link" className="underline" onPress={handlePress} {...webProps} {...props} />;
}
