import { useQuery } from '@tanstack/react-query';
import {
  encodeTransfer,
  TRANSFER_FILE_EXTENSION,
} from '@wildland/core/featureTransfer/transferCodec';
import { splitIntoFrames } from '@wildland/core/featureTransfer/transferFrames';
import { formatFeatureSet } from '@wildland/core/model/featureNames';
import { SECOND_MS } from '@wildland/core/time/durations';
import { format } from 'date-fns/format';
import FileUp from 'lucide-react-native/icons/file-up';
import Share from 'lucide-react-native/icons/share';
import { useEffect, type ReactNode } from 'react';
import { useNowMs } from '../../runtime/useNowMs';
import { useRuntime } from '../../runtime/useRuntime';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { Column } from '../../ui/layout';
import { LoadingState } from '../../ui/LoadingState';
import { navigateBack } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { AnimatedQrCode } from './AnimatedQrCode';
import { CODE_REBUILD_INTERVAL_MS } from './codeLifetime';

interface EncodedTransfer {
  /** Null when the transfer exceeds the size limit. */
  bytes: Uint8Array | null;
  /** Null when the transfer is too large to scan. */
  frames: string[] | null;
}

function TransferCode({ bytes, frames }: EncodedTransfer): ReactNode {
  if (!frames) {
    return (
      <EmptyState
        icon={FileUp}
        title={bytes ? 'Too much to scan' : 'Too much for one hand-off'}
        message={
          bytes
            ? 'Send it as a file instead. AirDrop and Quick Share also work without signal.'
            : 'A hand-off holds up to 50 MB. Send these features in several parts.'
        }
      />
    );
  }
  return (
    <AnimatedQrCode frames={frames}>
      <Column gap="xs">
        <Text variant="button" align="center">
          Scan this with the other phone
        </Text>
        <Text color="textMuted" align="center">
          On its map, tap More, Hand off, then Receive. In sunlight, shade this screen.
        </Text>
      </Column>
    </AnimatedQrCode>
  );
}

export function SendTransferScreen({ featureIds }: { featureIds: string[] }): ReactNode {
  const { transfers, services } = useRuntime();
  const { showError } = useFeedback();
  const nowMs = useNowMs(SECOND_MS);
  const { data, refetch } = useQuery({
    queryKey: ['transfer', featureIds],
    async queryFn() {
      const transfer = await transfers.buildTransfer(featureIds);
      const result = encodeTransfer(transfer);
      const bytes = result.ok ? result.value : null;
      return { transfer, bytes, frames: bytes && splitIntoFrames(bytes) };
    },
    throwOnError: true,
  });

  const isOutdated = data && nowMs - data.transfer.createdAt > CODE_REBUILD_INTERVAL_MS;
  useEffect(() => {
    if (isOutdated) void refetch();
  }, [isOutdated, refetch]);

  function shareFile(bytes: Uint8Array): void {
    const name = `Hand-off ${format(nowMs, 'yyyy-MM-dd HHmm')}.${TRANSFER_FILE_EXTENSION}`;
    services.shareSheet
      .shareFile({ name, mimeType: 'application/octet-stream', bytes })
      .catch(() => showError('Couldn’t share the file. Check that this device has free space.'));
  }

  const features = data?.transfer.items.map(({ feature }) => feature);
  if (features?.length === 0) return <NotFoundScreen />;
  const bytes = data?.bytes;
  const footer = bytes ? (
    <Button
      label="Send as a file"
      icon={Share}
      variant={data.frames ? 'secondary' : 'primary'}
      onPress={() => shareFile(bytes)}
    />
  ) : (
    <Button label="Choose fewer" onPress={navigateBack} />
  );
  return (
    <Screen
      title="Hand off"
      subtitle={features && formatFeatureSet(features)}
      footer={data && footer}
    >
      {data ? <TransferCode bytes={data.bytes} frames={data.frames} /> : <LoadingState />}
    </Screen>
  );
}
