import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  credentialsSchema,
  passwordSignInEndpoint,
  type Credentials,
} from '@wildland/core/api/authEndpoints';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flame from 'lucide-react-native/icons/flame';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useRuntime } from '../../runtime/useRuntime';
import { useSession } from '../../runtime/useSession';
import { Button } from '../../ui/Button';
import { COMMON_ERROR_MESSAGES } from '../../ui/feedback/errorMessages';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { FormTextField } from '../../ui/FormTextField';
import { IconButton } from '../../ui/IconButton';
import { Introduction } from '../../ui/Introduction';
import { navigateBack } from '../../ui/navigation';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';

const ERROR_MESSAGES = {
  ...COMMON_ERROR_MESSAGES,
  invalid_credentials: 'That email and password don’t match. Check both and try again.',
  different_account: 'The maps on this device belong to another account. Sign in with that one.',
};

export function SignInScreen(): ReactNode {
  const { api, session } = useRuntime();
  const { account } = useSession();
  const { showSaveError } = useFeedback();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: valibotResolver(credentialsSchema),
    defaultValues: { email: account?.email ?? '', password: '' },
  });

  async function signIn(credentials: Credentials): Promise<void> {
    const response = await api.callEndpoint(passwordSignInEndpoint, credentials);
    const result = response.ok ? await session.startSession(response.value) : response;
    if (result.ok) navigateBack();
    else setError('root', { message: ERROR_MESSAGES[result.error] });
  }
  const submitForm = (): void => void handleSubmit(signIn)().catch(showSaveError);

  return (
    <Screen
      title="Sign in"
      footer={<Button label="Sign in" isLoading={formState.isSubmitting} onPress={submitForm} />}
    >
      <Introduction
        icon={Flame}
        message="Share incident maps with your crew, and keep them on all your devices."
      />
      <FormTextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        secureTextEntry={!isPasswordVisible}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
        trailing={
          <IconButton
            label={isPasswordVisible ? 'Hide password' : 'Show password'}
            icon={isPasswordVisible ? EyeOff : Eye}
            variant="plain"
            color="textMuted"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {formState.errors.root?.message && (
        <Notice tone="danger" message={formState.errors.root.message} />
      )}
    </Screen>
  );
}
