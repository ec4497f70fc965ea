import { SECOND_MS } from '@wildland/core/time/durations';
import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState, type ReactNode } from 'react';
import { useRuntime } from '../../runtime/useRuntime';
import { Button } from '../../ui/Button';
import { useFeedback } from '../../ui/feedback/useFeedback';

const CONFIRMATION_DURATION_MS = 2 * SECOND_MS;

/** Confirms in its own label, because a toast would cover the text that was copied. */
export function CopyButton({ text }: { text: string }): ReactNode {
  const { clock } = useRuntime();
  const { showError } = useFeedback();
  const [isCopied, setIsCopied] = useState(false);
  useEffect(
    () =>
      isCopied ? clock.setTimer(() => setIsCopied(false), CONFIRMATION_DURATION_MS) : undefined,
    [clock, isCopied],
  );

  async function copyText(): Promise<void> {
    if (await setStringAsync(text).catch(() => false)) setIsCopied(true);
    else showError('Couldn’t copy. Try again.');
  }

  return (
    <Button
      grow
      variant="secondary"
      icon={isCopied ? Check : Copy}
      label={isCopied ? 'Copied' : 'Copy'}
      onPress={() => void copyText()}
    />
  );
}
