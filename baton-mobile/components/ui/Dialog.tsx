import { t } from 'i18next';
import { useRef, type ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useDialogQueue } from '../../hooks/useDialogQueue';
import { Button } from './Button';
import { Scrim } from './Scrim';
import { Text } from './Text';
import { ThemeScope } from './ThemeScope';

interface Props {
  isOpen: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Called on a scrim press, Android's back button and Escape. Defaults to `onCancel`. */
  onDismiss?: () => void;
}

export function Dialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  onConfirm,
  onCancel,
  onDismiss,
}: Props): ReactElement | null {
  const isPresented = useDialogQueue(isOpen);
  const scrollViewRef = useRef<ScrollView>(null);

  function handleDismiss(): void {
    if (!isBusy) (onDismiss ?? onCancel)();
  }

  if (!isPresented) return null;
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={handleDismiss}
      // Shows that a long message scrolls. iOS ignores `persistentScrollbar`.
      onShow={() => scrollViewRef.current?.flashScrollIndicators()}
    >
      <ThemeScope>
        <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
          <View className="flex-1 items-center justify-center px-6 py-16">
            <Scrim onPress={handleDismiss} />
            <View
              className="w-full max-w-sm shrink gap-5 rounded-3xl border-hair border-hairline bg-surface p-5"
              // A flattened view is not its children's native parent, so it would miss the gesture.
              collapsable={false}
              onAccessibilityEscape={handleDismiss}
            >
              <ScrollView
                ref={scrollViewRef}
                alwaysBounceVertical={false}
                persistentScrollbar
                className="grow-0"
                contentContainerClassName="gap-2"
              >
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {message ? <Text color="secondary">{message}</Text> : null}
              </ScrollView>
              <View className="flex-row flex-wrap justify-end gap-2">
                <Button
                  variant="text"
                  size="compact"
                  className="max-w-full"
                  label={cancelLabel ?? t('common.cancel')}
                  disabled={isBusy}
                  onPress={onCancel}
                />
                <Button
                  size="compact"
                  className="min-w-20 max-w-full"
                  label={confirmLabel}
                  isDestructive={isDestructive}
                  isBusy={isBusy}
                  onPress={onConfirm}
                />
              </View>
            </View>
          </View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
