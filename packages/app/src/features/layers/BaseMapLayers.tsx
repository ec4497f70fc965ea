import type { ReactNode } from 'react';
import { useMapScene } from '../map/useMap';
import { useBaseMap } from './useBaseMap';

export function BaseMapLayers(): ReactNode {
  useMapScene('base', useBaseMap().scene);
  return null;
}
