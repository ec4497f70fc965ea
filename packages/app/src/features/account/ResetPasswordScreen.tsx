import { resetPasswordEndpoint } from '@wildland/core/api/authEndpoints';
import type { ReactNode } from 'react';
import { useRuntime } from '../../runtime/useRuntime';
import { NewPasswordForm } from './NewPasswordForm';
import { DEVICE_NAME, useCompleteSignIn } from './useCompleteSignIn';

export function ResetPasswordScreen({ email }: { email: string }): ReactNode {
  const { api } = useRuntime();
  const completeSignIn = useCompleteSignIn();
  return (
    <NewPasswordForm
      title="Reset password"
      email={email}
      savePassword={async (request) => {
        const body = { ...request, email, deviceName: DEVICE_NAME };
        return completeSignIn(await api.callEndpoint(resetPasswordEndpoint, body));
      }}
    />
  );
}
