import { getBounds, getBoundsCenter } from '@wildland/core/geo/bounds';
import type { OfficialFire } from '@wildland/core/liveFire/liveFireItems';
import {
  geometrySchema,
  getPolygons,
  positionSchema,
  type Bounds,
  type Geometry,
} from '@wildland/core/model/geometry';
import { timestampSchema } from '@wildland/core/model/primitives';
import * as v from 'valibot';
import type { Config } from '../../config';
import { queryFeatures, type ArcgisFeature } from './arcgisQuery';

const MIN_RING_LENGTH = 4;
// The perimeter layer repeats each field of the incident layer under this prefix.
const INCIDENT_FIELD_PREFIX = 'attr_';

const textSchema = v.nullish(v.pipe(v.string(), v.trim()), '');
const numberSchema = v.nullish(v.number(), null);
const timeSchema = v.nullish(timestampSchema, null);

const INCIDENT_FIELDS = {
  IrwinID: textSchema,
  IncidentName: textSchema,
  UniqueFireIdentifier: textSchema,
  IncidentTypeCategory: textSchema,
  IncidentSize: numberSchema,
  PercentContained: numberSchema,
  FireDiscoveryDateTime: timeSchema,
};

const PERIMETER_FIELDS = {
  poly_IncidentName: textSchema,
  poly_GISAcres: numberSchema,
  poly_PolygonDateTime: timeSchema,
  poly_DateCurrent: timeSchema,
};

const fieldsSchema = v.pipe(
  v.record(
    v.pipe(
      v.string(),
      v.transform((name) => name.replace(INCIDENT_FIELD_PREFIX, '')),
    ),
    v.unknown(),
  ),
  v.object({ ...INCIDENT_FIELDS, ...PERIMETER_FIELDS }),
);

const ringsSchema = v.array(v.array(positionSchema));

const sourceGeometrySchema = v.variant('type', [
  v.object({ type: v.literal('Point'), coordinates: positionSchema }),
  v.object({ type: v.literal('Polygon'), coordinates: ringsSchema }),
  v.object({ type: v.literal('MultiPolygon'), coordinates: v.array(ringsSchema) }),
]);

/** Drops the rings that simplification collapsed. Null when no polygon remains. */
function mergePolygons(geometries: Geometry[]): Geometry | null {
  const coordinates = geometries
    .flatMap(getPolygons)
    .filter(([outerRing = []]) => outerRing.length >= MIN_RING_LENGTH)
    .map((rings) => rings.filter((ring) => ring.length >= MIN_RING_LENGTH));
  if (coordinates.length === 0) return null;
  return v.parse(
    geometrySchema,
    coordinates.length === 1
      ? { type: 'Polygon', coordinates: coordinates[0] }
      : { type: 'MultiPolygon', coordinates },
  );
}

/** Converts "2026-CASNF-001391" to "CA-SNF-001391", the form on a resource order. */
function formatIncidentNumber(uniqueFireIdentifier: string): string {
  return uniqueFireIdentifier.replace(/^\d{4}-([A-Z]{2})(?=[A-Z\d]+-)/, '$1-');
}

/** Null for a record with no location. */
function parseFire(feature: ArcgisFeature): OfficialFire | null {
  if (!feature.geometry) return null;
  const fields = v.parse(fieldsSchema, feature.properties);
  const sourceGeometry = v.parse(sourceGeometrySchema, feature.geometry);
  const position = getBoundsCenter(getBounds(sourceGeometry));
  if (!v.is(positionSchema, position)) return null;

  const geometry = mergePolygons([sourceGeometry]);
  const mappedAt = fields.poly_PolygonDateTime ?? fields.poly_DateCurrent;
  return {
    id: fields.IrwinID.replace(/[{}]/g, '').toLowerCase() || position.join(),
    name: fields.IncidentName || fields.poly_IncidentName || 'Unnamed fire',
    number: formatIncidentNumber(fields.UniqueFireIdentifier),
    isPrescribed: fields.IncidentTypeCategory === 'RX',
    position,
    acres: fields.IncidentSize ?? fields.poly_GISAcres,
    containedPercent: fields.PercentContained,
    discoveredAt: fields.FireDiscoveryDateTime,
    perimeter: geometry && { geometry, mappedAt },
  };
}

/** Adds a later record of the same fire to `fire`. One fire can have several perimeter records. */
function mergeRecords(fire: OfficialFire, record: OfficialFire): OfficialFire {
  const perimeters = [fire.perimeter, record.perimeter].filter((perimeter) => perimeter !== null);
  const geometry = mergePolygons(perimeters.map((perimeter) => perimeter.geometry));
  return {
    ...fire,
    acres: fire.acres ?? record.acres,
    perimeter: geometry && { geometry, mappedAt: perimeters[0]?.mappedAt ?? null },
  };
}

/** The current WFIGS incidents in `bounds`, joined with their perimeters by IRWIN id. */
export async function fetchFires(config: Config, bounds: Bounds): Promise<OfficialFire[]> {
  const incidentFieldNames = Object.keys(INCIDENT_FIELDS);
  const layers = await Promise.all([
    queryFeatures(config.NIFC_INCIDENTS_URL, bounds, incidentFieldNames),
    queryFeatures(config.NIFC_PERIMETERS_URL, bounds, [
      ...incidentFieldNames.map((name) => INCIDENT_FIELD_PREFIX + name),
      ...Object.keys(PERIMETER_FIELDS),
    ]),
  ]);

  const firesById = new Map<string, OfficialFire>();
  for (const record of layers.flat().flatMap((feature) => parseFire(feature) ?? [])) {
    const fire = firesById.get(record.id);
    firesById.set(record.id, fire ? mergeRecords(fire, record) : record);
  }
  return [...firesById.values()];
}
