import { router, useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/hooks/useColors';
import { BUTTON_GAP, MIN_TOUCH_TARGET, SCREEN_MARGIN } from '@/theme/metrics';

import { AppText } from './AppText';
import { IconAction, type IconActionProps } from './IconAction';
import { Toast } from './Toast';

const FOOTER_PADDING = 12;
const BACK_ACTION: IconActionProps = {
  icon: 'chevron-left',
  iconSize: 30,
  label: 'Back',
  onPress: () => (router.canGoBack() ? router.back() : router.replace('/')),
};

interface ScreenFrameProps {
  title: string;
  /** Defaults to Back. */
  leadingAction?: IconActionProps;
  trailingAction?: IconActionProps;
  /** The screen's main buttons, within reach of the thumb. */
  footer?: ReactNode;
  /** Raises the footer above the keyboard. */
  isForm?: boolean;
  children: ReactNode;
}

export function ScreenFrame({
  title,
  leadingAction = BACK_ACTION,
  trailingAction,
  footer,
  isForm = false,
  children,
}: ScreenFrameProps): ReactElement {
  const backgroundColor = useColors().background;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const paddingBottom = Math.max(insets.bottom, 8);

  return (
    <View style={[styles.screen, { backgroundColor, paddingTop: insets.top, paddingBottom }]}>
      <View style={styles.header}>
        <IconAction {...leadingAction} />
        <AppText variant="header" role="heading" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        {trailingAction ? <IconAction {...trailingAction} /> : <View style={styles.emptySlot} />}
      </View>
      <View style={styles.content}>
        {children}
        {isFocused && <Toast />}
      </View>
      {footer && (
        <KeyboardStickyView enabled={isForm} offset={{ opened: paddingBottom }}>
          <View style={[styles.footer, { backgroundColor }]}>{footer}</View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: 10 },
  title: { flex: 1, textAlign: 'center' },
  emptySlot: { width: MIN_TOUCH_TARGET },
  content: { flex: 1 },
  footer: { gap: BUTTON_GAP, paddingHorizontal: SCREEN_MARGIN, paddingVertical: FOOTER_PADDING },
});
