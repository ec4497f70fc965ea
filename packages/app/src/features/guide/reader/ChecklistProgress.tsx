import type { GuideSection } from '@wildland/core/guide/model';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { formatAge } from '@wildland/core/time/formatDuration';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useNowMs } from '../../../runtime/useNowMs';
import { Button } from '../../../ui/Button';
import { joinDetails } from '../../../ui/joinDetails';
import { Column, Row } from '../../../ui/layout';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { FontScaleLimit } from '../../../ui/FontScaleLimit';
import { useChecklist } from './useChecklist';

/** Shows the age of the last check, so that yesterday's checks are not taken for today's. */
export function ChecklistProgress({ section }: { section: GuideSection }): ReactNode {
  const { checkedIndexes, updatedAtMs, resetItems } = useChecklist(section.id);
  const nowMs = useNowMs(MINUTE_MS);
  if (checkedIndexes.length === 0) return null;

  const itemCount = section.blocks.filter(
    (block) => block.type === 'listItem' && block.isCheckable,
  ).length;
  return (
    <FontScaleLimit maxScale={1.3}>
      <Row gap="lg" style={{ paddingBottom: SPACING.md }}>
        <Column grow gap="sm">
          <Text variant="label">
            {joinDetails(
              `${checkedIndexes.length} of ${itemCount} checked`,
              formatAge(nowMs - updatedAtMs),
            )}
          </Text>
          <ProgressBar label="Checklist" fraction={checkedIndexes.length / itemCount} />
        </Column>
        <Button label="Reset" icon={RotateCcw} variant="secondary" onPress={resetItems} />
      </Row>
    </FontScaleLimit>
  );
}
