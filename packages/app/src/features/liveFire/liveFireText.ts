import type { OfficialFire, WeatherAlert } from '@wildland/core/liveFire/liveFireItems';
import {
  formatNumber,
  formatQuantity,
  getAreaQuantity,
  SQUARE_METERS_PER_ACRE,
  type UnitSystem,
} from '@wildland/core/units/quantities';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { joinDetails } from '../../ui/joinDetails';

export function describeFire(
  { isPrescribed, acres, containedPercent }: OfficialFire,
  unitSystem: UnitSystem,
): string {
  return joinDetails(
    isPrescribed && 'Prescribed',
    acres !== null && formatQuantity(getAreaQuantity(acres * SQUARE_METERS_PER_ACRE, unitSystem)),
    containedPercent !== null && `${formatNumber(containedPercent)}% contained`,
  );
}

/** "Red Flag Warning until 20:00", or "from Thu 14:00" for one that has not begun. */
export function describeAlert({ event, startsAt, endsAt }: WeatherAlert, nowMs: number): string {
  const formatTime = (timeMs: number): string =>
    format(timeMs, isSameDay(timeMs, nowMs) ? 'HH:mm' : 'EEE HH:mm');
  if (startsAt > nowMs) return `${event} from ${formatTime(startsAt)}`;
  return endsAt === null ? event : `${event} until ${formatTime(endsAt)}`;
}
