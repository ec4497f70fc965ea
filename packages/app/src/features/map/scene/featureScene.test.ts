import {
  createExpression,
  featureFilter,
  validateStyleMin,
} from '@maplibre/maplibre-gl-style-spec';
import type { Geometry } from '@wildland/core/model/geometry';
import { SYMBOLS, type SymbolKind } from '@wildland/core/symbols/symbolCatalog';
import { expect, test } from 'vitest';
import type { ThemeName } from '../../../ui/themes';
import {
  buildFeatureLayers,
  buildFeatureScene,
  buildSceneFeature,
  getFeatureImages,
} from './featureScene';

const FEATURE_COLOR = '#123456';
const IMAGE_PROPERTIES = ['icon-image', 'line-pattern', 'fill-pattern'];
const COLOR_PROPERTIES = ['circle-color', 'line-color', 'fill-color'];

// prettier-ignore
const GEOMETRIES: Record<SymbolKind, Geometry> = {
  point: { type: 'Point', coordinates: [0, 0] },
  line: { type: 'LineString', coordinates: [[0, 0], [1, 0], [1, 1]] },
  polygon: { type: 'Polygon', coordinates: [[[0, 0], [1, 0], [1, 1], [0, 0]]] },
};

function buildFeature(kind: SymbolKind, symbolCode: string | null) {
  return {
    geometry: GEOMETRIES[kind],
    name: 'A',
    color: FEATURE_COLOR,
    symbolCode,
    rotationDeg: 40,
  };
}

/** The values that the layers which draw `feature` give to the named style properties. */
function evaluateStyle(
  feature: ReturnType<typeof buildFeature>,
  propertyNames: string[],
  themeName: ThemeName = 'light',
) {
  const globals = { zoom: 15 };
  const styleFeature = {
    type: feature.geometry.type,
    properties: buildSceneFeature(feature).properties ?? {},
  };
  return buildFeatureLayers('features', themeName)
    .filter(
      (layer) => 'filter' in layer && featureFilter(layer.filter).filter(globals, styleFeature),
    )
    .flatMap(({ layout, paint }) => Object.entries({ ...layout, ...paint }))
    .filter(([name]) => propertyNames.includes(name))
    .map(([name, value]) => {
      const expression = createExpression(value);
      if (expression.result === 'error') throw new Error(`${name} is not a valid expression.`);
      return expression.value.evaluate(globals, styleFeature);
    });
}

test.each(['light', 'nightRed'] as const)('builds a valid style in %s', (themeName) => {
  const { sources, layers } = buildFeatureScene([], themeName);

  expect(validateStyleMin({ version: 8, sources, layers })).toEqual([]);
});

test.each(['light', 'nightRed'] as const)(
  'has every image that a symbol uses in %s',
  (themeName) => {
    const imageIds = SYMBOLS.flatMap(({ kind, code }) =>
      evaluateStyle(buildFeature(kind, code), IMAGE_PROPERTIES, themeName),
    );

    const expectedIds = Object.keys(getFeatureImages(themeName)).filter(
      (id) => !id.includes('-end'),
    );
    expect(imageIds).toEqual(expectedIds);
  },
);

test('never draws a standard symbol in the color of the feature', () => {
  const colors = SYMBOLS.flatMap(({ kind, code }) =>
    evaluateStyle(buildFeature(kind, code), COLOR_PROPERTIES),
  );

  expect(colors).not.toContain(FEATURE_COLOR);
});

test.each(['point', 'line', 'polygon'] as const)(
  'draws a %s with an unknown code in its own color',
  (kind) => {
    expect(evaluateStyle(buildFeature(kind, 'future-symbol'), COLOR_PROPERTIES)).toContain(
      FEATURE_COLOR,
    );
  },
);

test.each([
  ['division-break', [40]],
  ['drop-point', []],
])('rotates a %s by %j', (code, expected) => {
  expect(evaluateStyle(buildFeature('point', code), ['icon-rotate'])).toEqual(expected);
});

test('draws a black line in bright red at night', () => {
  const colors = evaluateStyle(
    buildFeature('line', 'contained-fire-edge'),
    ['line-color'],
    'nightRed',
  );

  expect(colors.at(-1)).toBe('#ff0000');
});

test('adds the end points of a line whose style marks them', () => {
  const { geometry } = buildSceneFeature(buildFeature('line', 'break-line'));

  expect(geometry).toMatchObject({
    geometries: [
      GEOMETRIES.line,
      { type: 'Point', coordinates: [0, 0] },
      { type: 'Point', coordinates: [1, 1] },
    ],
  });
});
