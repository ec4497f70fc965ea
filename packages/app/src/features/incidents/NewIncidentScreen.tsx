import { formatISO } from 'date-fns/formatISO';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useRuntime } from '../../runtime/useRuntime';
import { useCapabilities } from '../../runtime/useSession';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { IncidentForm } from './IncidentForm';
import { useIncidents } from './useIncidents';

const TITLE = 'New incident';

function NewIncidentContent({ incidentCount }: { incidentCount: number }): ReactNode {
  const { incidents, clock } = useRuntime();
  const { maxIncidentCount, canSync } = useCapabilities();
  // Saving raises the count, which must not lock the form while it closes.
  const [initialIncidentCount] = useState(incidentCount);

  if (initialIncidentCount >= maxIncidentCount) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon={Lock}
          title="More incidents need a subscription"
          message="The free app holds one incident and your own map."
          action={{ label: 'See plans', onPress: () => router.push('/subscription') }}
        />
      </Screen>
    );
  }
  return (
    <IncidentForm
      title={TITLE}
      defaultValues={{
        name: '',
        number: '',
        startDate: formatISO(clock.getTimeMs(), { representation: 'date' }),
      }}
      saveIncident={async (details) => (await incidents.createIncident(details)).id}
    >
      <Notice
        message={
          canSync
            ? 'You’ll be the owner, and get a code to invite your crew.'
            : 'This incident stays on this device. Sharing it needs an account with a subscription.'
        }
      />
    </IncidentForm>
  );
}

export function NewIncidentScreen(): ReactNode {
  const incidents = useIncidents();
  return incidents && <NewIncidentContent incidentCount={incidents.length} />;
}
