import {
  deleteAccountEndpoint,
  listSharedIncidentsEndpoint,
} from '@wildland/core/api/accountEndpoints';
import { getMemberName, sortMembers, type Member } from '@wildland/core/model/member';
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
import { GroupedList } from '../../ui/GroupedList';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { LoadingState } from '../../ui/LoadingState';
import { RequestFailure } from '../../ui/RequestFailure';
import { Screen } from '../../ui/Screen';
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

function ConsequenceList(): ReactNode {
  return (
    <ListGroup>
      {CONSEQUENCES.map((consequence) => (
        <ListRow key={consequence.title} {...consequence} />
      ))}
    </ListGroup>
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

  function renderCandidate(member: Member): ReactNode {
    const { incidentId, userId } = member;
    return (
      <ChoiceRow
        role="radio"
        leading={<Avatar name={getMemberName(member)} />}
        title={getMemberName(member)}
        subtitle={ROLE_LABELS[member.role]}
        isChecked={userId === ownerIdsByIncidentId[incidentId]}
        onPress={() => setOwnerIdsByIncidentId({ ...ownerIdsByIncidentId, [incidentId]: userId })}
      />
    );
  }

  if (!result?.ok) {
    return (
      <Screen title={TITLE}>
        {result ? <RequestFailure error={result.error} onRetry={reload} /> : <LoadingState />}
      </Screen>
    );
  }
  const needsOwner = result.value.some(({ incidentId }) => !(incidentId in ownerIdsByIncidentId));
  const groups = result.value.map(({ name, otherMembers }) => ({
    title: `New owner of ${name}`,
    rows: sortMembers(otherMembers).map((member) => ({
      key: `${member.incidentId}/${member.userId}`,
      renderRow: () => renderCandidate(member),
    })),
  }));
  return (
    <Screen
      title={TITLE}
      isScrollable={false}
      footer={
        <>
          <ErrorNotice message={deletion.errorMessage} />
          <Button
            label={needsOwner ? 'Choose new owners first' : 'Delete my account'}
            variant={needsOwner ? 'secondary' : 'danger'}
            disabled={needsOwner}
            isLoading={deletion.isPending}
            onPress={() => void confirmDeletion()}
          />
        </>
      }
    >
      <GroupedList groups={groups} header={<ConsequenceList />} />
    </Screen>
  );
}

export function DeleteAccountScreen(): ReactNode {
  return <AccountGuard title={TITLE}>{() => <DeletionForm />}</AccountGuard>;
}
