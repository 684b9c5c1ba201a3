import { BottomSheetModal, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_COLUMN_WIDTH } from '../../constants/theme';
import { registerOpenSheet } from '../../store/sheet.store';
import { DiscardDialog } from './DiscardDialog';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetContent } from './SheetContent';
import { SheetContext } from './SheetContext';

const TOP_MARGIN = 48;
const ANIMATION_CONFIG = { duration: 220, easing: Easing.out(Easing.cubic) };

interface Props {
  isOpen: boolean;
  title: string;
  /** Called when the user closes the sheet, and not when `isOpen` becomes false. */
  onClose: () => void;
  /** Rendered in a portal one commit later, so text input state must live inside `children`. */
  children: ReactNode;
}

export function Sheet({ isOpen, ...props }: Props): ReactElement | null {
  return isOpen ? <OpenSheet {...props} /> : null;
}

/** Presents on mount. After unmount, the portal keeps the last content until it has slid out. */
function OpenSheet({ title, onClose, children }: Omit<Props, 'isOpen'>): ReactElement {
  const insets = useSafeAreaInsets();
  const sideMargin = Math.max(0, useWindowDimensions().width - MAX_COLUMN_WIDTH) / 2;
  const modalRef = useRef<BottomSheetModal>(null);
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  useEffect(() => registerOpenSheet(), []);
  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => modal?.dismiss();
  }, []);

  function handleCloseRequest(): void {
    if (isDirty) setIsConfirmingDiscard(true);
    else handleDismiss();
  }

  function handleDismiss(): void {
    // The ref is null after unmount, when `onClose` could close a sheet that opened since.
    if (modalRef.current) onClose();
  }

  return (
    <>
      <BottomSheetModal
        ref={modalRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        stackBehavior="push"
        keyboardBlurBehavior="restore"
        style={{ marginHorizontal: sideMargin }}
        topInset={insets.top + TOP_MARGIN}
        animationConfigs={ANIMATION_CONFIG}
        enablePanDownToClose={!isDirty}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        backdropComponent={(props) => <SheetBackdrop {...props} onPress={handleCloseRequest} />}
        onDismiss={handleDismiss}
      >
        <SheetContent title={title} onCloseRequest={handleCloseRequest}>
          <SheetContext value={setIsDirty}>{children}</SheetContext>
        </SheetContent>
      </BottomSheetModal>
      <DiscardDialog
        isOpen={isConfirmingDiscard}
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return (
    <View
      className="pointer-events-none rounded-t-3xl border-hairline border-t-hair bg-surface"
      style={style}
    />
  );
}

function SheetHandle(): ReactElement {
  return (
    <View className="items-center pb-2 pt-2.5">
      <View className="h-1 w-9 rounded-full bg-line" />
    </View>
  );
}
