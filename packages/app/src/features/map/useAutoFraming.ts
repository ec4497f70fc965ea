import { useEffect, useEffectEvent, useRef } from 'react';
import { useMapEvent, useMapState } from './useMap';
import { useUncoveredViewport } from './useUncoveredViewport';

/**
 * Calls `frameSubject` once the panel's sheet is measured, and again whenever the uncovered area
 * changes, until the user moves the map.
 */
export function useAutoFraming(frameSubject: () => void): void {
  const viewport = useUncoveredViewport();
  const isSheetMeasured = useMapState(({ sheetInsets: { left, bottom } }) => left + bottom > 0);
  const hasUserMovedRef = useRef(false);
  useMapEvent('gesture', () => {
    hasUserMovedRef.current = true;
  });

  const handleViewportChange = useEffectEvent(frameSubject);
  useEffect(() => {
    if (isSheetMeasured && !hasUserMovedRef.current) handleViewportChange();
  }, [isSheetMeasured, viewport]);
}
