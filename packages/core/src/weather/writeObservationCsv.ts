import { formatISO } from 'date-fns/formatISO';
import { BYTE_ORDER_MARK, writeCsvRow } from '../formats/csvText';
import type { Observation } from './observation';

const COLUMNS: [header: string, getCell: (observation: Observation) => unknown][] = [
  ['Time', ({ timeMs }) => formatISO(timeMs)],
  ['Dry bulb (F)', ({ dryBulbF }) => dryBulbF],
  ['Wet bulb (F)', ({ wetBulbF }) => wetBulbF],
  ['RH (%)', ({ humidityPercent }) => humidityPercent],
  ['Dew point (F)', ({ dewPointF }) => dewPointF],
  ['Wind (mph)', ({ windMph }) => windMph],
  ['Wind from', ({ windDirection }) => windDirection],
  ['Fine dead fuel moisture (%)', ({ fuelMoisturePercent }) => fuelMoisturePercent],
  ['Probability of ignition (%)', ({ ignitionPercent }) => ignitionPercent],
  ['Elevation (ft)', ({ elevationFt }) => elevationFt],
  ['Aspect', ({ aspect }) => aspect],
  ['Slope (%)', ({ slopePercent }) => slopePercent],
  ['Shading', ({ shading }) => shading],
  ['Fire below, level or above', ({ relativeElevation }) => relativeElevation],
  ['Table month', ({ month }) => month],
  ['Table hour', ({ hour }) => hour],
  ['Latitude', ({ position }) => position?.[1]],
  ['Longitude', ({ position }) => position?.[0]],
];

export function writeObservationCsv(observations: Observation[]): string {
  const headers = COLUMNS.map(([header]) => header);
  const rows = observations.map((observation) =>
    COLUMNS.map(([, getCell]) => getCell(observation)),
  );
  return BYTE_ORDER_MARK + [headers, ...rows].map(writeCsvRow).join('');
}
