import {
  deleteAccountEndpoint,
  listSharedIncidentsEndpoint,
  type SharedIncident,
} from '@wildland/core/api/accountEndpoints';
import { getMemberName, sortMembers } from '@wildland/core/model/member';
import CreditCard from 'lucide-react-native/icons/credit-card';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useEndpointQuery } from '../../runtime/useEndpointQuery';
import { useRuntime } from '../../runtime/useRuntime';
import { Button } from '../../ui/Button';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { useRequest } from '../../ui/feedback/useRequest';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { LoadingState } from '../../ui/LoadingState';
import { Notice } from '../../ui/Notice';
import { RequestFailure } from '../../ui/RequestFailure';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useCloseScreen } from '../../ui/useCloseScreen';
import { ROLE_LABELS } from '../incidents/incidentText';
import { Avatar } from '../members/Avatar';
import { AccountGuard } from './AccountGuard';
import { signOut } from './signOut';

const TITLE = 'Delete account';

const ERROR_MESSAGES = {
  new_owner_required: 'Choose a new owner for each incident.',
  payment_provider_failed:
    'Your subscription couldn’t be canceled, so nothing was deleted. Try again in a few minutes.',
};

const CONSEQUENCES = [
  {
    icon: Trash,
    title: 'Your data is erased',
    subtitle: 'Your profile, My map, unsent edits, and incidents with no other members',
  },
  { icon: CreditCard, title: 'Your subscription ends', subtitle: 'You won’t be charged again' },
  {
    icon: MapPinned,
    title: 'Shared maps stay',
    subtitle: 'What you drew remains, without your name',
  },
];

interface NewOwnerPickerProps {
  incident: SharedIncident;
  selectedUserId: string | undefined;
  onSelect: (userId: string) => void;
}

function NewOwnerPicker({ incident, selectedUserId, onSelect }: NewOwnerPickerProps): ReactNode {
  return (
    <Section title={`New owner of ${incident.name}`}>
      <ListGroup>
        {sortMembers(incident.otherMembers).map((member) => (
          <ChoiceRow
            key={member.userId}
            role="radio"
            leading={<Avatar name={getMemberName(member)} />}
            title={getMemberName(member)}
            subtitle={ROLE_LABELS[member.role]}
            isChecked={member.userId === selectedUserId}
            onPress={() => onSelect(member.userId)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

function DeletionForm(): ReactNode {
  const runtime = useRuntime();
  const { confirmAction, showToast } = useFeedback();
  const closeScreen = useCloseScreen();
  const { result, reload } = useEndpointQuery(listSharedIncidentsEndpoint, {});
  const [ownerIdsByIncidentId, setOwnerIdsByIncidentId] = useState<Record<string, string>>({});

  const deletion = useRequest(async () => {
    const newOwners = Object.entries(ownerIdsByIncidentId).map(([incidentId, userId]) => ({
      incidentId,
      userId,
    }));
    const response = await runtime.api.callEndpoint(deleteAccountEndpoint, { newOwners });
    if (response.ok) {
      await signOut(runtime);
      showToast('Account deleted');
      closeScreen();
    } else if (response.error === 'new_owner_required') {
      reload();
    }
    return response;
  }, ERROR_MESSAGES);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete your account?',
      message: 'This can’t be undone. Export any map that you want to keep first.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.sendRequest();
  }

  if (!result?.ok) {
    return (
      <Screen title={TITLE}>
        {result ? <RequestFailure error={result.error} onRetry={reload} /> : <LoadingState />}
      </Screen>
    );
  }
  const needsOwner = result.value.some(({ incidentId }) => !(incidentId in ownerIdsByIncidentId));
  return (
    <Screen
      title={TITLE}
      footer={
        <>
          {needsOwner ? (
            <Notice message={ERROR_MESSAGES.new_owner_required} />
          ) : (
            <ErrorNotice message={deletion.errorMessage} />
          )}
          <Button
            label="Delete my account"
            variant="danger"
            disabled={needsOwner}
            isLoading={deletion.isPending}
            onPress={() => void confirmDeletion()}
          />
        </>
      }
    >
      <ListGroup>
        {CONSEQUENCES.map((consequence) => (
          <ListRow key={consequence.title} {...consequence} />
        ))}
      </ListGroup>
      {result.value.map((incident) => (
        <NewOwnerPicker
          key={incident.incidentId}
          incident={incident}
          selectedUserId={ownerIdsByIncidentId[incident.incidentId]}
          onSelect={(userId) =>
            setOwnerIdsByIncidentId({ ...ownerIdsByIncidentId, [incident.incidentId]: userId })
          }
        />
      ))}
    </Screen>
  );
}

export function DeleteAccountScreen(): ReactNode {
  return <AccountGuard title={TITLE}>{() => <DeletionForm />}</AccountGuard>;
}
