import type { ReactNode } from 'react';
import { useMap, useMapEvent } from '../map/useMap';
import { PositionSheet } from './PositionSheet';

export function LongPressHandler(): ReactNode {
  const map = useMap();
  useMapEvent('longPress', (position) => {
    // A resting glove must not replace a drawing or a half-typed form.
    if (map.state.getState().panel) return;
    map.openPanel(<PositionSheet position={position} captureMethod="drawn" />);
  });
  return null;
}
