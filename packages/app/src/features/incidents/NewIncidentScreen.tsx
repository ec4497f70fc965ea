import type { OfficialFire } from '@wildland/core/liveFire/liveFireItems';
import {
  buildPerimeterFeature,
  getIncidentDetails,
} from '@wildland/core/liveFire/officialIncident';
import type { IncidentDetails } from '@wildland/core/model/incident';
import { formatISO } from 'date-fns/formatISO';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useRuntime } from '../../runtime/useRuntime';
import { useCapabilities } from '../../runtime/useSession';
import { EmptyState } from '../../ui/EmptyState';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { NearbyFires } from '../liveFire/NearbyFires';
import { IncidentForm } from './IncidentForm';
import { useIncidents } from './useIncidents';

const TITLE = 'New incident';

function NewIncidentContent({ incidentCount }: { incidentCount: number }): ReactNode {
  const { incidents, features, clock } = useRuntime();
  const { showSaveError } = useFeedback();
  const { maxIncidentCount, canSync } = useCapabilities();
  // Saving raises the count, which must not lock the form while it closes.
  const [initialIncidentCount] = useState(incidentCount);
  const [selectedFire, setSelectedFire] = useState<OfficialFire | null>(null);

  async function saveIncident(details: IncidentDetails): Promise<string> {
    const { id } = await incidents.createIncident(details);
    const perimeter = selectedFire && buildPerimeterFeature(selectedFire);
    // The incident exists by now, so a failure must not leave the form open to be saved again.
    if (perimeter) await features.createFeature(id, perimeter).catch(showSaveError);
    return id;
  }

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
      saveIncident={saveIncident}
      renderSuggestions={(fillFields) => (
        <NearbyFires
          selectedFire={selectedFire}
          onSelect={(fire) => {
            setSelectedFire(fire);
            if (fire) fillFields(getIncidentDetails(fire, clock.getTimeMs()));
          }}
        />
      )}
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
