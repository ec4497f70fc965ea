import type { ReactNode } from 'react';
import { MapCaption } from '../map/MapCaption';
import { useBaseMap } from './useBaseMap';

export function MapAttribution(): ReactNode {
  return <MapCaption text={useBaseMap().attribution} fontSize={11} />;
}
