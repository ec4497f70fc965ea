import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  credentialsSchema,
  passwordSignInEndpoint,
  requestMagicLinkEndpoint,
  type Credentials,
} from '@wildland/core/api/authEndpoints';
import { emailSchema } from '@wildland/core/model/credentials';
import { createSuccess } from '@wildland/core/result';
import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { useRuntime } from '../../runtime/useRuntime';
import { useSession } from '../../runtime/useSession';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { useRequest } from '../../ui/feedback/useRequest';
import { FormTextField } from '../../ui/FormTextField';
import { Introduction } from '../../ui/Introduction';
import { Column, Row } from '../../ui/layout';
import { Divider } from '../../ui/ListGroup';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { PasswordField } from './credentialFields';
import { MAIL_ERROR_MESSAGES } from './ResendCodeButton';
import { DEVICE_NAME, SIGN_IN_ERROR_MESSAGES, useCompleteSignIn } from './useCompleteSignIn';

const ERROR_MESSAGES = {
  ...SIGN_IN_ERROR_MESSAGES,
  invalid_credentials: 'That email and password don’t match. Check both and try again.',
};

const PATHS_BY_PURPOSE = { 'sign-in': '/sign-in/code', password: '/sign-in/reset' } as const;

function LabeledDivider({ label }: { label: string }): ReactNode {
  const line = (
    <Column grow>
      <Divider />
    </Column>
  );
  return (
    <Row gap="md">
      {line}
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
      {line}
    </Row>
  );
}

export function SignInScreen(): ReactNode {
  const { api } = useRuntime();
  const { account } = useSession();
  const completeSignIn = useCompleteSignIn();
  const { control, getValues, handleSubmit, trigger } = useForm({
    resolver: valibotResolver(credentialsSchema),
    defaultValues: { email: account?.email ?? '', password: '' },
  });

  const mailRequest = useRequest(async (purpose: keyof typeof PATHS_BY_PURPOSE) => {
    if (!(await trigger('email', { shouldFocus: true }))) return createSuccess(null);
    const email = v.parse(emailSchema, getValues('email'));
    const result = await api.callEndpoint(requestMagicLinkEndpoint, { email, purpose });
    if (result.ok) router.push({ pathname: PATHS_BY_PURPOSE[purpose], params: { email } });
    return result;
  }, MAIL_ERROR_MESSAGES);
  const requestCode = (): void => mailRequest.sendRequest('sign-in');

  const passwordRequest = useRequest(async (credentials: Credentials) => {
    const body = { ...credentials, deviceName: DEVICE_NAME };
    return completeSignIn(await api.callEndpoint(passwordSignInEndpoint, body));
  }, ERROR_MESSAGES);
  const submitPassword = (): void => void handleSubmit(passwordRequest.sendRequest)();

  return (
    <Screen title="Sign in">
      <Introduction
        icon={Flame}
        message={
          account
            ? 'Sign in again to resume sync and sharing. Your maps and unsent edits are safe.'
            : 'Share maps with your crew. New here? The emailed code creates your account.'
        }
      />
      <FormTextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={requestCode}
      />
      <ErrorNotice message={mailRequest.errorMessage} />
      <Button
        label="Email me a code"
        icon={Mail}
        isLoading={mailRequest.pendingInput === 'sign-in'}
        onPress={requestCode}
      />
      <LabeledDivider label="or" />
      <PasswordField control={control} name="password" onSubmitEditing={submitPassword} />
      <ErrorNotice message={passwordRequest.errorMessage} />
      <Row gap="sm" wrap>
        <Button
          label="Forgot password"
          variant="link"
          isLoading={mailRequest.pendingInput === 'password'}
          onPress={() => mailRequest.sendRequest('password')}
        />
        <Button
          label="Sign in"
          variant="secondary"
          grow
          isLoading={passwordRequest.isPending}
          onPress={submitPassword}
        />
      </Row>
    </Screen>
  );
}
