import { useQuery } from '@tanstack/react-query';
import {
  baseMapListSchema,
  baseMapUrlsSchema,
  getBaseMapUrlsEndpoint,
  listBaseMapsEndpoint,
} from '@wildland/core/api/baseMapEndpoints';
import type { Endpoint } from '@wildland/core/api/endpoint';
import { BASE_MAP_IDS, isHostedBaseMap, type BaseMapId } from '@wildland/core/tiles/baseMaps';
import { SECOND_MS } from '@wildland/core/time/durations';
import { defineSetting, type Setting } from '../../data/SettingsStore';
import { useRuntime, useServices } from '../../runtime/useRuntime';
import { useSetting } from '../../runtime/useSetting';
import { useIsOffline } from '../sync/useIsOffline';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

const baseMapListSetting = defineSetting('baseMapList', baseMapListSchema, { baseMapIds: [] });

const baseMapUrlsSetting = defineSetting('baseMapUrls', baseMapUrlsSchema, { urlTemplates: {} });

/** The endpoint's last response, which is kept for offline use and refreshed while `isNeeded`. */
function useStoredResponse<Response>(
  endpoint: Endpoint<object, Response, string>,
  setting: Setting<Response>,
  isNeeded: boolean,
): Response {
  const { api } = useRuntime();
  const [response, setResponse] = useSetting(setting);
  const isOffline = useIsOffline();
  useQuery({
    queryKey: [endpoint.path],
    enabled: isNeeded && !isOffline,
    async queryFn({ signal }) {
      const result = await api.callEndpoint(endpoint, {}, signal);
      if (result.ok) setResponse(result.value);
      return result;
    },
    refetchInterval: ({ state }) => !state.data?.ok && RETRY_INTERVAL_MS,
  });
  return response;
}

export function useOfferedBaseMapIds(): BaseMapId[] {
  const { baseMapIds } = useStoredResponse(listBaseMapsEndpoint, baseMapListSetting, true);
  return BASE_MAP_IDS.filter((id) => !isHostedBaseMap(id) || baseMapIds.includes(id));
}

/** The tile URL template of a hosted base map; undefined for another, and until it is known. */
export function useHostedUrlTemplate(baseMapId: BaseMapId): string | undefined {
  const { apiUrl } = useServices();
  const { urlTemplates } = useStoredResponse(
    getBaseMapUrlsEndpoint,
    baseMapUrlsSetting,
    isHostedBaseMap(baseMapId),
  );
  const urlTemplate = urlTemplates[baseMapId];
  return urlTemplate?.startsWith('/') ? apiUrl + urlTemplate : urlTemplate;
}
