import { getCircleAreaM2, type Separation } from '@wildland/core/safety/separation';
import { formatNumber, getAreaQuantity } from '@wildland/core/units/quantities';
import type { ReactNode } from 'react';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { FontScaleLimit } from '../../../ui/FontScaleLimit';
import { LargeStat, UNKNOWN_VALUE } from '../LargeStat';

interface DistanceStatProps {
  label: string;
  radiusFt: number | null | undefined;
  isHighlighted?: boolean;
}

function DistanceStat({ radiusFt, ...props }: DistanceStatProps): ReactNode {
  const acres = radiusFt ? getAreaQuantity(getCircleAreaM2(radiusFt), 'us').value : UNKNOWN_VALUE;
  const value = radiusFt ? formatNumber(radiusFt) : undefined;
  return <LargeStat {...props} value={value} unit="ft" detail={`${acres} acres`} />;
}

export function SeparationResults({ separation }: { separation: Separation | null }): ReactNode {
  return (
    <FontScaleLimit maxScale={1.3}>
      <Card>
        <Row wrap gap="sm" align="flex-start">
          <DistanceStat label="Pocket guide" radiusFt={separation?.guideFt} />
          <DistanceStat isHighlighted label="Research" radiusFt={separation?.researchFt} />
        </Row>
        <Text variant="secondary" color="textMuted">
          The least distance from the flames on all sides. The guide’s assumes flat ground, no wind
          and a crew of three.
        </Text>
      </Card>
    </FontScaleLimit>
  );
}
