import { getTileUrlPrefix } from '@wildland/core/tiles/tileLayers';
import { useMemo } from 'react';
import { useServices } from '../../runtime/useRuntime';
import { useSession } from '../../runtime/useSession';
import type { TileAuthorization } from '../../services/MapRenderer';

export function useTileAuthorization(): TileAuthorization | null {
  const { apiUrl } = useServices();
  const { token } = useSession();
  return useMemo(
    () => (token === null ? null : { urlPrefix: getTileUrlPrefix(apiUrl), token }),
    [apiUrl, token],
  );
}
