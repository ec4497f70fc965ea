import { createCanvas } from '@napi-rs/canvas';
import Pbf from 'pbf';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { projectPosition } from '../geo/mercator';
import { getDestination } from '../geo/sphere';
import { PERIMETER_SYMBOL_CODE } from '../model/fireArea';
import type { Position } from '../model/geometry';
import { parseMapFileName } from '../pdf/mapFileName';
import { createPageProjection } from '../pdf/pageProjection';
import { readPdfMap } from '../pdf/readPdfMap';
import { SYMBOLS } from '../symbols/symbolCatalog';
import { CONTOUR_SOURCE_LAYER } from '../terrain/contourIntervals';
import {
  buildFeature,
  buildLine,
  buildPoint,
  buildPolygon,
  buildSquareRing,
} from '../testing/factories';
import { getTileAt, type Tile } from '../tiles/tileCoordinates';
import { TILE_LAYERS, type TileLayerId } from '../tiles/tileLayers';
import { systemClock } from '../time/clock';
import { composeMap } from './composeMap';
import { getPrintFileName, type PrintJob, type PrintLayer } from './printJob';
import { buildPrintJob, readPrintedPage } from './testing/printFixtures';

const { center: CENTER } = buildPrintJob();
const NORTHEAST = getDestination(CENTER, 45, 1800);
const [BLUE, WHITE] = [
  [0, 0, 255],
  [255, 255, 255],
];

function composeJob(overrides: Partial<PrintJob> = {}) {
  return composeMap(buildPrintJob(overrides), { clock: systemClock });
}

async function readTexts(overrides?: Partial<PrintJob>) {
  return (await readPrintedPage((await composeJob(overrides)).bytes)).texts;
}

async function readProjection(bytes: Uint8Array) {
  return createPageProjection((await readPdfMap(bytes)).value.pages[0]);
}

async function openPage(bytes: Uint8Array) {
  return (await getDocument({ data: bytes, verbosity: 0 }).promise).getPage(1);
}

/** Returns a function that gives the printed color where the PDF's georeference puts a position. */
async function renderJob(overrides: Partial<PrintJob>) {
  const { bytes } = await composeJob({ hasGrid: false, ...overrides });
  const { toPagePoint } = await readProjection(bytes);
  const page = await openPage(bytes);
  const viewport = page.getViewport({ scale: 1 });
  const canvas = createCanvas(viewport.width, viewport.height);
  await page.render({ canvas, viewport }).promise;
  return (position: Position) => {
    const [x, y] = toPagePoint(position);
    return [
      ...canvas
        .getContext('2d')
        .getImageData(x, viewport.height - y, 1, 1)
        .data.subarray(0, 3),
    ];
  };
}

function buildLayer(id: TileLayerId, getBytes: (tile: Tile) => Uint8Array | null): PrintLayer {
  return {
    name: 'Slope',
    tileSet: TILE_LAYERS[id],
    opacity: 1,
    readStoredTile: async (tile) => getBytes(tile),
  };
}

function buildBlueLayer(isStored: (tile: Tile) => boolean): PrintLayer {
  const canvas = createCanvas(4, 4);
  Object.assign(canvas.getContext('2d'), { fillStyle: 'blue' }).fillRect(0, 0, 4, 4);
  const bytes = new Uint8Array(canvas.toBuffer('image/png'));
  return buildLayer('slope', (tile) => (isStored(tile) ? bytes : null));
}

/** A vector tile with one index contour of 5,000 ft across it. The numbers are protobuf fields. */
function buildContourTile() {
  const pbf = new Pbf();
  pbf.writeMessage(3, () => {
    pbf.writeStringField(1, CONTOUR_SOURCE_LAYER);
    pbf.writeMessage(2, () => {
      pbf.writePackedVarint(2, [0, 0, 1, 1]);
      pbf.writePackedVarint(4, [9, 0, 4096, 10, 8192, 0]);
    });
    pbf.writeStringField(3, 'label');
    pbf.writeStringField(3, 'isIndex');
    pbf.writeMessage(4, () => pbf.writeStringField(1, '5,000 ft'));
    pbf.writeMessage(4, () => pbf.writeBooleanField(7, true));
  });
  return pbf.finish();
}

function isCenterTile({ z, x, y }: Tile) {
  const centerTile = getTileAt(projectPosition(CENTER), 15);
  return z === 15 && x === centerTile.x && y === centerTile.y;
}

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

describe('tiles', () => {
  test('a tile is printed on its own ground', async () => {
    const getColor = await renderJob({ layers: [buildBlueLayer(isCenterTile)] });

    expect([getColor(CENTER), getColor(NORTHEAST)]).toEqual([BLUE, WHITE]);
  });

  test('a coarser stored tile replaces a missing one', async () => {
    const getColor = await renderJob({ layers: [buildBlueLayer(({ z }) => z === 13)] });

    expect(getColor(NORTHEAST)).toEqual(BLUE);
  });

  test.each([
    ['srgb', '#0000FF33', [204, 204, 255]],
    ['b-w', '#00000033', [204, 204, 204]],
  ])('a translucent %s PNG blends with the paper', async (colorSpace, background, expected) => {
    const bytes = await sharp({ create: { width: 8, height: 8, channels: 4, background } })
      .toColorspace(colorSpace)
      .png({ adaptiveFiltering: true })
      .toBuffer();
    const getColor = await renderJob({ layers: [buildLayer('slope', () => bytes)] });

    expect(getColor(NORTHEAST)).toEqual(expected);
  });

  test('index contours are labeled', async () => {
    expect(await readTexts({ layers: [buildLayer('contours-us', buildContourTile)] })).toContain(
      '5,000 ft',
    );
  });

  test('a gap is reported', async () => {
    const { warnings } = await composeJob({ layers: [buildBlueLayer(isCenterTile)] });

    expect(warnings).toEqual(['Slope is missing from part of this map.']);
  });

  test('an overlay that the scale rules out is reported', async () => {
    const { warnings } = await composeJob({ scale: 500_000, layers: [buildBlueLayer(() => true)] });

    expect(warnings).toEqual(['Slope isn’t shown at this scale.']);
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
