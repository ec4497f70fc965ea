import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  newPasswordRequestSchema,
  type NewPasswordRequest,
} from '@wildland/core/api/authEndpoints';
import type { CommonErrorCode } from '@wildland/core/api/endpoint';
import type { Result } from '@wildland/core/result';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { useRequest } from '../../ui/feedback/useRequest';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { MailedCodeField, PasswordField } from './credentialFields';
import { CODE_ERROR_MESSAGES, ResendCodeButton } from './ResendCodeButton';
import { SIGN_IN_ERROR_MESSAGES } from './useCompleteSignIn';

const ERROR_MESSAGES = {
  ...SIGN_IN_ERROR_MESSAGES,
  ...CODE_ERROR_MESSAGES,
  rate_limited: 'Too many wrong codes today. Try again tomorrow.',
};

interface NewPasswordFormProps {
  title: string;
  /** The address that a code has been mailed to. */
  email: string;
  savePassword: (
    request: NewPasswordRequest,
  ) => Promise<Result<unknown, keyof typeof ERROR_MESSAGES | CommonErrorCode>>;
}

export function NewPasswordForm({ title, email, savePassword }: NewPasswordFormProps): ReactNode {
  const { control, handleSubmit, setFocus } = useForm({
    resolver: valibotResolver(newPasswordRequestSchema),
    defaultValues: { code: '', password: '' },
  });
  const request = useRequest(savePassword, ERROR_MESSAGES);
  const submitForm = (): void => void handleSubmit(request.sendRequest)();

  return (
    <Screen
      title={title}
      footer={<Button label="Save password" isLoading={request.isPending} onPress={submitForm} />}
    >
      <Text color="textMuted">
        Enter the code sent to {email}. Replacing a password signs out your other devices.
      </Text>
      <MailedCodeField control={control} name="code" onSubmitEditing={() => setFocus('password')} />
      <PasswordField control={control} name="password" isNew onSubmitEditing={submitForm} />
      <ErrorNotice message={request.errorMessage} />
      <ResendCodeButton email={email} purpose="password" />
    </Screen>
  );
}
