import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppIcon, type IconName } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { PulseRings } from '@/components/ui/PulseRings';
import { useColors } from '@/hooks/useColors';
import { useIsCompactWindow } from '@/hooks/useIsCompactWindow';
import { BRAND_COLORS } from '@/theme/colors';
import { PANEL_RADIUS } from '@/theme/metrics';

interface MethodTileProps {
  icon: IconName;
  title: string;
  detail: string;
  onPress(): void;
}

export function FeaturedMethodTile({
  icon,
  title,
  detail,
  onPress,
}: MethodTileProps): ReactElement {
  const isCompact = useIsCompactWindow();
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={title}
      accessibilityHint={detail}
      rippleColor="rgba(255, 255, 255, 0.16)"
      onPress={onPress}
      style={styles.featuredTile}
    >
      <View style={styles.featuredContent}>
        <View style={[styles.featuredIcon, isCompact && styles.compactFeaturedIcon]}>
          <PulseRings
            size={isCompact ? 260 : 380}
            color={BRAND_COLORS.onUltramarine}
            isAnimated={false}
          />
          <AppIcon name={icon} size={isCompact ? 40 : 52} color="onBrand" />
        </View>
        <AppText variant="title" color="onBrand" style={styles.featuredTitle}>
          {title}
        </AppText>
        <AppText style={styles.featuredDetail}>{detail}</AppText>
      </View>
    </TouchableRipple>
  );
}

export function MethodTile({ icon, title, detail, onPress }: MethodTileProps): ReactElement {
  const backgroundColor = useColors().container;
  const isCompact = useIsCompactWindow();
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={title}
      accessibilityHint={detail}
      onPress={onPress}
      style={[styles.tile, { backgroundColor }]}
    >
      <View style={[styles.content, isCompact && styles.compactContent]}>
        <AppIcon name={icon} size={28} color="accent" />
        <View style={styles.texts}>
          <AppText variant="title" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="detail" color="secondaryText">
            {detail}
          </AppText>
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  featuredTile: { borderRadius: PANEL_RADIUS, backgroundColor: BRAND_COLORS.ultramarine },
  featuredContent: { padding: 24, gap: 2 },
  featuredIcon: {
    alignSelf: 'flex-end',
    width: 152,
    height: 144,
    marginBottom: 24,
    alignItems: 'center',
    justifyContent: 'center',
  },
  compactFeaturedIcon: { width: 72, height: 64, marginBottom: -4 },
  featuredTitle: { fontSize: 30, lineHeight: 36 },
  featuredDetail: { color: BRAND_COLORS.onUltramarineSecondary },
  tile: { borderRadius: 24 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 22,
    paddingHorizontal: 24,
    paddingVertical: 28,
  },
  compactContent: { gap: 16, paddingHorizontal: 20, paddingVertical: 14 },
  texts: { flex: 1, gap: 2 },
  title: { fontWeight: '500' },
});
