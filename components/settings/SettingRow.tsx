import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, TouchableRipple, type TouchableRippleProps } from 'react-native-paper';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { SCREEN_MARGIN } from '@/theme/metrics';

export const SETTINGS_MARGIN = SCREEN_MARGIN + 4;

type ListRowProps = PropsWithChildren<
  Pick<TouchableRippleProps, 'role' | 'aria-label' | 'aria-checked' | 'onPress'> & {
    trailing: ReactNode;
  }
>;

/** The frame that setting, option and licence rows share. */
export function ListRow({ trailing, children, ...pressableProps }: ListRowProps): ReactElement {
  return (
    <>
      <TouchableRipple {...pressableProps}>
        <View style={styles.content}>
          <View style={styles.texts}>{children}</View>
          {trailing}
        </View>
      </TouchableRipple>
      <Divider bold style={styles.divider} />
    </>
  );
}

interface SettingRowProps {
  label: string;
  value: string;
  onPress(): void;
}

/** A label over its value, which opens a page. */
export function SettingRow({ label, value, onPress }: SettingRowProps): ReactElement {
  return (
    <ListRow
      role="button"
      aria-label={`${label}, ${value}`}
      onPress={onPress}
      trailing={<AppIcon name="chevron-right" color="secondaryText" />}
    >
      <AppText variant="detail" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="value">{value}</AppText>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SETTINGS_MARGIN,
    paddingVertical: 17,
  },
  texts: { flex: 1 },
  divider: { marginHorizontal: SETTINGS_MARGIN },
});
