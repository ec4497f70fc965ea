import { getBaseMapUrlsEndpoint, listBaseMapsEndpoint } from '@wildland/core/api/baseMapEndpoints';
import { createFailure, createSuccess } from '@wildland/core/result';
import { BASE_MAP_IDS, isHostedBaseMap } from '@wildland/core/tiles/baseMaps';
import { getForestServiceStyleEndpoint } from '@wildland/core/tiles/vectorStyle';
import { readCapabilities } from '../billing/entitlements';
import type { ServerContext } from '../context';
import { registerEndpoint, registerPublicEndpoint } from '../http/registerEndpoint';
import { buildHostedUrlTemplates } from './hostedProviders';
import type { TileCache } from './TileCache';

export function registerBaseMapRoutes(context: ServerContext, cache: TileCache): void {
  const urlTemplates = buildHostedUrlTemplates(context.config);
  const baseMapIds = BASE_MAP_IDS.filter((id) => !isHostedBaseMap(id) || id in urlTemplates);

  registerPublicEndpoint(context, listBaseMapsEndpoint, () =>
    Promise.resolve(createSuccess({ baseMapIds })),
  );

  registerEndpoint(context, getBaseMapUrlsEndpoint, async ({ session }) => {
    const { canUsePremiumBaseMaps } = await readCapabilities(context, session.userId);
    if (!canUsePremiumBaseMaps) return createFailure('subscription_required');
    return createSuccess({ urlTemplates });
  });

  registerEndpoint(context, getForestServiceStyleEndpoint, async ({ session }) => {
    const { canUsePremiumBaseMaps } = await readCapabilities(context, session.userId);
    if (!canUsePremiumBaseMaps) return createFailure('subscription_required');
    const style = await cache.getOrLoad(
      'forest-service/style',
      context.tileUpstream.fetchForestServiceStyle,
    );
    return style.ok ? style : createFailure('unavailable');
  });
}
