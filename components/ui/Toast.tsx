import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToastMessage } from '@/contexts/ToastContext';
import { useColors } from '@/hooks/useColors';
import { SCREEN_MARGIN } from '@/theme/metrics';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

/** Floats at the bottom of its parent and lets touches through. */
export function Toast(): ReactElement | null {
  const colors = useColors();
  const message = useToastMessage();
  if (!message) return null;

  return (
    <View style={styles.overlay}>
      <View style={[styles.pill, { backgroundColor: colors.text }]}>
        <AppIcon
          name={message.isError ? 'alert-circle' : 'check-circle'}
          size={20}
          color="background"
        />
        <View style={styles.texts}>
          <AppText variant="label" color="background">
            {message.title}
          </AppText>
          {message.detail && (
            <AppText variant="detail" color="background" numberOfLines={2} style={styles.detail}>
              {message.detail}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    bottom: 10,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingVertical: 14,
    paddingLeft: 16,
    paddingRight: 20,
    borderRadius: 24,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  texts: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  detail: { flexShrink: 1 },
});
