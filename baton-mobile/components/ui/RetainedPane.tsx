import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

const HIDDEN_CLASS = 'pointer-events-none opacity-0 web:[content-visibility:hidden]';

interface Props extends PropsWithChildren {
  isVisible: boolean;
}

/** Fills its parent. Hidden, it keeps its children's state and layout, so showing it is instant. */
export function RetainedPane({ isVisible, children }: Props): ReactElement {
  return (
    <View
      aria-hidden={!isVisible}
      // Flattening the visible pane would move its native children at every switch.
      collapsable={false}
      className={`absolute inset-0 ${isVisible ? '' : HIDDEN_CLASS}`}
    >
      {children}
    </View>
  );
}
