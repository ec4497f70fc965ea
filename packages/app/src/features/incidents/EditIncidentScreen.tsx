import { canManageIncident } from '@wildland/core/access/roles';
import type { Incident } from '@wildland/core/model/incident';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useRuntime } from '../../runtime/useRuntime';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { IncidentForm } from './IncidentForm';

const TITLE = 'Edit incident';

function EditIncidentForm({ incident }: { incident: Incident }): ReactNode {
  const { incidents } = useRuntime();
  // The form saves against the incident as it was when the form opened.
  const [original] = useState(incident);
  const { name, number, startDate } = original;
  return (
    <IncidentForm
      title={TITLE}
      defaultValues={{ name, number, startDate }}
      saveIncident={async (details) => {
        await incidents.updateIncident(original, details);
        return original.id;
      }}
    />
  );
}

export function EditIncidentScreen({ incident }: { incident: Incident }): ReactNode {
  if (canManageIncident(incident.role)) return <EditIncidentForm incident={incident} />;
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon={Lock}
        title="Only the owner can edit this incident"
        message="Ask the owner to make the change."
      />
    </Screen>
  );
}
