import type { Draft } from '@wildland/core/editing/draft';
import type { Drawing, DrawingSubject } from '@wildland/core/editing/drawing';
import { selectionAsync } from 'expo-haptics';
import { useStore } from 'zustand';
import { useRuntime } from '../../../runtime/useRuntime';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { useMap } from '../../map/useMap';
import { getDrawingStore } from './DrawingStore';

export function useDrawing(): Drawing | null {
  return useStore(getDrawingStore(useRuntime()).state, (state) => state.drawing);
}

interface DrawingActions {
  startDrawing: (subject: DrawingSubject, symbolCode: string | null) => void;
  setDraft: (draft: Draft) => void;
  setSymbolCode: (symbolCode: string | null) => void;
  closeDrawing: () => void;
}

export function useDrawingActions(): DrawingActions {
  const store = getDrawingStore(useRuntime());
  const map = useMap();
  const { showSaveError } = useFeedback();
  return {
    startDrawing(subject, symbolCode) {
      // A drawing that another panel had covered is resumed instead of being replaced.
      if (!store.state.getState().drawing)
        store.startDrawing(subject, symbolCode).catch(showSaveError);
      map.closePanel();
    },
    setDraft(draft) {
      if (draft === store.state.getState().drawing?.draft) return;
      store.updateDrawing({ draft }).catch(showSaveError);
      void selectionAsync();
    },
    setSymbolCode: (symbolCode) => void store.updateDrawing({ symbolCode }).catch(showSaveError),
    closeDrawing() {
      store.clearDrawing().catch(showSaveError);
      map.closePanel();
    },
  };
}
