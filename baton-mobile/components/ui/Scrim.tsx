import type { ReactElement } from 'react';
import { View } from 'react-native';

interface Props {
  onPress: () => void;
}

/** Dims the content behind an overlay. Unlike a `Pressable`, it never receives focus. */
export function Scrim({ onPress }: Props): ReactElement {
  return (
    <View
      aria-hidden
      className="absolute inset-0 bg-scrim"
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
    />
  );
}
