import { requestMagicLinkEndpoint, type MailRequest } from '@wildland/core/api/authEndpoints';
import type { ReactNode } from 'react';
import { useRuntime } from '../../runtime/useRuntime';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { useRequest } from '../../ui/feedback/useRequest';

export const MAIL_ERROR_MESSAGES = {
  mail_failed: 'The email couldn’t be sent. Check the address, or try again in a few minutes.',
};

export const CODE_ERROR_MESSAGES = {
  invalid_code: 'That code is wrong or has expired. Use the newest email, or send a new code.',
};

export function ResendCodeButton(mailRequest: MailRequest): ReactNode {
  const { api } = useRuntime();
  const { showToast } = useFeedback();
  const { sendRequest, isPending, errorMessage } = useRequest(async () => {
    const result = await api.callEndpoint(requestMagicLinkEndpoint, mailRequest);
    if (result.ok) showToast('New code sent');
    return result;
  }, MAIL_ERROR_MESSAGES);

  return (
    <>
      <ErrorNotice message={errorMessage} />
      <Button label="Send a new code" variant="link" isLoading={isPending} onPress={sendRequest} />
    </>
  );
}
