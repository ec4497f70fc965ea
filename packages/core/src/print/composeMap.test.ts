import { describe, expect, test } from 'vitest';
import { getDestination } from '../geo/sphere';
import { PERIMETER_SYMBOL_CODE } from '../model/fireArea';
import { parseMapFileName } from '../pdf/mapFileName';
import { SYMBOLS } from '../symbols/symbolCatalog';
import {
  buildFeature,
  buildLine,
  buildPoint,
  buildPolygon,
  buildSquareRing,
} from '../testing/factories';
import { systemClock } from '../time/clock';
import { composeMap } from './composeMap';
import { getPrintFileName } from './printJob';
import {
  BLUE,
  CENTER,
  composeJob,
  NORTHEAST,
  openPage,
  readProjection,
  readTexts,
  renderJob,
  WHITE,
} from './testing/composeJob';
import { buildPrintJob } from './testing/printFixtures';

describe('georeference', () => {
  test('puts 2,000 feet on an inch at 1:24,000', async () => {
    const { toPagePoint } = await readProjection((await composeJob()).bytes);

    const distancePt = toPagePoint(getDestination(CENTER, 90, 609.6))[0] - toPagePoint(CENTER)[0];

    expect(distancePt).toBeCloseTo(72, 0);
  });

  test('locates a printed waypoint', async () => {
    const getColor = await renderJob({
      features: [buildFeature({ geometry: buildPoint(NORTHEAST), color: '#0000FF' })],
    });

    expect(getColor(NORTHEAST)).toEqual(BLUE);
  });
});

describe('features', () => {
  test('a hole in a polygon is not filled', async () => {
    const geometry = buildPolygon(
      buildSquareRing([-119.6, 37.7], 0.2),
      buildSquareRing([-119.52, 37.73], 0.01),
    );
    const getColor = await renderJob({
      features: [buildFeature({ geometry, name: '', color: '#0000FF' })],
    });

    expect([getColor(CENTER), getColor(NORTHEAST)]).toEqual([WHITE, [204, 204, 255]]);
  });

  test('the legend can list every symbol', async () => {
    const geometries = {
      point: buildPoint(CENTER),
      line: buildLine(CENTER, NORTHEAST),
      polygon: buildPolygon(buildSquareRing(CENTER, 0.01)),
    };
    const features = SYMBOLS.map(({ kind, code }) =>
      buildFeature({ geometry: geometries[kind], symbolCode: code }),
    );

    expect(await readTexts({ features })).toEqual(
      expect.arrayContaining(SYMBOLS.map(({ name }) => name)),
    );
  });

  test('the legend lists the fire before facilities and plain features', async () => {
    const features = [null, 'camp', 'fire-origin'].map((symbolCode) =>
      buildFeature({ symbolCode }),
    );

    expect((await readTexts({ features })).join()).toContain('Legend,Fire Origin,Camp,Waypoint');
  });

  test('the legend omits a symbol that is off the page', async () => {
    const features = [buildFeature({ geometry: buildPoint([-118, 37]), symbolCode: 'helispot' })];

    expect(await readTexts({ features })).not.toContain('Helispot');
  });

  test('copies of a feature share one name', async () => {
    const features = Array.from({ length: 10 }, () => buildFeature({ name: 'Summit Dip' }));

    expect(await readTexts({ features })).toEqual(
      await readTexts({ features: features.slice(0, 1) }),
    );
  });

  test('a drop point is drawn over a repair symbol', async () => {
    const features = ['drop-point', 'culvert'].map((symbolCode) =>
      buildFeature({ geometry: buildPoint(CENTER), symbolCode }),
    );

    expect((await renderJob({ features }))(CENTER)).toEqual(BLUE);
  });

  test('names without room are counted', async () => {
    const { warnings } = await composeJob({
      features: Array.from({ length: 10 }, (_, index) => buildFeature({ name: `Spot ${index}` })),
    });

    expect(warnings).toEqual([expect.stringMatching(/no room for \d names/)]);
  });
});

describe('text', () => {
  test.each([
    ['incident', /^Ridge 4 .* CA-YNP-000084$/],
    ['date', /^Aug 15, 2026 +1432 hrs$/],
    ['author', /^Prepared by Crew 7$/],
    ['declination', /^Declination 12\.\d° E$/],
    ['datum', /^Datum WGS 84/],
  ])('the page has the %s', async (_element, pattern) => {
    expect(await readTexts()).toContainEqual(expect.stringMatching(pattern));
  });

  test('the scale bar and grid can be left out', async () => {
    const texts = await readTexts({ hasGrid: false, hasScaleBar: false });

    expect(texts.join('\n')).not.toMatch(/Scale|Grid/);
  });

  test.each([') Tj \\ Q', 'Kīlauea', 'Tsé Bitʼaʼí', 'Tk’emlúps → slope ≥ 60%', 'Ridge 🔥'])(
    'a reader extracts the title %s',
    async (title) => {
      const page = await openPage((await composeJob({ title })).bytes);

      expect((await page.getTextContent()).items).toContainEqual(
        expect.objectContaining({ str: title }),
      );
    },
  );

  test('a character that the font lacks is reported', async () => {
    const { warnings } = await composeJob({ title: 'Ridge 🔥' });

    expect(warnings).toEqual(['Characters such as 🔥 print as a box.']);
  });

  test('the sources give the time of the latest perimeter', async () => {
    const features = [13, 14].map((day) =>
      buildFeature({
        geometry: buildPolygon(buildSquareRing(CENTER, 0.01)),
        symbolCode: PERIMETER_SYMBOL_CODE,
        createdAt: new Date(2026, 7, day, 21, 5).getTime(),
      }),
    );

    expect((await readTexts({ features })).join()).toContain('perimeter of Aug 14, 2026 2105 hrs');
  });

  test.each([
    [24_000, '0 0.1 0.2 0.3 0.4 0.5 mi'],
    [50_000, '0 0.25 0.5 0.75 1 mi'],
  ])('the scale bar at 1:%d is divided at %s', async (scale, expectedLabels) => {
    expect((await readTexts({ scale })).join(' ')).toContain(expectedLabels);
  });
});

test('composing stops when it is aborted', async () => {
  const options = { clock: systemClock, signal: AbortSignal.abort() };

  await expect(composeMap(buildPrintJob(), options)).rejects.toThrow('aborted');
});

test('the file name is a standard one', () => {
  expect(parseMapFileName(getPrintFileName(buildPrintJob()))).toMatchObject({
    incidentId: 'CAYNP000084',
    createdDate: '2026-08-15',
    createdTime: '14:32',
  });
});
