import type { SignInResponse } from '@wildland/core/api/authEndpoints';
import { hasDefaultProfile, type Account } from '@wildland/core/model/account';
import type { Result } from '@wildland/core/result';
import { modelName, osName } from 'expo-device';
import { router, useNavigation } from 'expo-router';
import { useRuntime } from '../../runtime/useRuntime';
import { joinDetails } from '../../ui/joinDetails';
import { navigateBack } from '../../ui/navigation';

/** How this device appears in the list of signed-in devices. */
export const DEVICE_NAME = modelName ?? joinDetails('Desktop', osName);

export const SIGN_IN_ERROR_MESSAGES = {
  different_account:
    'The maps on this device belong to another account. Sign in with that one, or sign out in Settings first.',
};

type SignInResult<ErrorCode> = Result<null, ErrorCode | 'different_account'>;

/** Returns a function that stores a new session and closes every sign-in screen. */
export function useCompleteSignIn(): <ErrorCode>(
  response: Result<SignInResponse, ErrorCode>,
) => Promise<SignInResult<ErrorCode>> {
  const { session } = useRuntime();
  const navigation = useNavigation();

  function closeSignInScreens(account: Account): void {
    // The user can go back while the request is pending.
    if (!navigation.isFocused()) return;
    const routes = navigation.getState()?.routes ?? [];
    const screenCount = routes.filter(({ name }) => name.startsWith('sign-in')).length;
    if (screenCount > 1) router.dismiss(screenCount - 1);
    if (hasDefaultProfile(account)) router.replace('/account/profile');
    else navigateBack();
  }

  return async (response) => {
    if (!response.ok) return response;
    const result = await session.startSession(response.value);
    if (result.ok) closeSignInScreens(response.value.account);
    return result;
  };
}
