import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { Scrim } from './Scrim';

interface Props extends BottomSheetBackdropProps {
  onPress: () => void;
}

/** Unlike `BottomSheetBackdrop`, it lets `onPress` decide whether the sheet closes. */
export function SheetBackdrop({ animatedIndex, style, onPress }: Props): ReactElement {
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View style={[style, opacityStyle]}>
      <Scrim onPress={onPress} />
    </Animated.View>
  );
}
