import * as v from 'valibot';
import { expect, test } from 'vitest';
import { buildFeature, buildPolygon, buildSquareRing } from '../testing/factories';
import type { UnitSystem } from '../units/quantities';
import {
  buildFeatureFormSchema,
  getFeatureFormValues,
  type FeatureFormOutput,
} from './featureForm';

function parseRadius(alertRadius: string, unitSystem: UnitSystem, feature = buildFeature()) {
  return v.safeParse(buildFeatureFormSchema(feature, unitSystem), {
    ...getFeatureFormValues(feature, unitSystem),
    alertRadius,
  });
}

test.each([
  ['', 'us', null],
  ['33', 'us', 10],
  ['16,404', 'us', 5000],
  ['100', 'metric', 100],
] as const)('reads the radius "%s" in %s units as %s m', (text, unitSystem, alertRadiusM) => {
  expect(parseRadius(text, unitSystem).output).toMatchObject({ alertRadiusM });
});

test.each(['0', '9', '5001', '-50', 'far'])('rejects the radius "%s" on a waypoint', (text) => {
  expect(parseRadius(text, 'metric').issues).toMatchObject([
    { message: 'Enter a radius from 10 to 5,000 m.' },
  ]);
});

test('accepts the radius 0 on a polygon', () => {
  const polygon = buildFeature({ geometry: buildPolygon(buildSquareRing([0, 0], 1)) });

  expect(parseRadius('0', 'us', polygon).output).toMatchObject({ alertRadiusM: 0 });
});

test.each([10, 77, 100, 4999])('a radius of %d m survives being shown in feet', (alertRadiusM) => {
  const { alertRadius } = getFeatureFormValues(buildFeature({ alertRadiusM }), 'us');

  expect(parseRadius(alertRadius, 'us').output).toMatchObject({ alertRadiusM });
});

test.each(['100', '300', '1000'])('a radius typed as %s ft is shown that way again', (text) => {
  const feature = buildFeature(parseRadius(text, 'us').output as FeatureFormOutput);

  expect(getFeatureFormValues(feature, 'us').alertRadius).toBe(text);
});
