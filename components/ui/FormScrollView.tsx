import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SCREEN_MARGIN } from '@/theme/metrics';

const FOOTER_HEIGHT = 80;
const FIELD_ERROR_HEIGHT = 44;

/** Keeps the focused field and its error above the keyboard and the raised footer. */
export function FormScrollView({ children }: PropsWithChildren): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOOTER_HEIGHT + FIELD_ERROR_HEIGHT * fontScale}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
