import { valibotResolver } from '@hookform/resolvers/valibot';
import { joinIncidentEndpoint, joinRequestSchema } from '@wildland/core/api/incidentEndpoints';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useRuntime } from '../../runtime/useRuntime';
import { useSession } from '../../runtime/useSession';
import { Button } from '../../ui/Button';
import { COMMON_ERROR_MESSAGES } from '../../ui/feedback/errorMessages';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { FormTextField } from '../../ui/FormTextField';
import { Introduction } from '../../ui/Introduction';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useOpenMap } from './useIncidents';

const ERROR_MESSAGES = {
  ...COMMON_ERROR_MESSAGES,
  unknown_invite_code: 'No incident has that code. Check it, or ask the owner for the current one.',
  subscription_required: 'Joining an incident needs a subscription.',
};

export function JoinScreen(): ReactNode {
  const { api, incidents, sync } = useRuntime();
  const isSignedIn = useSession().token !== null;
  const { showSaveError } = useFeedback();
  const openMap = useOpenMap();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: valibotResolver(joinRequestSchema),
    defaultValues: { inviteCode: '' },
  });

  async function joinIncident(request: { inviteCode: string }): Promise<void> {
    const result = await api.callEndpoint(joinIncidentEndpoint, request);
    if (!result.ok) {
      setError('root', { message: ERROR_MESSAGES[result.error] });
      return;
    }
    await incidents.addJoinedIncident(result.value);
    void sync.requestSync();
    openMap(result.value.id);
  }

  function submitForm(): void {
    if (isSignedIn) handleSubmit(joinIncident)().catch(showSaveError);
    else router.push('/sign-in');
  }

  return (
    <Screen
      title="Join by code"
      footer={
        <Button
          label={isSignedIn ? 'Join' : 'Sign in to join'}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Introduction icon={Users} message="Ask the incident’s owner for its 8-character code." />
      <FormTextField
        control={control}
        name="inviteCode"
        label="Invite code"
        variant="screenTitle"
        style={{ minHeight: 68, textAlign: 'center', letterSpacing: 4 }}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      {formState.errors.root?.message && (
        <Notice tone="danger" message={formState.errors.root.message} />
      )}
    </Screen>
  );
}
