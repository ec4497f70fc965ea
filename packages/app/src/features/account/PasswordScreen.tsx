import { setPasswordEndpoint } from '@wildland/core/api/accountEndpoints';
import { requestMagicLinkEndpoint } from '@wildland/core/api/authEndpoints';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { useRuntime } from '../../runtime/useRuntime';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { useRequest } from '../../ui/feedback/useRequest';
import { Screen } from '../../ui/Screen';
import { useCloseScreen } from '../../ui/useCloseScreen';
import { AccountGuard } from './AccountGuard';
import { NewPasswordForm } from './NewPasswordForm';
import { MAIL_ERROR_MESSAGES } from './ResendCodeButton';

const TITLE = 'Password';

function PasswordSteps({ email }: { email: string }): ReactNode {
  const { api } = useRuntime();
  const { showToast } = useFeedback();
  const closeScreen = useCloseScreen();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const mailRequest = useRequest(async () => {
    const result = await api.callEndpoint(requestMagicLinkEndpoint, { email, purpose: 'password' });
    setIsCodeSent(result.ok);
    return result;
  }, MAIL_ERROR_MESSAGES);

  if (isCodeSent) {
    return (
      <NewPasswordForm
        title={TITLE}
        email={email}
        savePassword={async (request) => {
          const result = await api.callEndpoint(setPasswordEndpoint, request);
          if (result.ok) {
            showToast('Password saved');
            closeScreen();
          }
          return result;
        }}
      />
    );
  }
  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label="Email me a code"
          icon={Mail}
          isLoading={mailRequest.isPending}
          onPress={mailRequest.sendRequest}
        />
      }
    >
      <EmptyState
        icon={KeyRound}
        title="Set or change your password"
        message={`First confirm it’s you, with a code sent to ${email}.`}
      />
      <ErrorNotice message={mailRequest.errorMessage} />
    </Screen>
  );
}

export function PasswordScreen(): ReactNode {
  return (
    <AccountGuard title={TITLE}>{({ email }) => <PasswordSteps email={email} />}</AccountGuard>
  );
}
