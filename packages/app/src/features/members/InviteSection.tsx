import { canReadInviteCode } from '@wildland/core/access/roles';
import type { Incident } from '@wildland/core/model/incident';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ComponentProps, ReactNode } from 'react';
import { useCapabilities, useSession } from '../../runtime/useSession';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { InviteCard } from './InviteCard';

interface InviteSectionProps {
  incident: Incident;
  /** With no list of members below it, a missing code's explanation fills the screen. */
  isOnlyMember?: boolean;
}

/** The invite code, or what it takes to get one. */
export function InviteSection({ incident, isOnlyMember = false }: InviteSectionProps): ReactNode {
  const { token } = useSession();
  const { canShare } = useCapabilities();
  const { inviteCode } = incident;

  function renderExplanation({ icon, message, action }: ComponentProps<typeof Notice>): ReactNode {
    return isOnlyMember ? (
      <EmptyState icon={UserPlus} title="Only you so far" message={message} action={action} />
    ) : (
      <Notice icon={icon} message={message} action={action} />
    );
  }

  if (token === null) {
    return renderExplanation({
      message: 'Sign in to share this map with your crew.',
      action: { label: 'Sign in', onPress: () => router.push('/sign-in') },
    });
  }
  if (!canShare) {
    return renderExplanation({
      icon: Lock,
      message: 'Inviting your crew and seeing where they are needs a subscription.',
      action: { label: 'Unlock', onPress: () => router.push('/subscription') },
    });
  }
  if (inviteCode !== null) return <InviteCard incident={incident} inviteCode={inviteCode} />;
  return renderExplanation(
    canReadInviteCode(incident.role)
      ? { icon: CloudOff, message: 'The invite code appears once this incident has synced.' }
      : { icon: Eye, message: 'You’re a viewer. The owner or an editor can invite others.' },
  );
}
