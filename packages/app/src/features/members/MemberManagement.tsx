import { getMemberName, type Member, type Role } from '@wildland/core/model/member';
import Crown from 'lucide-react-native/icons/crown';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { useRuntime } from '../../runtime/useRuntime';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { useRequest } from '../../ui/feedback/useRequest';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useCloseScreen } from '../../ui/useCloseScreen';
import { ROLE_LABELS } from '../incidents/incidentText';
import { MEMBER_ERROR_MESSAGES, removeMember, setMemberRole } from './memberRequests';

const ROLE_CHOICES = [
  { role: 'editor', description: 'Changes the map and invites others' },
  { role: 'viewer', description: 'Sees the map and shares a location' },
] as const;

/** What the owner can do to another member. */
export function MemberManagement({ member }: { member: Member }): ReactNode {
  const runtime = useRuntime();
  const { confirmAction, showToast } = useFeedback();
  const closeScreen = useCloseScreen();
  const name = getMemberName(member);

  const roleChange = useRequest(
    (role: Role) => setMemberRole(runtime, member, role),
    MEMBER_ERROR_MESSAGES,
  );
  const removal = useRequest(async () => {
    const result = await removeMember(runtime, member);
    if (result.ok) {
      showToast('Member removed');
      closeScreen();
    }
    return result;
  }, MEMBER_ERROR_MESSAGES);
  const isPending = roleChange.isPending || removal.isPending;

  async function confirmTransfer(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Make ${name} the owner?`,
      message:
        'You become an editor. Only the new owner can then manage members, or archive or delete the incident.',
      confirmLabel: 'Transfer',
    });
    if (isConfirmed) roleChange.sendRequest('owner');
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove ${name}?`,
      message:
        'The map is erased from their devices at their next sync, and what they drew stays. Their account can’t rejoin with the current code.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removal.sendRequest();
  }

  return (
    <>
      <Section title="Role">
        <ErrorNotice message={roleChange.errorMessage} />
        <ListGroup>
          {ROLE_CHOICES.map(({ role, description }) => (
            <ChoiceRow
              key={role}
              role="radio"
              title={ROLE_LABELS[role]}
              subtitle={description}
              isChecked={role === member.role}
              disabled={isPending}
              onPress={() => roleChange.sendRequest(role)}
            />
          ))}
        </ListGroup>
      </Section>
      <ErrorNotice message={removal.errorMessage} />
      <ListGroup>
        <ListRow
          icon={Crown}
          title="Make owner"
          trailing={null}
          disabled={isPending}
          onPress={() => void confirmTransfer()}
        />
        <ListRow
          icon={UserMinus}
          title="Remove from incident"
          titleColor="danger"
          trailing={null}
          disabled={isPending}
          onPress={() => void confirmRemoval()}
        />
      </ListGroup>
    </>
  );
}
