import { convertTransferTimes } from '@wildland/core/featureTransfer/transfer';
import { decodeTransfer, type TransferError } from '@wildland/core/featureTransfer/transferCodec';
import { createSuccess } from '@wildland/core/result';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useMemo, type ReactNode } from 'react';
import { useRuntime } from '../../runtime/useRuntime';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { MAX_SCAN_DELAY_MS } from './codeLifetime';
import { TransferPreview } from './TransferPreview';

export const TRANSFER_ERROR_MESSAGES: Record<TransferError, string> = {
  corrupt: 'It is damaged, or isn’t a hand-off. Ask for it again.',
  newer_version:
    'It came from a newer version of the app. Update this one, or ask for a KML export.',
  too_large: 'A hand-off holds up to 50 MB. Ask for it in several parts.',
};

export interface ReceivedTransfer {
  bytes: Uint8Array;
  source: 'scan' | 'file';
}

/** Validates the bytes of a transfer, and shows its features or what is wrong with it. */
export function TransferPreviewScreen(
  props: ReceivedTransfer & { onRetry: () => void },
): ReactNode {
  const { bytes, source, onRetry } = props;
  const { clock } = useRuntime();
  const result = useMemo(() => {
    const decoded = decodeTransfer(bytes);
    if (!decoded.ok) return decoded;
    const maxDelayMs = source === 'scan' ? MAX_SCAN_DELAY_MS : Infinity;
    return createSuccess(convertTransferTimes(decoded.value, clock.getTimeMs(), maxDelayMs));
  }, [bytes, source, clock]);

  if (result.ok) return <TransferPreview transfer={result.value} />;
  return (
    <Screen title="Receive">
      <EmptyState
        icon={CircleAlert}
        title={source === 'file' ? "Couldn't read this file" : 'Couldn’t read this code'}
        message={TRANSFER_ERROR_MESSAGES[result.error]}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </Screen>
  );
}
