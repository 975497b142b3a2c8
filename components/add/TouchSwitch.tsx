import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { useServices } from '@/contexts/ServicesContext';
import { useColors } from '@/hooks/useColors';
import { FIELD_RADIUS } from '@/theme/metrics';

interface TouchSwitchProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so it is easy to hit and is one stop for a screen reader. */
export function TouchSwitch({ isOn, onChange }: TouchSwitchProps): ReactElement {
  const colors = useColors();
  const { haptics } = useServices();
  const trackColors = isOn
    ? { backgroundColor: colors.brand, borderColor: colors.brand }
    : { backgroundColor: colors.container, borderColor: colors.outline };

  return (
    <TouchableRipple
      borderless
      role="switch"
      aria-checked={isOn}
      aria-label="Require touch"
      onPress={() => {
        haptics.playHaptic('selection');
        onChange(!isOn);
      }}
      style={styles.row}
    >
      <View style={styles.content}>
        <AppIcon name="hand-back-right-outline" color="accent" />
        <View style={styles.texts}>
          <AppText>Require touch</AppText>
          <AppText variant="detail" color="secondaryText">
            Ask for the key before each code
          </AppText>
        </View>
        <View style={[styles.track, trackColors]}>
          <View
            style={[
              isOn ? styles.thumbOn : styles.thumbOff,
              { backgroundColor: isOn ? colors.onBrand : colors.outline },
            ]}
          />
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: FIELD_RADIUS },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 4,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
  track: { width: 52, height: 32, borderRadius: 16, borderWidth: 2, justifyContent: 'center' },
  thumbOff: { width: 16, height: 16, borderRadius: 8, marginLeft: 6 },
  thumbOn: { width: 24, height: 24, borderRadius: 12, marginLeft: 22 },
});
