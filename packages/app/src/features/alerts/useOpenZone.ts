import type { Feature } from '@wildland/core/model/feature';
import { useSetting } from '../../runtime/useSetting';
import { useShowFeature } from '../editor/useShowFeature';
import { currentIncidentIdSetting } from '../incidents/useIncidents';
import { useLocationController } from '../location/useLocationController';

/** Returns a function that dismisses a zone's alert and shows its feature, on whichever map it is. */
export function useOpenZone(): (zone: Feature) => void {
  const { alerts } = useLocationController();
  const [, setCurrentIncidentId] = useSetting(currentIncidentIdSetting);
  const showFeature = useShowFeature();
  return (zone) => {
    alerts.dismissAlert(zone.id);
    setCurrentIncidentId(zone.incidentId);
    showFeature(zone);
  };
}
