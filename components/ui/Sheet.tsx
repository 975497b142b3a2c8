import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useModalLayer } from '@/contexts/ModalLayerContext';
import { useBackButton } from '@/hooks/useBackButton';
import { useColors } from '@/hooks/useColors';
import { useExitTransition } from '@/hooks/useExitTransition';
import { PANEL_RADIUS, SCREEN_MARGIN } from '@/theme/metrics';

import { SurfaceTheme } from './SurfaceTheme';

const ANIMATION = { duration: 220, easing: Easing.out(Easing.cubic) };

interface SheetProps<Value> {
  /** The sheet is open while this is not null. */
  value: Value | null;
  /** The user swiped the sheet down or pressed Android's back button. */
  onDismiss(): void;
  /** A stray touch must not cancel while the user's hands are busy with the key. */
  closesOnBackdropPress: boolean;
  renderContent(value: Value): ReactNode;
}

export function Sheet<Value>({
  value,
  renderContent,
  ...panelProps
}: SheetProps<Value>): ReactElement | null {
  const { visibleValue, entryCount } = useExitTransition(value, ANIMATION.duration);
  if (visibleValue === null) return null;
  // A new key per opening keeps a closing animation from dismissing the next sheet.
  return (
    <SheetPanel key={entryCount} isOpen={value !== null} {...panelProps}>
      {renderContent(visibleValue)}
    </SheetPanel>
  );
}

type SheetPanelProps = Pick<SheetProps<unknown>, 'onDismiss' | 'closesOnBackdropPress'> & {
  isOpen: boolean;
  children: ReactNode;
};

function SheetPanel({
  isOpen,
  onDismiss,
  closesOnBackdropPress,
  children,
}: SheetPanelProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  useModalLayer(isOpen);
  useBackButton(onDismiss, isOpen);

  useEffect(() => {
    Keyboard.dismiss();
    if (!isOpen) sheetRef.current?.close();
  }, [isOpen]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      aria-hidden={!isOpen}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <View style={styles.container}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION}
          enablePanDownToClose
          topInset={insets.top}
          onClose={isOpen ? onDismiss : undefined}
          backdropComponent={closesOnBackdropPress ? ClosingBackdrop : InertBackdrop}
          backgroundComponent={SheetBackground}
          handleIndicatorStyle={[styles.handle, { backgroundColor: colors.outline }]}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: Math.max(insets.bottom, 8) + 12 }]}>
              <SurfaceTheme>{children}</SurfaceTheme>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  );
}

function ClosingBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <Backdrop {...props} pressBehavior="close" />;
}

function InertBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <Backdrop {...props} pressBehavior="none" />;
}

function Backdrop(
  props: BottomSheetBackdropProps & { pressBehavior: 'close' | 'none' },
): ReactElement {
  const backgroundColor = useColors().scrim;
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, { backgroundColor }]}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background, { backgroundColor: useColors().surface }]} />;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // Absorbs the second half of a double tap on the button that closed the sheet.
  closing: { pointerEvents: 'box-only' },
  background: {
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
    pointerEvents: 'none',
  },
  handle: { width: 36 },
  content: { paddingHorizontal: SCREEN_MARGIN },
});
