import {
  previewMagicLinkEndpoint,
  verifyMagicLinkEndpoint,
} from '@wildland/core/api/authEndpoints';
import { router } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../runtime/useEndpointQuery';
import { useRuntime } from '../../runtime/useRuntime';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { useRequest } from '../../ui/feedback/useRequest';
import { LoadingState } from '../../ui/LoadingState';
import { RequestFailure } from '../../ui/RequestFailure';
import { Screen } from '../../ui/Screen';
import { CODE_ERROR_MESSAGES } from './ResendCodeButton';
import { DEVICE_NAME, SIGN_IN_ERROR_MESSAGES, useCompleteSignIn } from './useCompleteSignIn';

const ERROR_MESSAGES = {
  ...SIGN_IN_ERROR_MESSAGES,
  ...CODE_ERROR_MESSAGES,
  invalid_link: 'This link has expired or was already used.',
};

/** Asks before using the link, because mail scanners open links too. */
export function SignInLinkScreen({ linkToken }: { linkToken: string }): ReactNode {
  const { api } = useRuntime();
  const completeSignIn = useCompleteSignIn();
  const { result: preview, reload } = useEndpointQuery(previewMagicLinkEndpoint, { linkToken });
  const request = useRequest(async () => {
    const body = { linkToken, deviceName: DEVICE_NAME };
    return completeSignIn(await api.callEndpoint(verifyMagicLinkEndpoint, body));
  }, ERROR_MESSAGES);

  function renderContent(): ReactNode {
    if (!preview) return <LoadingState />;
    if (preview.ok) {
      return (
        <EmptyState
          icon={MailCheck}
          title={`Sign in as ${preview.value.email}?`}
          message="Continue only if that is your address. Maps on this device become part of that account."
        />
      );
    }
    if (preview.error !== 'invalid_link')
      return <RequestFailure error={preview.error} onRetry={reload} />;
    return (
      <EmptyState
        icon={MailX}
        title={ERROR_MESSAGES.invalid_link}
        action={{ label: 'Get a new one', onPress: () => router.replace('/sign-in') }}
      />
    );
  }

  return (
    <Screen
      title="Sign in"
      footer={
        preview?.ok && (
          <Button label="Continue" isLoading={request.isPending} onPress={request.sendRequest} />
        )
      }
    >
      {renderContent()}
      <ErrorNotice message={request.errorMessage} />
    </Screen>
  );
}
