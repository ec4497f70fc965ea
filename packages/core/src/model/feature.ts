import * as v from 'valibot';
import { countVertices, geometrySchema, getPaths } from './geometry';
import { counterSchema, idSchema, singleLineTextSchema, timestampSchema } from './primitives';

// Together these limits keep one feature below the sync request limit, so it cannot block an outbox.
export const MAX_FEATURE_NAME_LENGTH = 200;
export const MAX_NOTES_LENGTH = 100_000;
export const MAX_ATTRIBUTES_LENGTH = 200_000;
export const MAX_VERTEX_COUNT = 500_000;

export const DEFAULT_FEATURE_COLOR = '#1F4D3A';

const colorSchema = v.pipe(v.string(), v.regex(/^#[\dA-Fa-f]{6}$/));

/** The editable content of a feature. Sync merges concurrent edits one field at a time. */
export const featureFieldsSchema = v.object({
  geometry: v.pipe(
    geometrySchema,
    v.check(
      (geometry) => countVertices(getPaths(geometry)) <= MAX_VERTEX_COUNT,
      'A shape can have at most 500,000 points.',
    ),
  ),
  name: v.pipe(
    singleLineTextSchema,
    v.maxLength(MAX_FEATURE_NAME_LENGTH, 'Use 200 characters or fewer.'),
  ),
  notes: v.pipe(v.string(), v.maxLength(MAX_NOTES_LENGTH, 'Notes can hold 100,000 characters.')),
  color: colorSchema,
  symbolCode: v.nullable(v.pipe(v.string(), v.regex(/^[a-z\d-]{1,64}$/))),
  alertRadiusM: v.nullable(
    v.pipe(
      v.number(),
      v.integer(),
      v.check((radiusM) => radiusM === 0 || (radiusM >= 10 && radiusM <= 5000)),
    ),
  ),
  rotationDeg: v.pipe(v.number(), v.minValue(0), v.ltValue(360)),
  captureMethod: v.picklist(['drawn', 'gps', 'track', 'typed', 'projected', 'imported']),
  /** Source attributes of an imported feature. */
  attributes: v.pipe(
    v.record(v.string(), v.union([v.string(), v.pipe(v.number(), v.finite()), v.boolean()])),
    v.check(
      (attributes) => JSON.stringify(attributes).length <= MAX_ATTRIBUTES_LENGTH,
      'Attributes can hold 200,000 characters.',
    ),
  ),
  createdAt: timestampSchema,
  deleted: v.boolean(),
});

export type FeatureFields = v.InferOutput<typeof featureFieldsSchema>;

/** Values that one change wrote. */
export const featureEditSchema = v.object({
  changeId: idSchema,
  authorId: v.nullable(idSchema),
  updatedAt: timestampSchema,
  fields: v.partial(featureFieldsSchema),
});

/** Two concurrent edits, made within 5 s, that wrote different values to the same fields. */
const conflictSchema = v.object({
  id: idSchema,
  winner: featureEditSchema,
  loser: featureEditSchema,
});

export type Conflict = v.InferOutput<typeof conflictSchema>;

/** A feature as the server stores it. */
export const featureRecordSchema = v.object({
  ...featureFieldsSchema.entries,
  id: idSchema,
  /** Null for a feature on the personal map. */
  incidentId: v.nullable(idSchema),
  /** Null for a feature created while signed out, or by an account that was since deleted. */
  authorId: v.nullable(idSchema),
  /** 0 until the server has accepted the feature. */
  version: counterSchema,
  updatedAt: timestampSchema,
  conflicts: v.optional(v.array(conflictSchema)),
  /** The start of a deleted feature's retention period. */
  deletedAt: v.optional(timestampSchema),
});

export type FeatureRecord = v.InferOutput<typeof featureRecordSchema>;

/** A feature as a device stores it: the server's record with local changes applied. */
export interface Feature extends FeatureRecord {
  /** The changes applied locally on top of `version`, oldest first. */
  localChangeIds: string[];
}

/** The input for a new feature; omitted fields take their defaults. */
export type NewFeature = Pick<FeatureFields, 'geometry'> & Partial<FeatureFields>;

export function buildFeatureFields(newFeature: NewFeature, nowMs: number): FeatureFields {
  return {
    geometry: newFeature.geometry,
    name: newFeature.name ?? '',
    notes: newFeature.notes ?? '',
    color: newFeature.color ?? DEFAULT_FEATURE_COLOR,
    symbolCode: newFeature.symbolCode ?? null,
    alertRadiusM: newFeature.alertRadiusM ?? null,
    rotationDeg: newFeature.rotationDeg ?? 0,
    captureMethod: newFeature.captureMethod ?? 'drawn',
    attributes: newFeature.attributes ?? {},
    createdAt: newFeature.createdAt ?? nowMs,
    deleted: false,
  };
}

export type FeatureKind = 'waypoint' | 'symbol' | 'line' | 'polygon';

/** Derived rather than stored, so that a per-field merge cannot make it contradict `geometry`. */
export function getFeatureKind(feature: Pick<NewFeature, 'geometry' | 'symbolCode'>): FeatureKind {
  switch (feature.geometry.type) {
    case 'Point':
    case 'MultiPoint':
      return feature.symbolCode ? 'symbol' : 'waypoint';
    case 'LineString':
    case 'MultiLineString':
      return 'line';
    case 'Polygon':
    case 'MultiPolygon':
      return 'polygon';
  }
}
