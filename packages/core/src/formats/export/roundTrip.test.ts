import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildFeatureFields, type NewFeature } from '../../model/feature';
import type { Geometry, Position } from '../../model/geometry';
import { getSymbolKind, SYMBOLS } from '../../symbols/symbolCatalog';
import { buildFeature, buildSquareRing } from '../../testing/factories';
import { FakeClock } from '../../testing/FakeClock';
import { importContent } from '../testing/importHelpers';
import { EXPORT_FORMATS, type ExportedFeature, type ExportFormat } from './exportDocument';
import { exportFeatures } from './exportFeatures';

const SPECIAL_TEXTS = [
  '=1+1',
  "'=1+1",
  '-5',
  '@home',
  '</name>',
  '<b>x</b>',
  ']]>',
  '&amp;',
  '"a", b;',
  'Cañón 🔥',
];

function buildDegrees(limitDeg: number) {
  return fc.integer({ min: -limitDeg * 1e7, max: limitDeg * 1e7 }).map((value) => value / 1e7);
}

const position = fc.tuple(buildDegrees(180), buildDegrees(90));
const elevatedPosition = fc.tuple(
  buildDegrees(180),
  buildDegrees(90),
  fc.integer({ min: 1, max: 4000 }),
);
const line = fc.array(position, { minLength: 2 });
const polygon = fc
  .tuple(buildDegrees(170), buildDegrees(80), fc.boolean())
  .map(([west, south, hasHole]): Position[][] => [
    buildSquareRing([west, south], 3),
    ...(hasHole
      ? [buildSquareRing([Math.ceil(west) + 1, Math.ceil(south) + 1], 0.5).reverse()]
      : []),
  ]);
const geometry: fc.Arbitrary<Geometry> = fc.oneof(
  fc.record({ type: fc.constant('Point'), coordinates: fc.oneof(position, elevatedPosition) }),
  fc.record({
    type: fc.constant('LineString'),
    coordinates: fc.oneof(line, fc.array(elevatedPosition, { minLength: 2 })),
  }),
  fc.record({
    type: fc.constant('MultiLineString'),
    coordinates: fc.array(line, { minLength: 2 }),
  }),
  fc.record({ type: fc.constant('Polygon'), coordinates: polygon }),
  fc.record({
    type: fc.constant('MultiPolygon'),
    coordinates: fc.array(polygon, { minLength: 2 }),
  }),
);
const text = fc.oneof(
  fc.constantFrom(...SPECIAL_TEXTS),
  fc.string(),
  fc.string({ unit: 'grapheme' }),
);
const feature = geometry
  .chain((shape) =>
    fc.record({
      geometry: fc.constant(shape),
      name: text.map((name) => name.trim()),
      notes: fc.array(text).map((lines) => lines.join('\n').trim()),
      color: fc.stringMatching(/^#[0-9A-E]{6}$/),
      symbolCode: fc.option(
        fc.constantFrom(
          ...SYMBOLS.filter(({ kind }) => kind === getSymbolKind(shape)).map(({ code }) => code),
        ),
        { freq: 2 },
      ),
    }),
  )
  .map(buildFeature);

/** A symbol has standard colors, so its `color` field is not exported. */
function getContent(newFeature: NewFeature) {
  const { geometry, name, notes, color, symbolCode } = buildFeatureFields(newFeature, 0);
  return { geometry, name, notes, style: symbolCode ?? color };
}

async function exportAndImport(features: ExportedFeature[], format: ExportFormat) {
  const incident = { name: 'Ridge <4>', number: '' };
  return importContent(
    await exportFeatures({ incident, features }, format, { clock: new FakeClock() }),
  );
}

describe.each(EXPORT_FORMATS)('%s', (format) => {
  test('keeps geometry, names, notes, colors and symbols through export and import', async () => {
    const property = fc.asyncProperty(fc.array(feature, { minLength: 1 }), async (features) => {
      const imported = await exportAndImport(features, format);

      expect(imported.features).toHaveLength(features.length);
      expect(imported.features.map(getContent)).toEqual(
        expect.arrayContaining(features.map(getContent)),
      );
    });

    await fc.assert(property, { seed: 936, numRuns: 50 });
  });

  test('prefers edited fields to imported attributes of the same name', async () => {
    const fields = { name: 'Edited', notes: '' };
    const attributes = { name: 'Original', description: 'Original', Latitude: 1 };

    const { features } = await exportAndImport([buildFeature({ ...fields, attributes })], format);

    expect(features).toMatchObject([fields]);
  });

  test('keeps the rotation and time of a symbol', async () => {
    const fields = { symbolCode: 'division-break', rotationDeg: 135, createdAt: 1_786_000_000_000 };

    expect((await exportAndImport([buildFeature(fields)], format)).features).toMatchObject([
      fields,
    ]);
  });
});
