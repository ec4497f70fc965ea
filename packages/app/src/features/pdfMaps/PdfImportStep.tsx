import { getDefaultPdfName } from '@wildland/core/pdf/pdfLabels';
import type { PdfMap } from '@wildland/core/pdf/pdfMap';
import { formatCount } from '@wildland/core/units/quantities';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useCapabilities } from '../../runtime/useSession';
import { Button } from '../../ui/Button';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { navigateToMap } from '../../ui/navigation';
import { Notice } from '../../ui/Notice';
import type { LoadedFile } from '../import/ImportController';
import { describePdf } from './describePdf';
import { OutdatedNotice } from './OutdatedNotice';
import { usePdfLibrary, usePdfMaps, useZoomToPdf } from './usePdfMaps';
import { PdfViewerScreen } from './viewer/PdfViewerScreen';

/** The import flow's preview of a georeferenced PDF. */
export function PdfImportStep({
  fileName,
  bytes,
  pdfMap,
}: LoadedFile & { pdfMap: PdfMap }): ReactNode {
  const { pageLayouts, pages } = pdfMap;
  const library = usePdfLibrary();
  const zoomToPdf = useZoomToPdf();
  const { canImportPdf } = useCapabilities();
  const { runSave, showError, showSaveError, showSnackbar } = useFeedback();
  const isDuplicate = usePdfMaps()?.some(
    (pdf) => pdf.fileName === fileName && pdf.sizeBytes === bytes.length,
  );
  const unplacedCount = pageLayouts.length - pages.length;

  const addition = useMutation({
    mutationFn: () => library.addPdf({ fileName, bytes }, pdfMap),
    onError: showSaveError,
    onSuccess(result) {
      if (!result.ok) {
        showError(result.error.message);
        return;
      }
      const pdf = result.value;
      zoomToPdf(pdf);
      navigateToMap();
      showSnackbar({
        message: `Added ${pdf.name}`,
        action: { label: 'Undo', onPress: () => runSave(() => library.deletePdf(pdf.id)) },
      });
    },
  });

  return (
    <PdfViewerScreen
      title={getDefaultPdfName(fileName)}
      subtitle={describePdf({ fileName, pageLayouts, sizeBytes: bytes.length })}
      source={bytes}
      pageLayouts={pageLayouts}
      initialPageIndex={pages[0]?.pageIndex}
      notices={
        <>
          {!canImportPdf && (
            <Notice icon={Lock} message="A subscription puts PDF maps on your map." />
          )}
          <OutdatedNotice fileName={fileName} />
          {isDuplicate && addition.isIdle && <Notice message="You already have this map." />}
          {unplacedCount > 0 && (
            <Notice
              message={`${formatCount(unplacedCount, 'page')} with no georeference won’t be on the map.`}
            />
          )}
        </>
      }
      buttons={
        canImportPdf ? (
          <Button
            label="Add PDF map"
            grow
            isLoading={addition.isPending || addition.isSuccess}
            onPress={() => addition.mutate()}
          />
        ) : (
          <Button label="See plans" icon={Lock} grow onPress={() => router.push('/subscription')} />
        )
      }
    />
  );
}
