import { useMutation, useQuery } from '@tanstack/react-query';
import type { PageBox } from '@wildland/core/pdf/pdfMap';
import { getPrintLayout, PAPERS } from '@wildland/core/print/pageSetup';
import { formatScale } from '@wildland/core/print/printArea';
import { getPrintFileName, type PrintJob } from '@wildland/core/print/printJob';
import { Redirect } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useRuntime, useServices } from '../../runtime/useRuntime';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { joinDetails } from '../../ui/joinDetails';
import { navigateBack } from '../../ui/navigation';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { TaskProgress } from '../import/TaskProgress';
import { PdfViewerScreen } from '../pdfMaps/viewer/PdfViewerScreen';
import { getPreviewStore, type PreviewRequest } from './useOpenPreview';

function PrintButtons({ job, bytes }: { job: PrintJob; bytes: Uint8Array }): ReactNode {
  const { printer, shareSheet } = useServices();
  const { showError } = useFeedback();
  const file = { name: getPrintFileName(job), mimeType: 'application/pdf', bytes };
  const sharing = useMutation({
    mutationFn: () => shareSheet.shareFile(file),
    onError: () => showError('Couldn’t share the PDF. Try again.'),
  });
  const printing = useMutation({
    mutationFn: () => printer.printPdf(file, job.orientation),
    onError: () => showError('Couldn’t print. Try again, or share the PDF.'),
  });
  return (
    <>
      <Button
        label="Share PDF"
        icon={Share}
        variant="secondary"
        grow
        isLoading={sharing.isPending}
        onPress={() => sharing.mutate()}
      />
      <Button
        label="Print"
        icon={Printer}
        grow
        isLoading={printing.isPending}
        onPress={() => printing.mutate()}
      />
    </>
  );
}

function PrintPreview({ job, baseMapNotice }: PreviewRequest): ReactNode {
  const { clock } = useRuntime();
  const [progress, setProgress] = useState(0);
  const {
    data: composedMap,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['print', job.timeMs],
    staleTime: Infinity,
    async queryFn({ signal }) {
      const { composeMap } = await import('@wildland/core/print/composeMap');
      return composeMap(job, { clock, signal, onProgress: setProgress });
    },
  });
  const header = {
    title: 'Print preview',
    subtitle: joinDetails(`${PAPERS[job.paperId].name} ${job.orientation}`, formatScale(job.scale)),
  };

  if (isFetching) {
    return (
      <Screen
        {...header}
        footer={
          <TaskProgress label="Drawing the page" progress={progress} onCancel={navigateBack} />
        }
      >
        <EmptyState
          icon={Printer}
          title={job.title}
          message="The PDF is georeferenced, so it also opens as a map in other apps."
        />
      </Screen>
    );
  }
  if (!composedMap) {
    return (
      <Screen {...header} footer={<Button label="Try again" onPress={() => void refetch()} />}>
        <EmptyState
          icon={FileX}
          title="Couldn’t draw this page"
          message="Try again, or go back and turn off some layers."
        />
      </Screen>
    );
  }

  const { page } = getPrintLayout(job);
  const box: PageBox = [0, 0, page.width, page.height];
  const warning = [baseMapNotice, ...composedMap.warnings].filter(Boolean).join(' ');
  return (
    <PdfViewerScreen
      {...header}
      source={composedMap.bytes}
      pageLayouts={[{ pageIndex: 0, mediaBox: box, cropBox: box, rotationDeg: 0 }]}
      notices={warning !== '' && <Notice tone="warning" message={warning} />}
      buttons={<PrintButtons job={job} bytes={composedMap.bytes} />}
    />
  );
}

export function PrintPreviewScreen(): ReactNode {
  const request = useStore(getPreviewStore(useRuntime()));
  return request ? <PrintPreview {...request} /> : <Redirect href="/" />;
}
