import * as v from 'valibot';
import { expect, test } from 'vitest';
import { buildHostedUrlTemplates } from './hostedProviders';
import { tileConfigSchema } from './tileConfig';

function buildTemplates(environment: Record<string, string>) {
  return buildHostedUrlTemplates(v.parse(tileConfigSchema, environment));
}

test('offers no provider whose key is not configured', () => {
  expect(Object.keys(buildTemplates({}))).toEqual(['usgs-topo']);
});

test('fills in a configured key', () => {
  expect(buildTemplates({ MAPTILER_KEY: 'a&b' })['maptiler-topo']).toBe(
    'https://api.maptiler.com/maps/topo-v2/{z}/{x}/{y}@2x.png?key=a%26b',
  );
});

test('uses the operator’s URL', () => {
  const overrides = { 'usgs-topo': 'https://maps.example.com/{z}/{x}/{y}' };

  expect(buildTemplates({ TILE_URL_OVERRIDES: JSON.stringify(overrides) })).toEqual(overrides);
});

test('refuses a secret Mapbox token, which devices would receive', () => {
  expect(() => buildTemplates({ MAPBOX_TOKEN: 'sk.secret' })).toThrow('Expected a public token');
});

test('refuses an override for an unknown provider', () => {
  expect(() => buildTemplates({ TILE_URL_OVERRIDES: '{"topo":"/"}' })).toThrow('"topo"');
});
