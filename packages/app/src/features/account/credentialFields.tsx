import { MIN_PASSWORD_LENGTH } from '@wildland/core/model/credentials';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../ui/FormTextField';
import { IconButton } from '../../ui/IconButton';

interface CredentialFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  onSubmitEditing: () => void;
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...props
}: CredentialFieldProps<Values> & { isNew?: boolean }): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      {...props}
      label={isNew ? 'New password' : 'Password'}
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      enterKeyHint="go"
      trailing={
        <IconButton
          label={isVisible ? 'Hide password' : 'Show password'}
          icon={isVisible ? EyeOff : Eye}
          variant="plain"
          color="textMuted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}

export function MailedCodeField<Values extends FieldValues>(
  props: CredentialFieldProps<Values>,
): ReactNode {
  return (
    <FormTextField
      {...props}
      label="Code"
      variant="screenTitle"
      maxFontSizeMultiplier={1.3}
      style={styles.code}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
    />
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 68, textAlign: 'center', letterSpacing: 10 },
});
