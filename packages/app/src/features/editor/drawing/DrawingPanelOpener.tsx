import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { useRuntime } from '../../../runtime/useRuntime';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { useMap, useMapState } from '../../map/useMap';
import { useClosePanelWhen } from '../usePanelGuards';
import { DrawingPanel } from './DrawingPanel';
import { getDrawingStore } from './DrawingStore';
import { useDrawing } from './useDrawing';

function CurrentDrawingPanel(): ReactNode {
  const drawing = useDrawing();
  useClosePanelWhen(drawing === null);
  return drawing && <DrawingPanel drawing={drawing} />;
}

/** Shows the drawing in progress, also one from before a restart, whenever no other panel is open. */
export function DrawingPanelOpener(): ReactNode {
  const store = getDrawingStore(useRuntime());
  const map = useMap();
  const { showError } = useFeedback();
  const hasDrawing = useDrawing() !== null;
  const hasPanel = useMapState((state) => state.panel !== null);

  useEffect(() => {
    store
      .loadDrawing()
      .catch(() =>
        showError('Couldn’t check for an unfinished drawing. Restart the app to try again.'),
      );
  }, [store, showError]);

  useLayoutEffect(() => {
    if (hasDrawing && !hasPanel) map.openPanel(<CurrentDrawingPanel />);
  }, [map, hasDrawing, hasPanel]);
  return null;
}
