import { getPdfSourcePath } from '@wildland/core/pdf/importedPdf';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { describePdf } from './describePdf';
import { OutdatedNotice } from './OutdatedNotice';
import { usePdfMaps } from './usePdfMaps';
import { PdfViewer } from './viewer/PdfViewer';

export function PdfPageScreen(): ReactNode {
  const { pdfId } = useLocalSearchParams<{ pdfId: string }>();
  const pdfs = usePdfMaps();
  const pdf = pdfs?.find(({ id }) => id === pdfId);
  if (!pdf) return pdfs ? <NotFoundScreen /> : <LoadingState />;

  return (
    <Screen
      title={pdf.name}
      subtitle={describePdf(pdf)}
      isScrollable={false}
      footer={<OutdatedNotice fileName={pdf.fileName} />}
    >
      <PdfViewer source={getPdfSourcePath(pdf.id)} pageLayouts={pdf.pageLayouts} />
    </Screen>
  );
}
