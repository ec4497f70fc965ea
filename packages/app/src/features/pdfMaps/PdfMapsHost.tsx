import type { ImportedPdf } from '@wildland/core/pdf/importedPdf';
import MapIcon from 'lucide-react-native/icons/map';
import { useEffect, useMemo, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../runtime/useRuntime';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { useThemeName } from '../../ui/useTheme';
import { MapNotice } from '../map/notices/MapNotice';
import { useMapScene } from '../map/useMap';
import { buildPdfScene } from './pdfScene';
import { useHasRasterFailed, usePdfLibrary, usePdfMaps } from './usePdfMaps';

function useRasterQueue(): void {
  const { queue } = usePdfLibrary();
  const { showError } = useFeedback();

  useEffect(() => {
    void queue.runPendingWork();
    // The system can end the rasterizer's process while the app is in the background.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void queue.retryFailures();
    });
    return () => subscription.remove();
  }, [queue]);

  useEffect(
    () =>
      queue.state.subscribe(({ failedIds }, previous) => {
        if (failedIds.length > previous.failedIds.length)
          showError('A PDF map couldn’t be drawn. Open Layers to try again.');
      }),
    [queue, showError],
  );
}

/** Until its first overview is stored, a PDF map shows nothing. */
function DrawingNotice({ pdf: { id, name, isVisible, pages } }: { pdf: ImportedPdf }): ReactNode {
  const hasFailed = useHasRasterFailed(id);
  const isBlank = pages.every(({ completedStepCount }) => completedStepCount === 0);
  return (
    isVisible && isBlank && !hasFailed && <MapNotice icon={MapIcon} message={`Drawing ${name}…`} />
  );
}

/** Rasterizes PDF maps and draws them on the main map, whichever screen is open. */
export function PdfMapsHost(): ReactNode {
  const { fileStore, pdfRasterizer } = useServices();
  const pdfs = usePdfMaps();
  const themeName = useThemeName();
  const scene = useMemo(
    () => buildPdfScene(pdfs ?? [], fileStore, themeName),
    [pdfs, fileStore, themeName],
  );
  useMapScene('pdf', scene);
  useRasterQueue();
  return (
    <>
      {pdfs?.map((pdf) => (
        <DrawingNotice key={pdf.id} pdf={pdf} />
      ))}
      {pdfRasterizer.Host && <pdfRasterizer.Host />}
    </>
  );
}
