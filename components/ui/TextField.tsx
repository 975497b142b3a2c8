import { type ReactElement, type ReactNode, type RefObject, useRef, useState } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
} from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';
import { FIELD_RADIUS } from '@/theme/metrics';

import { AppText } from './AppText';

/** Keeps typed text away from autocorrect, spell checking and autofill. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  spellCheck: false,
  textContentType: 'none',
} satisfies TextInputProps;

/** For unmasked sensitive text: Android keyboards do not learn from a visible-password field. */
export const UNLEARNED_KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'default';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  trailing?: ReactNode;
  inputRef?: RefObject<TextInput | null>;
}

export function TextField({
  label,
  error,
  trailing,
  inputRef,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const ownRef = useRef<TextInput>(null);
  const ref = inputRef ?? ownRef;
  const [isFocused, setIsFocused] = useState(false);
  const focusToken = isFocused ? 'accent' : undefined;
  const stateToken = error ? 'error' : focusToken;
  useAnnouncement(error);

  return (
    <View>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.container, borderColor: colors[stateToken ?? 'container'] },
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => ref.current?.focus()}
          style={styles.inputArea}
        >
          <AppText variant="caption" color={stateToken ?? 'secondaryText'} aria-hidden>
            {label}
          </AppText>
          <TextInput
            {...VERBATIM_INPUT_PROPS}
            {...inputProps}
            ref={ref}
            aria-label={label}
            accessibilityHint={error}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            placeholderTextColor={colors.secondaryText}
            cursorColor={colors.accent}
            selectionHandleColor={colors.accent}
            style={[styles.input, { color: colors.text }, style]}
          />
        </Pressable>
        {trailing}
      </View>
      {error && (
        <AppText variant="detail" color="error" style={styles.error}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: FIELD_RADIUS, borderWidth: 2 },
  inputArea: { flex: 1, paddingHorizontal: 14, paddingTop: 6, paddingBottom: 4 },
  input: { minHeight: 30, padding: 0, fontSize: 17, outlineWidth: 0, outlineStyle: 'solid' },
  error: { paddingHorizontal: 16, paddingTop: 6 },
});
