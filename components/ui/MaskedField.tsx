import type { ReactElement } from 'react';

import { IconAction } from './IconAction';
import { TextField, type TextFieldProps, UNLEARNED_KEYBOARD_TYPE } from './TextField';

interface MaskedFieldProps extends TextFieldProps {
  isRevealed: boolean;
  onChangeRevealed(isRevealed: boolean): void;
}

/** A field for a secret or a password, with a toggle that reveals it. */
export function MaskedField({
  isRevealed,
  onChangeRevealed,
  trailing,
  ...fieldProps
}: MaskedFieldProps): ReactElement {
  return (
    <TextField
      {...fieldProps}
      secureTextEntry={!isRevealed}
      keyboardType={isRevealed ? UNLEARNED_KEYBOARD_TYPE : 'default'}
      trailing={
        <>
          {trailing}
          <IconAction
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={`${isRevealed ? 'Hide' : 'Show'} ${fieldProps.label.toLowerCase()}`}
            color="secondaryText"
            iconSize={22}
            onPress={() => onChangeRevealed(!isRevealed)}
          />
        </>
      }
    />
  );
}
