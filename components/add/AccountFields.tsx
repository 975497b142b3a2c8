import type { ReactElement, RefObject } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AccountAvatar } from '@/components/ui/AccountAvatar';
import { AppText } from '@/components/ui/AppText';
import { IconAction } from '@/components/ui/IconAction';
import { MaskedField } from '@/components/ui/MaskedField';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { usePasteText } from '@/hooks/usePasteText';
import type { AccountFormErrors, AccountFormValues, TextFieldName } from '@/oath/accountForm';
import { MAX_INPUT_LENGTH } from '@/oath/fieldRules';
import { findBrand } from '@/theme/brands';

import { ChoiceField } from './ChoiceField';
import { TouchSwitch } from './TouchSwitch';

const TYPE_OPTIONS = [
  { value: 'totp', label: 'TOTP' },
  { value: 'hotp', label: 'HOTP' },
] as const;
const DIGITS_OPTIONS = [
  { value: 6, label: '6' },
  { value: 8, label: '8' },
] as const;
const ALGORITHM_OPTIONS = [
  { value: 'SHA1', label: 'SHA-1' },
  { value: 'SHA256', label: 'SHA-256' },
  { value: 'SHA512', label: 'SHA-512' },
] as const;

export type InputRefs = Record<TextFieldName, RefObject<TextInput | null>>;

interface AccountFieldsProps {
  values: AccountFormValues;
  errors: AccountFormErrors;
  inputRefs: InputRefs;
  isSecretRevealed: boolean;
  onChange(changes: Partial<AccountFormValues>): void;
  onChangeSecretRevealed(isRevealed: boolean): void;
  onPasteRefused(message: string): void;
}

export function AccountFields({
  values,
  errors,
  inputRefs,
  isSecretRevealed,
  onChange,
  onChangeSecretRevealed,
  onPasteRefused,
}: AccountFieldsProps): ReactElement {
  const pasteSecret = usePasteText({
    onText: (secret) => onChange({ secret }),
    onRefusal: onPasteRefused,
  });

  function getFieldProps(
    fieldName: TextFieldName,
    nextFieldName?: TextFieldName,
  ): Partial<TextFieldProps> {
    return {
      value: values[fieldName],
      error: errors[fieldName],
      inputRef: inputRefs[fieldName],
      // Far above any valid value, so a cut input still fails validation.
      maxLength: MAX_INPUT_LENGTH,
      returnKeyType: nextFieldName ? 'next' : 'done',
      submitBehavior: nextFieldName ? 'submit' : 'blurAndSubmit',
      onChangeText: (text) => onChange({ [fieldName]: text }),
      onSubmitEditing: () => nextFieldName && inputRefs[nextFieldName].current?.focus(),
    };
  }

  return (
    <>
      <TextField
        {...getFieldProps('issuer', 'name')}
        label="Issuer"
        placeholder="Name of the service"
        autoCapitalize="words"
        trailing={
          findBrand(values.issuer) && (
            <View style={styles.trailing}>
              <AccountAvatar label={values} size={32} />
            </View>
          )
        }
      />
      <TextField
        {...getFieldProps('name', 'secret')}
        label="Account name"
        placeholder="Email or username"
        keyboardType="email-address"
      />
      <MaskedField
        {...getFieldProps('secret')}
        label="Secret"
        isRevealed={isSecretRevealed}
        onChangeRevealed={onChangeSecretRevealed}
        placeholder="Base32 setup key"
        trailing={
          <IconAction
            icon="content-paste"
            iconSize={20}
            color="accent"
            label="Paste secret"
            onPress={pasteSecret}
          />
        }
      />
      <TouchSwitch
        isOn={values.requireTouch}
        onChange={(requireTouch) => onChange({ requireTouch })}
      />
      <Divider bold />
      <AppText variant="button" role="heading" style={styles.sectionTitle}>
        Code options
      </AppText>
      <View style={styles.choices}>
        <ChoiceField
          label="Type"
          options={TYPE_OPTIONS}
          value={values.type}
          onChange={(type) => onChange({ type })}
        />
        <ChoiceField
          label="Digits"
          options={DIGITS_OPTIONS}
          value={values.digits}
          onChange={(digits) => onChange({ digits })}
        />
      </View>
      <ChoiceField
        label="Algorithm"
        options={ALGORITHM_OPTIONS}
        value={values.algorithm}
        onChange={(algorithm) => onChange({ algorithm })}
      />
      {values.type === 'totp' ? (
        <TextField
          {...getFieldProps('period')}
          key="period"
          label="Period"
          keyboardType="number-pad"
          trailing={
            <AppText variant="detail" color="secondaryText" style={styles.trailing}>
              seconds
            </AppText>
          }
        />
      ) : (
        <TextField
          {...getFieldProps('counter')}
          key="counter"
          label="Counter"
          keyboardType="number-pad"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  trailing: { paddingRight: 14 },
  sectionTitle: { paddingHorizontal: 4, paddingTop: 4 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 10 },
});
