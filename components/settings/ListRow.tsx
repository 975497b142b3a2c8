import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, TouchableRipple, type TouchableRippleProps } from 'react-native-paper';

import { TEXT_MARGIN } from '@/theme/metrics';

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

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: TEXT_MARGIN,
    paddingVertical: 17,
  },
  texts: { flex: 1 },
  divider: { marginHorizontal: TEXT_MARGIN },
});
