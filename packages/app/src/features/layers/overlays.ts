import type { TileLayerId } from '@wildland/core/tiles/tileLayers';
import type { UnitSystem } from '@wildland/core/units/quantities';

/** In drawing order, from the bottom up. */
export const OVERLAY_IDS = [
  'public-land',
  'private-land',
  'slope',
  'hillshade',
  'contours',
  'grid',
  'rings',
] as const;

export type OverlayId = (typeof OVERLAY_IDS)[number];

export const OVERLAYS: Record<OverlayId, { name: string; defaultOpacity: number }> = {
  hillshade: { name: 'Hillshade', defaultOpacity: 0.5 },
  contours: { name: 'Elevation', defaultOpacity: 0.9 },
  slope: { name: 'Slope', defaultOpacity: 0.5 },
  grid: { name: 'Grid', defaultOpacity: 0.9 },
  rings: { name: 'Rings', defaultOpacity: 1 },
  'public-land': { name: 'Public land', defaultOpacity: 0.45 },
  'private-land': { name: 'Private', defaultOpacity: 0.4 },
};

/** Null for an overlay that the device draws without tiles. */
export function getOverlayLayerId(
  overlayId: OverlayId,
  unitSystem: UnitSystem,
): TileLayerId | null {
  if (overlayId === 'grid' || overlayId === 'rings') return null;
  return overlayId === 'contours' ? `contours-${unitSystem}` : overlayId;
}
