import type { Position } from '../model/geometry';
import { isInUnitedStates } from '../overlays/landOwnership';
import {
  BASE_MAP_NAMES,
  FREE_BASE_MAP_ID,
  isHostedBaseMap,
  TILE_SETS,
  type BaseMapId,
  type HostedBaseMapId,
} from '../tiles/baseMaps';

type PrintableId = Exclude<BaseMapId, HostedBaseMapId>;

interface PrintContext {
  center: Position;
  /** The base maps that are downloaded at `center`. */
  storedIds: BaseMapId[];
  isOffline: boolean;
}

/** Hosted providers do not license printing, and a vector style needs a map engine. */
function isPrintable(id: BaseMapId): id is PrintableId {
  return !isHostedBaseMap(id) && TILE_SETS[id].type === 'raster';
}

/** `notice` tells the user why the base map is not `chosenId`. */
export function choosePrintBaseMap(
  chosenId: BaseMapId,
  { center, storedIds, isOffline }: PrintContext,
): { baseMapId: PrintableId; notice: string | null } {
  const candidateIds =
    isOffline && !storedIds.includes(chosenId)
      ? [...storedIds, chosenId]
      : [chosenId, ...storedIds];
  const baseMapId =
    candidateIds.find(isPrintable) ?? (isInUnitedStates(center) ? FREE_BASE_MAP_ID : 'terrain');
  if (baseMapId === chosenId) return { baseMapId, notice: null };

  const reason = isPrintable(chosenId) ? 'isn’t downloaded here' : 'can’t be printed';
  return {
    baseMapId,
    notice: `${BASE_MAP_NAMES[chosenId].name} ${reason}, so this uses ${BASE_MAP_NAMES[baseMapId].name}.`,
  };
}
