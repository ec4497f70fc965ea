import { canReadInviteCode } from '@wildland/core/access/roles';
import type { Incident } from '@wildland/core/model/incident';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useCapabilities, useSession } from '../../runtime/useSession';
import { Notice } from '../../ui/Notice';
import { InviteCard } from './InviteCard';

/** The invite code, or what it takes to get one. */
export function InviteSection({ incident }: { incident: Incident }): ReactNode {
  const { token } = useSession();
  const { canShare } = useCapabilities();
  const { inviteCode } = incident;

  if (token === null) {
    return (
      <Notice
        message="Sign in to share this map with your crew."
        action={{ label: 'Sign in', onPress: () => router.push('/sign-in') }}
      />
    );
  }
  if (!canShare) {
    return (
      <Notice
        icon={Lock}
        message="Inviting your crew and seeing where they are needs a subscription."
        action={{ label: 'Unlock', onPress: () => router.push('/subscription') }}
      />
    );
  }
  if (inviteCode !== null) return <InviteCard incident={incident} inviteCode={inviteCode} />;
  return canReadInviteCode(incident.role) ? (
    <Notice icon={CloudOff} message="The invite code appears once this incident has synced." />
  ) : (
    <Notice icon={Eye} message="You’re a viewer. The owner or an editor can invite others." />
  );
}
