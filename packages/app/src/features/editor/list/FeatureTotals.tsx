import { getLineTotals } from '@wildland/core/editing/lineTotals';
import { getAreaM2 } from '@wildland/core/geo/measurements';
import { getFeatureKind, type Feature } from '@wildland/core/model/feature';
import { getFireAreaM2 } from '@wildland/core/model/fireArea';
import { sumValues } from '@wildland/core/sumValues';
import { preventWrapping } from '@wildland/core/text/preventWrapping';
import { formatQuantity } from '@wildland/core/units/quantities';
import { useMemo, type ReactNode } from 'react';
import { Card } from '../../../ui/Card';
import { joinDetails } from '../../../ui/joinDetails';
import { Row } from '../../../ui/layout';
import { Divider } from '../../../ui/ListGroup';
import { StatRow, type Stat } from '../../../ui/StatRow';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { useMeasurementFormat } from '../useMeasurementFormat';

/** The fire's area or, where there is no fire perimeter, that of all polygons. */
function getAreaTotal(features: Feature[]): { label: string; areaM2: number } {
  const fireAreaM2 = getFireAreaM2(features);
  if (fireAreaM2 !== null) return { label: 'Fire', areaM2: fireAreaM2 };
  const polygons = features.filter((feature) => getFeatureKind(feature) === 'polygon');
  return { label: 'Area', areaM2: sumValues(polygons.map(({ geometry }) => getAreaM2(geometry))) };
}

export function FeatureTotals({ features }: { features: Feature[] }): ReactNode {
  const { getArea, getFirelineLength } = useMeasurementFormat();
  const { label, areaM2 } = useMemo(() => getAreaTotal(features), [features]);
  const lineTotals = useMemo(() => getLineTotals(features), [features]);

  const stats: Stat[] = [];
  if (areaM2 > 0) stats.push({ label, ...getArea(areaM2) });
  if (lineTotals.length > 0) {
    stats.push(
      {
        label: 'Completed',
        ...getFirelineLength(sumValues(lineTotals.map(({ completedM }) => completedM))),
      },
      {
        label: 'Planned',
        ...getFirelineLength(sumValues(lineTotals.map(({ plannedM }) => plannedM))),
      },
    );
  }
  if (stats.length === 0) return null;

  const formatStatus = (lengthM: number, status: string): string | false =>
    lengthM > 0 && preventWrapping(`${formatQuantity(getFirelineLength(lengthM))} ${status}`);
  return (
    <Card style={{ gap: SPACING.sm }}>
      <StatRow stats={stats} />
      {lineTotals.length > 0 && <Divider />}
      {lineTotals.map(({ typeName, completedM, plannedM }) => (
        <Row key={typeName} justify="space-between" wrap style={{ columnGap: SPACING.sm }}>
          <Text variant="label">{typeName}</Text>
          <Text variant="secondary" color="textMuted">
            {joinDetails(formatStatus(completedM, 'completed'), formatStatus(plannedM, 'planned'))}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
