import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { TransferPreviewScreen } from '../featureTransfer/TransferPreviewScreen';
import { PdfImportStep } from '../pdfMaps/PdfImportStep';
import { CsvColumnsStep } from './CsvColumnsStep';
import { FailureStep } from './FailureStep';
import { useImportController } from './ImportController';
import { PreviewStep } from './PreviewStep';
import { DownloadingStep, ReadingStep } from './ProgressSteps';
import { SourceStep } from './SourceStep';

export function ImportScreen(): ReactNode {
  const controller = useImportController();
  const state = useStore(controller.state);
  useEffect(() => controller.resetImport, [controller]);

  switch (state.step) {
    case 'source':
      return <SourceStep />;
    case 'downloading':
      return <DownloadingStep {...state} />;
    case 'reading':
      return <ReadingStep {...state} />;
    case 'failed':
      return <FailureStep {...state} />;
    case 'transfer':
      return (
        <TransferPreviewScreen bytes={state.bytes} source="file" onRetry={controller.resetImport} />
      );
    case 'columns':
      return <CsvColumnsStep file={state} layout={state.layout} message={state.message} />;
    case 'pdf':
      return <PdfImportStep {...state} />;
    case 'preview':
      return <PreviewStep file={state} imported={state.imported} />;
  }
}
