import { getPdfBounds, type ImportedPdf } from '@wildland/core/pdf/importedPdf';
import { formatOutdatedAge } from '@wildland/core/pdf/pdfLabels';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useDocuments } from '../../runtime/useDocuments';
import { useNowMs } from '../../runtime/useNowMs';
import { useRuntime } from '../../runtime/useRuntime';
import { MAX_MAP_ZOOM } from '../map/scene/mapScene';
import { useMap } from '../map/useMap';
import { importedPdfCollection } from './pdfCollection';
import { getPdfLibrary, type PdfLibrary } from './PdfLibrary';

export function usePdfLibrary(): PdfLibrary {
  return getPdfLibrary(useRuntime());
}

/** In drawing order, which puts the newest on top; undefined while loading. */
export function usePdfMaps(): ImportedPdf[] | undefined {
  const pdfs = useDocuments(importedPdfCollection);
  return useMemo(
    () => pdfs?.filter(({ isDeleted }) => !isDeleted).sort((a, b) => a.addedAtMs - b.addedAtMs),
    [pdfs],
  );
}

export function useHasRasterFailed(pdfId: string): boolean {
  return useStore(usePdfLibrary().queue.state, ({ failedIds }) => failedIds.includes(pdfId));
}

export function useOutdatedAge(fileName: string): string | null {
  return formatOutdatedAge(fileName, useNowMs(MINUTE_MS));
}

export function useZoomToPdf(): (pdf: ImportedPdf) => void {
  const map = useMap();
  return (pdf) => {
    map.closePanel();
    map.showBounds(getPdfBounds(pdf), MAX_MAP_ZOOM);
  };
}
