import { getReadOnlyReason, type ReadOnlyReason } from '@wildland/core/access/roles';
import type { Incident } from '@wildland/core/model/incident';
import Flame from 'lucide-react-native/icons/flame';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useState, type ReactNode } from 'react';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { IconTile } from '../../ui/IconTile';
import { joinDetails } from '../../ui/joinDetails';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { ModalSheet } from '../../ui/ModalSheet';
import { getMapName } from '../incidents/incidentText';
import { useIncidents } from '../incidents/useIncidents';

const READ_ONLY_LABELS: Record<ReadOnlyReason, string> = {
  viewer: 'View only',
  archived: 'Archived',
};

interface MapChoiceRowProps {
  label: string;
  /** Null for the personal map. */
  incident: Incident | null;
  isEditAccessRequired: boolean;
  onChange: (incidentId: string | null) => void;
}

function describeMap(incident: Incident | null): string {
  if (!incident) return 'Only you';
  const readOnlyReason = getReadOnlyReason(incident);
  return joinDetails(
    incident.number,
    readOnlyReason ? READ_ONLY_LABELS[readOnlyReason] : 'All members',
  );
}

/** Shows an incident or the personal map, and opens a sheet to choose another. */
export function MapChoiceRow({
  label,
  incident,
  isEditAccessRequired,
  onChange,
}: MapChoiceRowProps): ReactNode {
  const incidents = useIncidents() ?? [];
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={label}
        icon={incident ? Flame : MapPinned}
        value={getMapName(incident)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet title={label} onClose={() => setIsOpen(false)}>
          <ListGroup>
            {[...incidents, null].map((option) => (
              <ChoiceRow
                key={option?.id ?? 'personal'}
                role="radio"
                title={getMapName(option)}
                subtitle={describeMap(option)}
                leading={<IconTile icon={option ? Flame : MapPinned} />}
                isChecked={option?.id === incident?.id}
                disabled={isEditAccessRequired && getReadOnlyReason(option) !== null}
                onPress={() => {
                  setIsOpen(false);
                  onChange(option?.id ?? null);
                }}
              />
            ))}
          </ListGroup>
        </ModalSheet>
      )}
    </>
  );
}
