import type { Incident } from '@wildland/core/model/incident';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Radio from 'lucide-react-native/icons/radio';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useCapabilities, useSession } from '../../runtime/useSession';
import { useSettingValue } from '../../runtime/useSetting';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { Sheet } from '../../ui/Sheet';
import { LocationNotice } from '../location/LocationNotice';
import { FOREGROUND_ONLY_MESSAGES } from '../location/locationProblems';
import { useIsForegroundOnly } from '../location/useLocationProblem';
import { useMap } from '../map/useMap';
import { SharingIntervalSection } from './SharingIntervalSection';
import { sharedIncidentIdsSetting } from './sharingSettings';
import { SharingSwitchRow } from './SharingSwitchRow';

const SIGN_IN_PROMPT = {
  icon: Users,
  title: 'Sign in to share your location',
  message: 'You and your crew then see each other on this map.',
  action: { label: 'Sign in', onPress: () => router.push('/sign-in') },
};

const SUBSCRIPTION_PROMPT = {
  icon: Lock,
  title: 'Sharing needs a subscription',
  message: 'Alerts, Guide me and tracks stay free.',
  action: { label: 'See plans', onPress: () => router.push('/subscription') },
};

function SharingControls({ incidentId }: { incidentId: string }): ReactNode {
  const sharedIds = useSettingValue(sharedIncidentIdsSetting);
  const isLimited = useIsForegroundOnly() && sharedIds.includes(incidentId);
  return (
    <>
      <ListGroup>
        <SharingSwitchRow incidentId={incidentId} title="Share my location" />
      </ListGroup>
      <LocationNotice foregroundOnlyMessage={isLimited && FOREGROUND_ONLY_MESSAGES.sharing} />
      <SharingIntervalSection />
    </>
  );
}

export function SharingSheet({ incident }: { incident: Incident }): ReactNode {
  const { token } = useSession();
  const { canShare } = useCapabilities();
  const prompt = token === null ? SIGN_IN_PROMPT : !canShare && SUBSCRIPTION_PROMPT;
  return (
    <Sheet
      title="Location sharing"
      subtitle={prompt ? undefined : `With everyone on ${incident.name}`}
      leading={<IconTile icon={Radio} />}
      footer={prompt && <Button {...prompt.action} />}
      onClose={useMap().closePanel}
    >
      {prompt ? (
        <EmptyState isCompact icon={prompt.icon} title={prompt.title} message={prompt.message} />
      ) : (
        <SharingControls incidentId={incident.id} />
      )}
    </Sheet>
  );
}
