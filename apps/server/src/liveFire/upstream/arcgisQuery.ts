import type { Bounds } from '@wildland/core/model/geometry';
import * as v from 'valibot';
import { fetchText } from './fetchText';

const MAX_PAGE_COUNT = 10;
// About 5 m.
const SIMPLIFICATION_TOLERANCE_DEG = '0.00005';

const pageSchema = v.union([
  // ArcGIS reports errors, including an exhausted quota, with status 200.
  v.object({ error: v.object({ code: v.number() }) }),
  v.object({
    features: v.array(v.object({ geometry: v.unknown(), properties: v.unknown() })),
    properties: v.optional(v.object({ exceededTransferLimit: v.optional(v.boolean()) })),
  }),
]);

export interface ArcgisFeature {
  geometry: unknown;
  properties: unknown;
}

/** Reads every page of the features that intersect `bounds`. */
export async function queryFeatures(
  queryUrl: string,
  bounds: Bounds,
  fieldNames: string[],
): Promise<ArcgisFeature[]> {
  const features: ArcgisFeature[] = [];
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
    const query = new URLSearchParams({
      f: 'geojson',
      where: '1=1',
      outFields: fieldNames.join(),
      geometry: bounds.join(),
      geometryType: 'esriGeometryEnvelope',
      spatialRel: 'esriSpatialRelIntersects',
      inSR: '4326',
      outSR: '4326',
      geometryPrecision: '5',
      maxAllowableOffset: SIMPLIFICATION_TOLERANCE_DEG,
      orderByFields: 'OBJECTID',
      resultOffset: String(features.length),
    });
    const page = v.parse(
      pageSchema,
      JSON.parse(await fetchText(`${queryUrl}?${query.toString()}`)),
    );
    if ('error' in page) throw new Error(`ArcGIS returned error code ${page.error.code}`);
    features.push(...page.features);
    if (!page.properties?.exceededTransferLimit) return features;
  }
  throw new Error(`The ArcGIS result has more than ${MAX_PAGE_COUNT} pages`);
}
