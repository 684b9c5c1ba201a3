import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { t } from 'i18next';
import { useId, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_BAR_FONT_SCALE } from '../../constants/theme';
import { useCloseRequest } from '../../hooks/useCloseRequest';
import { useInitialFocus } from '../../hooks/useKeyboardFocus';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  onCloseRequest: () => void;
  children: ReactNode;
}

export function SheetContent({ title, onCloseRequest, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const dialogId = useId();
  useCloseRequest(dialogId, onCloseRequest);
  useInitialFocus(dialogId);

  return (
    <View
      id={dialogId}
      role="dialog"
      aria-modal
      aria-label={title}
      tabIndex={-1}
      className="flex-1 web:outline-none"
      onAccessibilityEscape={onCloseRequest}
    >
      <BottomSheetScrollView stickyHeaderIndices={[0]} keyboardShouldPersistTaps="handled">
        <View className="bg-surface">
          <View className="flex-row items-center gap-2 pb-1 pl-4 pr-2">
            <Text
              role="heading"
              variant="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              className="my-2 min-w-0 flex-1"
            >
              {title}
            </Text>
            <IconButton
              icon="close"
              color="secondary"
              label={t('common.close')}
              onPress={onCloseRequest}
            />
          </View>
        </View>
        <View className="px-4 pb-4" style={{ marginBottom: insets.bottom }}>
          {children}
        </View>
      </BottomSheetScrollView>
    </View>
  );
}
