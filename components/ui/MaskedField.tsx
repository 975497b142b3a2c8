import { type ReactElement, useState } from 'react';

import { IconAction } from './IconAction';
import { TextField, type TextFieldProps, UNLEARNED_KEYBOARD_TYPE } from './TextField';

/** A field for a secret or a password, with a toggle that reveals it. */
export function MaskedField({ trailing, ...fieldProps }: TextFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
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
            onPress={() => setIsRevealed(!isRevealed)}
          />
        </>
      }
    />
  );
}
