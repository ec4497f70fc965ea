import { getBoundsSizeM } from '@wildland/core/geo/rectangles';
import type { Bounds } from '@wildland/core/model/geometry';
import type {
  DownloadError,
  OfflineRegion,
  RegionContent,
} from '@wildland/core/offline/offlineRegion';
import { BASE_MAP_NAMES } from '@wildland/core/tiles/baseMaps';
import { getFileSizeQuantity } from '@wildland/core/units/fileSize';
import {
  formatNumber,
  formatQuantity,
  METERS_PER_MILE,
  UNIT_SYSTEMS,
  type Quantity,
  type UnitSystem,
} from '@wildland/core/units/quantities';
import { joinDetails } from '../../ui/joinDetails';
import { getOverlayLayerId, OVERLAY_IDS, OVERLAYS } from '../layers/overlays';

export const DETAIL_NAMES: Record<RegionContent['maxZoom'], string> = {
  14: 'Basic',
  15: 'Medium',
  16: 'Full',
};

export const STATE_NAMES: Record<OfflineRegion['state'], string> = {
  queued: 'Queued',
  downloading: 'Downloading',
  paused: 'Paused',
  ready: 'Ready offline',
  failed: 'Failed',
  deleting: 'Deleting',
};

export const DOWNLOAD_ERROR_MESSAGES: Record<DownloadError, string> = {
  unreachable: 'Waiting for signal. The download continues by itself.',
  unavailable: 'The map provider isn’t answering. What’s downloaded so far is kept.',
  unauthorized: 'Sign in again, then retry.',
  subscription_required: 'These layers need a subscription. The National Map is free.',
  no_coverage: 'This base map doesn’t cover the area. Download it with another, such as Terrain.',
  no_space: 'Not enough free space. Free some up, or choose a smaller area.',
  too_large: 'Over the 2 GB limit. Choose a smaller area or less detail.',
  storage_error: 'Couldn’t write to this device’s storage. Free up space, then retry.',
};

export function formatFileSize(sizeBytes: number): string {
  return formatQuantity(getFileSizeQuantity(sizeBytes));
}

/** Rounds down, so that only a complete region shows 100%. */
export function formatProgress({ progress }: OfflineRegion): string {
  return `${Math.floor(progress * 100)}%`;
}

export function getExtentQuantity(bounds: Bounds, unitSystem: UnitSystem): Quantity {
  const { widthM, heightM } = getBoundsSizeM(bounds);
  const sides = [widthM, heightM].map(
    (sideM) => sideM / (unitSystem === 'us' ? METERS_PER_MILE : 1000),
  );
  return {
    value: sides.map((side) => formatNumber(side, side < 10 ? 1 : 0)).join(' × '),
    unit: unitSystem === 'us' ? 'mi' : 'km',
  };
}

/** Such as "National Map · Hillshade · Elevation data". */
export function formatRegionLayers({ baseMapId, overlayLayerIds }: RegionContent): string {
  const overlayIds = OVERLAY_IDS.filter((id) =>
    UNIT_SYSTEMS.some((unitSystem) =>
      overlayLayerIds.some((layerId) => layerId === getOverlayLayerId(id, unitSystem)),
    ),
  );
  const overlayNames = overlayIds.map((id) => (id === 'contours' ? 'Contours' : OVERLAYS[id].name));
  return joinDetails(BASE_MAP_NAMES[baseMapId].name, ...overlayNames, 'Elevation data');
}
