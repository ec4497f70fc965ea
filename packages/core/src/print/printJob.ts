import { lightFormat } from 'date-fns/lightFormat';
import type { CoordinateFormat } from '../coordinates/formatCoordinates';
import { toCamelCase } from '../formats/export/exportFileName';
import type { FeatureFields } from '../model/feature';
import type { Incident } from '../model/incident';
import type { Bounds, Position } from '../model/geometry';
import type { Tile } from '../tiles/tileCoordinates';
import type { TileSet } from '../tiles/tileLayers';
import type { UnitSystem } from '../units/quantities';
import type { PageSetup } from './pageSetup';

/** A base map, overlay or PDF map. Vector tiles are drawn as contours. */
export interface PrintLayer {
  name: string;
  tileSet: TileSet;
  opacity: number;
  /** Set for a layer that covers only this area. */
  bounds?: Bounds;
  legend?: { label: string; color: string }[];
  readStoredTile: (tile: Tile) => Promise<Uint8Array | null>;
  /** Undefined without a network. */
  fetchTile?: (tile: Tile) => Promise<Uint8Array | null>;
}

export interface PrintJob extends PageSetup {
  title: string;
  center: Position;
  scale: number;
  incident: Pick<Incident, 'name' | 'number'> | null;
  author: string | null;
  timeMs: number;
  unitSystem: UnitSystem;
  coordinateFormat: CoordinateFormat;
  /** From the bottom up. */
  layers: PrintLayer[];
  rings: { label: string; path: Position[] }[];
  features: FeatureFields[];
}

/** In the NWCG standard form, such as `map_letter_land_20260815_1432_Ridge4_CAYNP000084.pdf`. */
export function getPrintFileName({
  paperId,
  orientation,
  timeMs,
  incident,
  title,
}: PrintJob): string {
  const parts = [
    'map',
    paperId,
    orientation === 'landscape' ? 'land' : 'port',
    lightFormat(timeMs, 'yyyyMMdd_HHmm'),
    toCamelCase(incident?.name ?? title),
    toCamelCase(incident?.number ?? '').toUpperCase(),
  ];
  return `${parts.filter(Boolean).join('_')}.pdf`;
}
