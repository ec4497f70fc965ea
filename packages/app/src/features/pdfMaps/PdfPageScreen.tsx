import { getPdfSourcePath } from '@wildland/core/pdf/importedPdf';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LoadingState } from '../../ui/LoadingState';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { describePdf } from './describePdf';
import { OutdatedNotice } from './OutdatedNotice';
import { usePdfMaps } from './usePdfMaps';
import { PdfViewerScreen } from './viewer/PdfViewerScreen';

export function PdfPageScreen(): ReactNode {
  const { pdfId } = useLocalSearchParams<{ pdfId: string }>();
  const pdfs = usePdfMaps();
  const pdf = pdfs?.find(({ id }) => id === pdfId);
  if (!pdf) return pdfs ? <NotFoundScreen /> : <LoadingState />;

  return (
    <PdfViewerScreen
      title={pdf.name}
      subtitle={describePdf(pdf)}
      source={getPdfSourcePath(pdf.id)}
      pageLayouts={pdf.pageLayouts}
      initialPageIndex={pdf.pages[0]?.pageIndex}
      notices={<OutdatedNotice fileName={pdf.fileName} />}
    />
  );
}
