import type { ChoiceFieldDefinition, TextFieldDefinition } from '@wildland/core/reports/reportForm';
import { dequal as isEqual } from 'dequal/lite';
import { memo, type ReactNode } from 'react';
import { TextField } from '../../../ui/TextField';
import { ChoiceField } from './ChoiceField';

interface ValueFieldProps {
  field: TextFieldDefinition | ChoiceFieldDefinition;
  value: string;
  onChange: (key: string, value: string) => void;
}

/** Memoized, so that a keystroke renders one field instead of the whole form. */
export const ValueField = memo(function ValueField({
  field,
  value,
  onChange,
}: ValueFieldProps): ReactNode {
  const changeValue = (newValue: string): void => onChange(field.key, newValue);
  if (field.type === 'choice') {
    return <ChoiceField field={field} value={value} onChange={changeValue} />;
  }
  return (
    <TextField
      label={field.label}
      hint={field.hint}
      value={value}
      multiline={field.type === 'paragraph'}
      keyboardType={field.type === 'number' ? 'decimal-pad' : 'default'}
      // Without this, the iOS decimal pad has no key that closes it.
      returnKeyType={field.type === 'paragraph' ? 'default' : 'done'}
      autoComplete="off"
      // Autocorrect rewrites callsigns and medical abbreviations.
      autoCorrect={false}
      onChangeText={changeValue}
    />
  );
}, isEqual);
