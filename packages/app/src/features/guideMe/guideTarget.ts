import type { LivePosition } from '@wildland/core/location/livePosition';
import type { Feature } from '@wildland/core/model/feature';
import { positionSchema, type Geometry } from '@wildland/core/model/geometry';
import * as v from 'valibot';
import { defineSetting } from '../../data/SettingsStore';

const guideTargetSchema = v.variant('type', [
  v.object({
    type: v.literal('feature'),
    incidentId: v.nullable(v.string()),
    featureId: v.string(),
  }),
  v.object({ type: v.literal('member'), incidentId: v.string(), userId: v.string() }),
  v.object({ type: v.literal('position'), position: positionSchema, name: v.string() }),
]);

export type GuideTarget = v.InferOutput<typeof guideTargetSchema>;

/** Null while guide-me is off. */
export const guideSessionSetting = defineSetting(
  'guideSession',
  v.nullable(v.object({ target: guideTargetSchema, hasArrived: v.boolean() })),
  null,
);

/** Where a target is now, with the record that says so. */
export interface ResolvedTarget {
  geometry: Geometry;
  feature?: Feature;
  memberPosition?: LivePosition;
}

export function getTargetIncidentId(target: GuideTarget): string | null {
  return target.type === 'position' ? null : target.incidentId;
}

/** Null for a feature that was deleted, or a member who turned sharing off. */
export function resolveTarget(
  target: GuideTarget,
  features: Feature[],
  positions: LivePosition[],
): ResolvedTarget | null {
  switch (target.type) {
    case 'position':
      return { geometry: { type: 'Point', coordinates: target.position } };
    case 'feature': {
      const feature = features.find(({ id, deleted }) => id === target.featureId && !deleted);
      return feature ? { geometry: feature.geometry, feature } : null;
    }
    case 'member': {
      const memberPosition = positions.find(
        ({ incidentId, userId }) => incidentId === target.incidentId && userId === target.userId,
      );
      if (!memberPosition) return null;
      const { lon, lat } = memberPosition;
      return { geometry: { type: 'Point', coordinates: [lon, lat] }, memberPosition };
    }
  }
}
