import type { ReactNode } from 'react';
import { useSettingValue } from '../../runtime/useSetting';
import { ListGroup } from '../../ui/ListGroup';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useIncidents } from '../incidents/useIncidents';
import { SharingIntervalSection } from '../sharing/SharingIntervalSection';
import { sharedIncidentIdsSetting } from '../sharing/sharingSettings';
import { SharingSwitchRow } from '../sharing/SharingSwitchRow';
import { PermissionRows } from './PermissionRows';

export function LocationSettingsScreen(): ReactNode {
  const sharedIds = useSettingValue(sharedIncidentIdsSetting);
  const sharedIncidents = useIncidents()?.filter(({ id }) => sharedIds.includes(id)) ?? [];
  return (
    <Screen title="Location and sharing">
      {sharedIncidents.length > 0 && (
        <Section title="Sharing with">
          <ListGroup>
            {sharedIncidents.map(({ id, name }) => (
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
