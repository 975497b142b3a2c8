import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '@/components/ui/AppText';
import { useServices } from '@/contexts/ServicesContext';
import { useColors } from '@/hooks/useColors';
import { FIELD_RADIUS } from '@/theme/metrics';

const TRACK_PADDING = 4;

interface ChoiceFieldProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function ChoiceField<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceFieldProps<Value>): ReactElement {
  const colors = useColors();
  const { haptics } = useServices();
  return (
    <View style={styles.field}>
      <AppText variant="detail" color="secondaryText" style={styles.label}>
        {label}
      </AppText>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.track, { backgroundColor: colors.container }]}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <TouchableRipple
              key={option.label}
              borderless
              role="radio"
              aria-checked={isSelected}
              aria-label={`${label}: ${option.label}`}
              hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
              onPress={() => {
                haptics.playHaptic('selection');
                onChange(option.value);
              }}
              style={[styles.option, isSelected && { backgroundColor: colors.brand }]}
            >
              <AppText variant="label" color={isSelected ? 'onBrand' : 'secondaryText'}>
                {option.label}
              </AppText>
            </TouchableRipple>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, minWidth: '44%', maxWidth: '100%', gap: 4 },
  label: { paddingHorizontal: 4 },
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: FIELD_RADIUS,
  },
  option: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: 44,
    paddingHorizontal: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: FIELD_RADIUS - TRACK_PADDING,
  },
});
