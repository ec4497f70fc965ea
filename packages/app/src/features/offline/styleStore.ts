import { readJsonFile, writeJsonFile } from '@wildland/core/files/jsonFile';
import type { StyleStore } from '@wildland/core/offline/downloadRegion';
import type { DownloadError } from '@wildland/core/offline/offlineRegion';
import { createFailure, createSuccess, type Result } from '@wildland/core/result';
import { isHostedBaseMap, type BaseMapId } from '@wildland/core/tiles/baseMaps';
import {
  getForestServiceStyleEndpoint,
  vectorStyleSchema,
  type VectorStyle,
} from '@wildland/core/tiles/vectorStyle';
import type { Runtime } from '../../runtime/runtime';
import type { Services } from '../../services/Services';

const FOREST_SERVICE_STYLE_PATH = 'styles/forest-service.json';

export function canDownloadBaseMap(baseMapId: BaseMapId, { nativeStyles }: Services): boolean {
  return !isHostedBaseMap(baseMapId) || nativeStyles?.styleUrls[baseMapId] !== undefined;
}

export function readForestServiceStyle({ services }: Runtime): Promise<VectorStyle | null> {
  return readJsonFile(services.fileStore, FOREST_SERVICE_STYLE_PATH, vectorStyleSchema);
}

/** Fetches the current style and stores it on the device. */
export async function downloadForestServiceStyle(
  { api, services }: Runtime,
  signal?: AbortSignal,
): Promise<Result<VectorStyle, DownloadError>> {
  const result = await api.callEndpoint(getForestServiceStyleEndpoint, {}, signal);
  if (!result.ok)
    return createFailure(result.error === 'server_error' ? 'unavailable' : result.error);
  await writeJsonFile(services.fileStore, FOREST_SERVICE_STYLE_PATH, result.value);
  return result;
}

export function createStyleStore(runtime: Runtime): StyleStore {
  const { nativeStyles } = runtime.services;
  return {
    async downloadStyle(region, options) {
      if (isHostedBaseMap(region.baseMapId)) {
        // The map library does not tell a lost connection from any other failure.
        if (!runtime.sync.state.getState().isOnline) return createFailure('unreachable');
        return nativeStyles?.downloadStyle(region, options) ?? createFailure('no_coverage');
      }
      if (region.baseMapId !== 'forest-service') return createSuccess(0);
      const style = await downloadForestServiceStyle(runtime, options.signal);
      return style.ok ? createSuccess(0) : style;
    },

    async deleteStyle(region) {
      if (isHostedBaseMap(region.baseMapId)) await nativeStyles?.deleteStyle(region);
    },
  };
}
