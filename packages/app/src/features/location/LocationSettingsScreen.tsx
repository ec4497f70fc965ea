import type { ReactNode } from 'react';
import { useCapabilities, useSession } from '../../runtime/useSession';
import { ListGroup } from '../../ui/ListGroup';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useIncidents } from '../incidents/useIncidents';
import { SharingIntervalSection } from '../sharing/SharingIntervalSection';
import { SharingSwitchRow } from '../sharing/SharingSwitchRow';
import { PermissionRows } from './PermissionRows';

export function LocationSettingsScreen(): ReactNode {
  const isSignedIn = useSession().token !== null;
  const { canShare } = useCapabilities();
  const activeIncidents = useIncidents()?.filter(({ status }) => status === 'active') ?? [];
  return (
    <Screen title="Location and sharing">
      {isSignedIn && canShare && activeIncidents.length > 0 && (
        <Section title="Share my location with">
          <ListGroup>
            {activeIncidents.map(({ id, name }) => (
              <SharingSwitchRow key={id} incidentId={id} title={name} />
            ))}
          </ListGroup>
        </Section>
      )}
      <SharingIntervalSection />
      <Section title="Permissions">
        <PermissionRows />
      </Section>
    </Screen>
  );
}
