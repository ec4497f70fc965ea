import { useEffect } from 'react';
import { useMap } from '../map/useMap';
import { useMapContent } from '../map/useMapContent';

export function useClosePanelWhen(shouldClose: boolean): void {
  const map = useMap();
  useEffect(() => {
    if (shouldClose) map.closePanel();
  }, [map, shouldClose]);
}

/** For a panel that edits, since a sync can take edit access away while it is open. */
export function useCloseWhenReadOnly(): void {
  useClosePanelWhen(useMapContent().readOnlyReason !== null);
}
