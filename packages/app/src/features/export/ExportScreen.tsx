import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useSettingValue } from '../../runtime/useSetting';
import { EmptyState } from '../../ui/EmptyState';
import { ListGroup } from '../../ui/ListGroup';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { MapChoiceRow } from '../import/MapChoiceRow';
import { currentIncidentIdSetting, useIncident } from '../incidents/useIncidents';
import { useFeatures } from '../map/useFeatures';
import { ExportForm } from './ExportForm';
import { useRequestedFeatureIds } from './useOpenExport';

export function ExportScreen(): ReactNode {
  const currentIncidentId = useSettingValue(currentIncidentIdSetting);
  const [chosenIncidentId, setChosenIncidentId] = useState(currentIncidentId);
  const requestedIds = useRequestedFeatureIds();
  const incident = useIncident(chosenIncidentId);
  const features = useFeatures(incident?.id ?? null);

  if (incident === undefined || !features) {
    return (
      <Screen title="Export">
        <LoadingState />
      </Screen>
    );
  }

  const mapChoiceRow = (
    <MapChoiceRow
      label="From"
      incident={incident}
      isEditAccessRequired={false}
      onChange={setChosenIncidentId}
    />
  );
  if (features.length === 0) {
    return (
      <Screen title="Export">
        <ListGroup>{mapChoiceRow}</ListGroup>
        <EmptyState
          icon={Share}
          title="Nothing to export yet"
          message="Mark a point or draw a line on this map, or choose another map."
        />
      </Screen>
    );
  }
  return (
    <ExportForm
      key={incident?.id}
      incident={incident}
      features={features}
      initialIds={chosenIncidentId === currentIncidentId ? requestedIds : undefined}
      mapChoiceRow={mapChoiceRow}
    />
  );
}
