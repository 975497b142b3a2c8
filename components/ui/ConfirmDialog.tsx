import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useModalLayer } from '@/contexts/ModalLayerContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackButton } from '@/hooks/useBackButton';
import { useColors } from '@/hooks/useColors';

import type { IconName } from './AppIcon';
import { AppText } from './AppText';
import { BUTTON_IN_ROW, ButtonRow } from './ButtonRow';
import { ConfirmButton } from './ConfirmButton';
import { IconBadge } from './IconBadge';
import { PillButton } from './PillButton';
import { SurfaceTheme } from './SurfaceTheme';

const DIALOG_MARGIN = 24;
const ENTERING_ANIMATION = FadeIn.duration(150);

interface ConfirmDialogProps {
  icon: IconName;
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
  children: ReactNode;
}

/**
 * Asks before something is lost for good. It is open for as long as it is mounted. It is not a
 * native modal, which the iOS app switcher protection would not cover.
 */
export function ConfirmDialog({
  icon,
  title,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const paddingVertical = Math.max(insets.top, insets.bottom, DIALOG_MARGIN);
  useModalLayer();
  useBackButton(onCancel);
  useAnnouncement(title);

  return (
    <Portal>
      <SurfaceTheme>
        <Animated.View
          entering={ENTERING_ANIMATION}
          onAccessibilityEscape={onCancel}
          style={[
            StyleSheet.absoluteFill,
            styles.overlay,
            { backgroundColor: colors.scrim, paddingVertical },
          ]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onCancel} style={StyleSheet.absoluteFill} />
          <ScrollView
            role="alertdialog"
            aria-modal
            style={[styles.dialog, { backgroundColor: colors.surface }]}
            contentContainerStyle={styles.content}
          >
            <IconBadge icon={icon} size={56} tone="error" />
            <View style={styles.texts}>
              <AppText variant="title" role="heading">
                {title}
              </AppText>
              <AppText color="secondaryText">{children}</AppText>
            </View>
            <ButtonRow>
              <PillButton
                label={cancelLabel}
                variant="secondary"
                onPress={onCancel}
                style={BUTTON_IN_ROW}
              />
              <ConfirmButton label={confirmLabel} onPress={onConfirm} style={BUTTON_IN_ROW} />
            </ButtonRow>
          </ScrollView>
        </Animated.View>
      </SurfaceTheme>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center', paddingHorizontal: DIALOG_MARGIN },
  dialog: { flexGrow: 0, borderRadius: 28 },
  content: { gap: 18, padding: 24 },
  texts: { gap: 8, paddingBottom: 4 },
});
