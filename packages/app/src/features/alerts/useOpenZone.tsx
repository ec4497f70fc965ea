import { getBounds } from '@wildland/core/geo/bounds';
import type { Feature } from '@wildland/core/model/feature';
import { FeatureSheet } from '../editor/FeatureSheet';
import { useOpenMap } from '../incidents/useIncidents';
import { useLocationController } from '../location/useLocationController';
import { useMap } from '../map/useMap';

/** Returns a function that dismisses a zone's alert and shows its feature, on whichever map it is. */
export function useOpenZone(): (zone: Feature) => void {
  const { alerts } = useLocationController();
  const openMap = useOpenMap();
  const map = useMap();
  return (zone) => {
    alerts.dismissAlert(zone.id);
    openMap(zone.incidentId);
    map.openPanel(<FeatureSheet featureId={zone.id} />);
    map.showBounds(getBounds(zone.geometry));
  };
}
