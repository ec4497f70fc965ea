import { MAX_TRANSFER_BYTES } from '@wildland/core/featureTransfer/transferCodec';
import {
  addFrame,
  joinFrames,
  type FrameProgress,
} from '@wildland/core/featureTransfer/transferFrames';
import { selectionAsync } from 'expo-haptics';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../runtime/useRuntime';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { QrScanner } from '../../ui/QrScanner';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { CaptionedSquare } from './CaptionedSquare';
import {
  TRANSFER_ERROR_MESSAGES,
  TransferPreviewScreen,
  type ReceivedTransfer,
} from './TransferPreviewScreen';

function ScanProgress({ chunks }: FrameProgress): ReactNode {
  const scannedCount = chunks.filter((chunk) => chunk !== null).length;
  return (
    <Column gap="sm">
      <Text aria-live="polite" variant="statValue" align="center">
        {scannedCount} of {chunks.length} parts
      </Text>
      <ProgressBar label="Parts scanned" fraction={scannedCount / chunks.length} />
      <Text color="textMuted" align="center">
        Hold steady. The parts repeat, so a missed one comes around again.
      </Text>
    </Column>
  );
}

export function ReceiveTransferScreen(): ReactNode {
  const { filePicker } = useServices();
  const [progress, setProgress] = useState<FrameProgress | null>(null);
  const [received, setReceived] = useState<ReceivedTransfer | null>(null);
  const [warning, setWarning] = useState<string | null>(null);

  function handleScan(text: string): void {
    const nextProgress = addFrame(progress, text);
    setWarning(nextProgress ? null : 'That isn’t a hand-off code.');
    if (!nextProgress || nextProgress === progress) return;
    void selectionAsync();
    const bytes = joinFrames(nextProgress);
    setProgress(bytes ? null : nextProgress);
    if (bytes) setReceived({ bytes, source: 'scan' });
  }

  async function openFile(): Promise<void> {
    setWarning(null);
    const file = await filePicker.pickFile();
    if (!file) return;
    if (file.sizeBytes > MAX_TRANSFER_BYTES) setWarning(TRANSFER_ERROR_MESSAGES.too_large);
    else setReceived({ bytes: await file.readBytes(), source: 'file' });
  }

  if (received) return <TransferPreviewScreen {...received} onRetry={() => setReceived(null)} />;
  return (
    <Screen
      title="Receive"
      subtitle="Works offline"
      footer={
        <Button
          label="Open a file"
          icon={FolderOpen}
          variant="secondary"
          onPress={() => void openFile().catch(() => setWarning("Couldn't read this file"))}
        />
      }
    >
      <CaptionedSquare square={<QrScanner onScan={handleScan} />}>
        {warning !== null && <Notice tone="warning" message={warning} />}
        {progress ? (
          <ScanProgress {...progress} />
        ) : (
          <Text color="textMuted" align="center">
            Point the camera at the other phone’s hand-off code. You’ll see the features before
            they’re added.
          </Text>
        )}
      </CaptionedSquare>
    </Screen>
  );
}
