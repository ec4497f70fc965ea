import { valibotResolver } from '@hookform/resolvers/valibot';
import { updateProfileEndpoint } from '@wildland/core/api/accountEndpoints';
import {
  hasDefaultProfile,
  profileSchema,
  type Account,
  type Profile,
} from '@wildland/core/model/account';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useRuntime } from '../../runtime/useRuntime';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { COMMON_ERROR_MESSAGES } from '../../ui/feedback/errorMessages';
import { useDiscardGuard } from '../../ui/feedback/useDiscardGuard';
import { useRequest } from '../../ui/feedback/useRequest';
import { FormTextField } from '../../ui/FormTextField';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { useCloseScreen } from '../../ui/useCloseScreen';
import { Avatar } from '../members/Avatar';
import { AccountGuard } from './AccountGuard';

const TITLE = 'Profile';

function ProfileForm({ account }: { account: Account }): ReactNode {
  const { api, session } = useRuntime();
  // Saving changes the account, which must not relabel the form while it closes.
  const [isNewUser] = useState(hasDefaultProfile(account));
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: valibotResolver(profileSchema),
    defaultValues: {
      displayName: isNewUser ? '' : account.displayName,
      callsign: account.callsign ?? '',
    },
  });
  const [displayName, callsign] = useWatch({ control, name: ['displayName', 'callsign'] });
  const shownName = callsign.trim() || displayName.trim() || account.displayName;
  const closeScreen = useCloseScreen();
  const allowClose = useDiscardGuard(formState.isDirty);

  const request = useRequest(async (profile: Profile) => {
    const result = await api.callEndpoint(updateProfileEndpoint, profile);
    if (result.ok) {
      await session.updateAccount(result.value);
      allowClose();
      closeScreen();
    }
    return result;
  }, COMMON_ERROR_MESSAGES);
  const submitForm = (): void => void handleSubmit(request.sendRequest)();

  return (
    <Screen
      title={TITLE}
      subtitle={account.email}
      footer={
        <Button
          label={isNewUser ? 'Continue' : 'Save'}
          isLoading={request.isPending}
          onPress={submitForm}
        />
      }
    >
      <ListGroup>
        <ListRow
          leading={<Avatar name={shownName} />}
          title={shownName}
          subtitle="How your crew sees you on the map"
        />
      </ListGroup>
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        autoFocus={isNewUser}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('callsign')}
      />
      <FormTextField
        control={control}
        name="callsign"
        label="Callsign"
        hint="Optional. What you go by on the radio, such as DIV A"
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice message={request.errorMessage} />
    </Screen>
  );
}

export function ProfileScreen(): ReactNode {
  return (
    <AccountGuard title={TITLE}>{(account) => <ProfileForm account={account} />}</AccountGuard>
  );
}
