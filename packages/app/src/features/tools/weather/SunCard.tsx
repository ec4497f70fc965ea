import type { Position } from '@wildland/core/model/geometry';
import { getDurationQuantity } from '@wildland/core/time/formatDuration';
import { getSunTimes } from '@wildland/core/weather/sunTimes';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { Card } from '../../../ui/Card';
import { Notice } from '../../../ui/Notice';
import { StatRow } from '../../../ui/StatRow';

export function SunCard({ position, nowMs }: { position: Position; nowMs: number }): ReactNode {
  const sunTimes = getSunTimes(position, nowMs);
  if (!sunTimes) return <Notice message="There’s no sunrise or sunset here today." />;

  const { sunriseMs, sunsetMs } = sunTimes;
  const stats = [
    { label: 'Sunrise', value: format(sunriseMs, 'HH:mm'), unit: '' },
    { label: 'Sunset', value: format(sunsetMs, 'HH:mm'), unit: '' },
  ];
  if (nowMs > sunriseMs && nowMs < sunsetMs) {
    stats.push({ label: 'Sets in', ...getDurationQuantity(sunsetMs - nowMs) });
  }
  return (
    <Card>
      <StatRow stats={stats} />
    </Card>
  );
}
