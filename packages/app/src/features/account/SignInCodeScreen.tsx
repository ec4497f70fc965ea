import { valibotResolver } from '@hookform/resolvers/valibot';
import { verifyMagicLinkEndpoint } from '@wildland/core/api/authEndpoints';
import { mailedCodeSchema } from '@wildland/core/model/credentials';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useRuntime } from '../../runtime/useRuntime';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { useRequest } from '../../ui/feedback/useRequest';
import { Introduction } from '../../ui/Introduction';
import { Screen } from '../../ui/Screen';
import { MailedCodeField } from './credentialFields';
import { CODE_ERROR_MESSAGES, ResendCodeButton } from './ResendCodeButton';
import { DEVICE_NAME, SIGN_IN_ERROR_MESSAGES, useCompleteSignIn } from './useCompleteSignIn';

const codeFormSchema = v.object({ code: mailedCodeSchema });

const ERROR_MESSAGES = {
  ...SIGN_IN_ERROR_MESSAGES,
  ...CODE_ERROR_MESSAGES,
  invalid_link: CODE_ERROR_MESSAGES.invalid_code,
  rate_limited: 'Too many wrong codes today. Open the link in the email instead.',
};

export function SignInCodeScreen({ email }: { email: string }): ReactNode {
  const { api } = useRuntime();
  const completeSignIn = useCompleteSignIn();
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(codeFormSchema),
    defaultValues: { code: '' },
  });

  const request = useRequest(async ({ code }: { code: string }) => {
    const body = { email, code, deviceName: DEVICE_NAME };
    return completeSignIn(await api.callEndpoint(verifyMagicLinkEndpoint, body));
  }, ERROR_MESSAGES);
  const submitForm = (): void => void handleSubmit(request.sendRequest)();

  // The iOS number pad has no return key.
  const isCodeComplete = v.is(mailedCodeSchema, useWatch({ control, name: 'code' }));
  const submitCompleteCode = useEffectEvent(submitForm);
  useEffect(() => {
    if (isCodeComplete) submitCompleteCode();
  }, [isCodeComplete]);

  return (
    <Screen
      title="Check your email"
      footer={<Button label="Continue" isLoading={request.isPending} onPress={submitForm} />}
    >
      <Introduction
        icon={MailOpen}
        message={`Enter the code sent to ${email}, or open the link in that email.`}
      />
      <MailedCodeField control={control} name="code" onSubmitEditing={submitForm} />
      <ErrorNotice message={request.errorMessage} />
      <ResendCodeButton email={email} />
    </Screen>
  );
}
