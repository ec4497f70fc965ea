import { BYTES_PER_MEGABYTE } from '@wildland/core/formats/import/limits';
import { formatNumber } from '@wildland/core/units/quantities';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { formatFileName } from './formatFileName';
import { useImportController } from './ImportController';
import { TaskProgress } from './TaskProgress';

interface DownloadingStepProps {
  fileName: string;
  receivedBytes: number;
  totalBytes: number;
}

export function DownloadingStep({
  fileName,
  receivedBytes,
  totalBytes,
}: DownloadingStepProps): ReactNode {
  const { resetImport } = useImportController();
  // The declared size of a compressed response is smaller than its content.
  const isTotalKnown = totalBytes > 0 && receivedBytes <= totalBytes;
  const sizes = isTotalKnown ? [receivedBytes, totalBytes] : [receivedBytes];
  return (
    <Screen
      title="Import"
      footer={
        <TaskProgress
          label="Downloading"
          progress={isTotalKnown ? receivedBytes / totalBytes : 0}
          detail={`${sizes.map((size) => formatNumber(size / BYTES_PER_MEGABYTE, 1)).join(' of ')} MB`}
          onCancel={resetImport}
        />
      }
    >
      <EmptyState
        icon={CloudDownload}
        title={formatFileName(fileName)}
        message="Stay in signal until it finishes."
      />
    </Screen>
  );
}

export function ReadingStep({
  fileName,
  progress,
}: {
  fileName: string;
  progress: number;
}): ReactNode {
  const { resetImport } = useImportController();
  return (
    <Screen
      title="Import"
      footer={<TaskProgress label="Reading" progress={progress} onCancel={resetImport} />}
    >
      <EmptyState
        icon={FileSearch}
        title={formatFileName(fileName)}
        message="Nothing is added until you confirm."
      />
    </Screen>
  );
}
