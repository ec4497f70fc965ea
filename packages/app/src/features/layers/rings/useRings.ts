import { getBounds, getBoundsCenter } from '@wildland/core/geo/bounds';
import { getFeatureTitle } from '@wildland/core/model/featureNames';
import type { Position } from '@wildland/core/model/geometry';
import { getDefaultRadii, type RingRadius } from '@wildland/core/overlays/ringRadius';
import { useMemo } from 'react';
import { useSettingValue } from '../../../runtime/useSetting';
import { useOwnFix } from '../../location/useOwnFix';
import { useFeatures } from '../../map/useFeatures';
import { useMapContent } from '../../map/useMapContent';
import { unitSystemSetting } from '../../settings/displaySettings';
import { useLayers } from '../useLayers';

interface RingCenter {
  /** Null when the center is unknown, and `description` then says why. */
  position: Position | null;
  description: string;
}

/** The distance rings of the main map. */
export function useRings(): { center: RingCenter; radii: RingRadius[] } {
  const { incidentId } = useMapContent();
  const { ringCenter, ringRadii } = useLayers(incidentId).settings;
  const unitSystem = useSettingValue(unitSystemSetting);
  const ownPosition = useOwnFix()?.position ?? null;
  const features = useFeatures(incidentId);

  const center = useMemo((): RingCenter => {
    if (ringCenter.type === 'point')
      return { position: ringCenter.position, description: 'Around a point' };
    if (ringCenter.type === 'me') {
      return {
        position: ownPosition,
        description: ownPosition ? 'Around you' : 'Waiting for a GPS fix',
      };
    }
    const feature = features?.find(({ id }) => id === ringCenter.featureId);
    if (!feature) return { position: null, description: 'The feature at the center was deleted' };
    return {
      position: getBoundsCenter(getBounds(feature.geometry)),
      description: `Around ${getFeatureTitle(feature)}`,
    };
  }, [ringCenter, ownPosition, features]);
  const radii = useMemo(() => ringRadii ?? getDefaultRadii(unitSystem), [ringRadii, unitSystem]);
  return { center, radii };
}
