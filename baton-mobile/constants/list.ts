import { Platform } from 'react-native';

/** Props for a list below a text field. On web, LegendList would pass them to the DOM. */
export const LIST_KEYBOARD_PROPS = Platform.select({
  native: { keyboardDismissMode: 'on-drag', keyboardShouldPersistTaps: 'handled' } as const,
});

/** Within this scroll offset, a list scrolls to reveal a new first row. */
export const AUTOSCROLL_THRESHOLD = 24;
