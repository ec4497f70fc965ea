import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@wildland/core/time/durations';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useNowMs } from '../../../runtime/useNowMs';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';

/** "0:04:09". */
function formatElapsedTime(elapsedMs: number): string {
  const minutes = String(Math.floor((elapsedMs % HOUR_MS) / MINUTE_MS)).padStart(2, '0');
  const seconds = String(Math.floor((elapsedMs % MINUTE_MS) / SECOND_MS)).padStart(2, '0');
  return `${Math.floor(elapsedMs / HOUR_MS)}:${minutes}:${seconds}`;
}

export function ReportTimer({ startedAt }: { startedAt: number }): ReactNode {
  const elapsedMs = Math.max(0, useNowMs(SECOND_MS) - startedAt);
  return (
    <Column accessible role="timer">
      <Text variant="sectionLabel" color="textMuted" maxFontSizeMultiplier={1.3}>
        {`Since ${format(startedAt, 'HH:mm')}`}
      </Text>
      <Text variant="statValue">{formatElapsedTime(elapsedMs)}</Text>
    </Column>
  );
}
