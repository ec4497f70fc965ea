import type { Feature } from '@wildland/core/model/feature';
import { navigateToMap } from '../../ui/navigation';
import { useMap } from '../map/useMap';
import { FeatureSheet } from './FeatureSheet';

/** Returns a function that selects a feature of the open map and brings it into view, from any screen. */
export function useShowFeature(): (feature: Feature) => void {
  const map = useMap();
  return (feature) => {
    map.openPanel(<FeatureSheet featureId={feature.id} isFramed />);
    map.showGeometry(feature.geometry);
    navigateToMap();
  };
}
