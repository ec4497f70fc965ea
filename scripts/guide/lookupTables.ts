import type { GuideBlock } from '@wildland/core/guide/model';
import {
  CORRECTION_PERIOD_START_HOURS,
  FUEL_MOISTURE_CORRECTIONS,
  REFERENCE_FUEL_MOISTURE,
  RELATIVE_ELEVATIONS,
  type CorrectionRow,
} from '@wildland/core/weather/fuelMoistureTables';
import {
  IGNITION_MOISTURE_PERCENTS,
  PROBABILITY_OF_IGNITION,
} from '@wildland/core/weather/ignitionTable';
import { createRuns } from './runs';

const DRY_BULB_COLUMN = { title: 'Dry bulb (°F)' };
const HUMIDITY_STEP_PERCENT = 5;

function buildHeading(page: string, level: 1 | 2, text: string): GuideBlock {
  return { type: 'heading', page, level, runs: createRuns(text) };
}

function buildIgnitionTables(page: string): GuideBlock[] {
  const buildTable = (shading: 'unshaded' | 'shaded'): GuideBlock => ({
    type: 'table',
    page,
    columns: [
      DRY_BULB_COLUMN,
      ...IGNITION_MOISTURE_PERCENTS.map((percent) => ({
        group: 'Fine dead fuel moisture (%)',
        title: String(percent),
      })),
    ],
    rows: PROBABILITY_OF_IGNITION[shading].map((row) => row.flat().map(createRuns)),
  });
  return [
    buildHeading(page, 1, 'Probability of Ignition (%)'),
    buildHeading(page, 2, 'Unshaded: under 50% shading'),
    buildTable('unshaded'),
    buildHeading(page, 2, 'Shaded: over 50% shading'),
    buildTable('shaded'),
  ];
}

function buildReferenceTable(page: string): GuideBlock[] {
  const humidityRanges = Array.from({ length: 100 / HUMIDITY_STEP_PERCENT }, (_, index) => {
    const minPercent = index * HUMIDITY_STEP_PERCENT;
    return `${minPercent}-${minPercent + HUMIDITY_STEP_PERCENT - 1}`;
  });
  return [
    buildHeading(page, 1, 'Table A. Reference Fuel Moisture'),
    {
      type: 'table',
      page,
      columns: [
        DRY_BULB_COLUMN,
        ...[...humidityRanges, '100'].map((title) => ({ group: 'Relative humidity (%)', title })),
      ],
      rows: REFERENCE_FUEL_MOISTURE.map((row) => row.flat().map(createRuns)),
    },
  ];
}

function formatPeriod(startHour: number): string {
  const formatHour = (hour: number): string => String(hour).padStart(2, '0');
  return `${formatHour(startHour)}00-${formatHour(startHour + 1)}59`;
}

function buildCorrectionTables(page: string, name: 'B' | 'C' | 'D', months: string): GuideBlock[] {
  const periods = CORRECTION_PERIOD_START_HOURS.map(formatPeriod).map((period, index) =>
    name === 'D' && index === 0 ? `${period}\n(+ night)` : period,
  );
  const buildTable = (rows: CorrectionRow[]): GuideBlock => ({
    type: 'table',
    page,
    columns: [
      { title: 'Aspect, slope' },
      ...periods.flatMap((group) => RELATIVE_ELEVATIONS.map((title) => ({ group, title }))),
    ],
    rows: rows.map(([aspect, slope, corrections]) =>
      [`${aspect} ${slope}`, ...corrections].map(createRuns),
    ),
  });
  return [
    buildHeading(page, 1, `Table ${name}. 1-hr Fuel Moisture Corrections: ${months}`),
    buildHeading(page, 2, 'Unshaded: surface fuels under 50% shaded'),
    buildTable(FUEL_MOISTURE_CORRECTIONS[name].unshaded),
    buildHeading(page, 2, 'Shaded: 50% or more, by canopy and/or cloud'),
    buildTable(FUEL_MOISTURE_CORRECTIONS[name].shaded),
  ];
}

const BLOCKS = [
  ...buildIgnitionTables('44'),
  ...buildReferenceTable('45'),
  ...buildCorrectionTables('46', 'B', 'May, June, July'),
  ...buildCorrectionTables('47', 'C', 'Feb, Mar, Apr and Aug, Sep, Oct'),
  ...buildCorrectionTables('48', 'D', 'Nov, Dec, Jan'),
];

/** The tables that the book prints on `page` as a picture, built from the calculators' values. */
export function getLookupTableBlocks(page: string): GuideBlock[] {
  return BLOCKS.filter((block) => block.page === page);
}
