import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

// Positions toasts below a header's title row, clear of the keyboard and of sheets.
const TOP_OFFSET = 72;

const TOAST_CONFIG: ToastConfig = {
  info: (params) => <ToastMessage {...params} />,
  error: (params) => <ToastMessage {...params} />,
};

function ToastMessage({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement | null {
  // The library only moves a hidden toast off screen, where screen readers would still find it.
  if (!isVisible) return null;
  return (
    <View
      role="alert"
      className="pointer-events-none max-w-[90%] flex-row items-center gap-2 rounded-2xl bg-primary px-4 py-3 md:max-w-xl"
    >
      {type === 'error' && <Icon name="alert-circle-outline" size={20} color="surface" />}
      <Text variant="preview" weight="medium" color="surface" className="min-w-0 shrink">
        {text1}
      </Text>
    </View>
  );
}

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  // The default `type` would mount the library's own toast, an empty but focusable element.
  return (
    <Toast
      type="info"
      config={TOAST_CONFIG}
      topOffset={insets.top + TOP_OFFSET}
      swipeable={false}
    />
  );
}
