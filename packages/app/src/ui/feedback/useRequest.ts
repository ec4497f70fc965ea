import { useMutation } from '@tanstack/react-query';
import type { Result } from '@wildland/core/result';
import { Keyboard } from 'react-native';
import { COMMON_ERROR_MESSAGES } from './errorMessages';
import { useFeedback } from './useFeedback';

type CommonCode = keyof typeof COMMON_ERROR_MESSAGES;

interface RequestState<Input> {
  /** Does nothing while the previous call is pending. */
  sendRequest: (input: Input) => void;
  isPending: boolean;
  pendingInput: Input | undefined;
  /** The message for the failure of the latest call. */
  errorMessage: string | undefined;
}

/** The state of a server request that the user starts, for a button and an inline error. */
export function useRequest<ErrorCode extends string, Input = void>(
  runRequest: (input: Input) => Promise<Result<unknown, NoInfer<ErrorCode> | CommonCode>>,
  errorMessages: Record<ErrorCode, string>,
): RequestState<Input> {
  const { showSaveError } = useFeedback();
  const { mutate, isPending, data, variables } = useMutation({
    mutationFn: runRequest,
    onError: showSaveError,
  });
  const messages = { ...COMMON_ERROR_MESSAGES, ...errorMessages };
  return {
    sendRequest(input) {
      // The keyboard would cover the error.
      Keyboard.dismiss();
      if (!isPending) mutate(input);
    },
    isPending,
    pendingInput: isPending ? variables : undefined,
    errorMessage: data?.ok === false ? messages[data.error] : undefined,
  };
}
