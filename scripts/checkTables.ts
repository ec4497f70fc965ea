import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  computeSeparation,
  separationInputSchema,
  STEEPNESS_CLASSES,
} from '@wildland/core/safety/separation';
import { getWalkingSpeedMps } from '@wildland/core/safety/walkingTime';
import { computeHumidity } from '@wildland/core/weather/humidity';
import {
  findIgnitionPercent,
  findMoistureCorrectionPercent,
  findReferenceMoisturePercent,
} from '@wildland/core/weather/tableLookups';
import { weatherInputSchema } from '@wildland/core/weather/weatherInput';
import Papa from 'papaparse';
import * as v from 'valibot';
import { reportChecks } from './formats/reportChecks';

// Compares the field calculations with transcribed tables, at both ends of every cell's ranges.

const EXPECTED_GUIDE_CELL_COUNT = 1062;
/** How far a range such as "31+" is checked. */
const OPEN_RANGE_LENGTH = 20;

const { aspect, relativeElevation, shading } = weatherInputSchema.entries;
const tableDirectory = process.argv[2] ?? '';
const failuresByCell = new Map<string, string[]>();

interface Cell {
  rowLabels: string[];
  /** The column's header, split at underscores. */
  columnLabels: string[];
  columnIndex: number;
}

/** Checks that every value that `computeValues` returns for a cell equals it. None skips the cell. */
function checkTable(
  name: string,
  labelColumnCount: number,
  computeValues: (cell: Cell) => (number | undefined)[],
): void {
  const text = readFileSync(join(tableDirectory, `${name}.csv`), 'utf8');
  const [headers = [], ...rows] = Papa.parse<string[]>(text, { skipEmptyLines: true }).data;
  for (const row of rows) {
    const rowLabels = row.slice(0, labelColumnCount);
    for (const [columnIndex, header] of headers.slice(labelColumnCount).entries()) {
      const expected = Number(row[labelColumnCount + columnIndex]);
      const values = computeValues({ rowLabels, columnLabels: header.split('_'), columnIndex });
      if (values.length === 0) continue;
      failuresByCell.set(
        [name, ...rowLabels, header].join(' '),
        values
          .filter((value) => value !== expected)
          .map((value) => `got ${String(value)}, expected ${expected}`),
      );
    }
  }
}

function listRangeEnds(range = ''): number[] {
  // Table A prints 109 in two rows, and the app reads it from the first.
  const min = range === '109+' ? 110 : parseInt(range, 10);
  return range.endsWith('+') ? [min, min + OPEN_RANGE_LENGTH] : range.split('-').map(Number);
}

function checkGuideTables(): void {
  checkTable('reference-fuel-moisture', 1, ({ rowLabels, columnLabels: [, ...humidities] }) =>
    listRangeEnds(rowLabels[0]).flatMap((dryBulbF) =>
      humidities.map((humidity) => findReferenceMoisturePercent(dryBulbF, Number(humidity))),
    ),
  );
  checkTable('fuel-moisture-correction', 5, ({ rowLabels, columnLabels: [time, level] }) => {
    const [, months = '', shadingLabel, aspectLabel, slopeRange = ''] = rowLabels;
    const startHour = Number(time) / 100;
    const slopePercents = /\d/.test(slopeRange) ? listRangeEnds(slopeRange) : [0, 100];
    const site = {
      shading: v.parse(shading, shadingLabel),
      aspect: v.parse(aspect, aspectLabel),
      relativeElevation: v.parse(relativeElevation, level),
    };
    return months
      .split(' ')
      .flatMap((month) =>
        [startHour, startHour + 1].flatMap((hour) =>
          slopePercents.map((slopePercent) =>
            findMoistureCorrectionPercent({ ...site, month: Number(month), hour, slopePercent }),
          ),
        ),
      );
  });
  checkTable('probability-of-ignition', 2, ({ rowLabels, columnLabels: [, moisture] }) =>
    listRangeEnds(rowLabels[1]).map((dryBulbF) =>
      findIgnitionPercent(dryBulbF, Number(moisture), v.parse(shading, rowLabels[0])),
    ),
  );
  if (failuresByCell.size !== EXPECTED_GUIDE_CELL_COUNT) {
    throw new Error(`Read ${failuresByCell.size} cells, expected ${EXPECTED_GUIDE_CELL_COUNT}`);
  }
}

function checkFormulas(): void {
  checkTable('psychrometric-samples', 3, ({ rowLabels, columnLabels: [quantity] }) => {
    const [dryBulbF = NaN, wetBulbF = NaN, pressureInHg = NaN] = rowLabels.map(Number);
    const humidity = computeHumidity({ dryBulbF, wetBulbF, pressureInHg });
    const key = quantity === 'rh' ? 'humidityPercent' : 'dewPointF';
    return [humidity.ok ? humidity.value[key] : undefined];
  });
  checkTable('slope-wind-factor-ssde-2022', 2, ({ rowLabels, columnIndex }) => {
    const input = v.parse(separationInputSchema, {
      flameHeightFt: 1,
      vegetationHeightFt: 10,
      wind: rowLabels[0],
      burningCondition: rowLabels[1],
      steepness: STEEPNESS_CLASSES[columnIndex],
    });
    return [(computeSeparation(input)?.researchFt ?? NaN) / (8 * 10)];
  });
  checkTable('travel-rate-coefficients', 6, ({ rowLabels: [model], columnLabels: [, , slope] }) =>
    model === 'Sullivan 2020 low' ? [Number(getWalkingSpeedMps(Number(slope)).toFixed(3))] : [],
  );
}

if (tableDirectory === '') throw new Error('Usage: npm run check:tables -- TABLE_DIRECTORY');
checkGuideTables();
checkFormulas();
reportChecks(failuresByCell);
