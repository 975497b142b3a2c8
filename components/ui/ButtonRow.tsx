import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { BUTTON_GAP } from '@/theme/metrics';

/** The style of each button in a `ButtonRow`. */
export const BUTTON_IN_ROW: ViewStyle = { flexGrow: 1, minWidth: '47%', maxWidth: '100%' };

/** Sets buttons side by side, and stacks them when their labels need the width. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: BUTTON_GAP },
});
