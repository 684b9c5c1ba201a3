import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const DOT_DELAYS_MS = [0, 160, 320];
const PULSE_ANIMATION = {
  animationName: {
    '0%': { opacity: 0.3 },
    '30%': { opacity: 1 },
    '60%': { opacity: 0.3 },
    '100%': { opacity: 0.3 },
  },
  animationDuration: 1200,
  animationIterationCount: 'infinite',
  animationFillMode: 'backwards',
} as const;

export function TypingDots(): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <View className="h-5 flex-row items-center gap-1">
      {DOT_DELAYS_MS.map((delayMs) => (
        <Animated.View
          key={delayMs}
          style={isMotionReduced ? undefined : { ...PULSE_ANIMATION, animationDelay: delayMs }}
        >
          <View className="h-2 w-2 rounded-full bg-secondary" />
        </Animated.View>
      ))}
    </View>
  );
}
