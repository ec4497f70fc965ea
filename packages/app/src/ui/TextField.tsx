import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Field, type FieldProps } from './Field';
import { TextInput, type TextInputProps } from './TextInput';
import { SPACING } from './tokens';

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** A unit or a button at the end of the input. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} isFocused={isFocused}>
      <TextInput
        aria-label={label}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
      />
      {trailing !== undefined && <View style={{ paddingRight: SPACING.sm }}>{trailing}</View>}
    </Field>
  );
}
