import type { TileAuthorization } from '../../services/MapRenderer';

/** The session token goes to the backend's tile endpoint and nowhere else. */
export function getTileHeaders(
  url: string,
  authorization: TileAuthorization | null,
): Record<string, string> {
  if (!authorization || !url.startsWith(authorization.urlPrefix)) return {};
  return { authorization: `Bearer ${authorization.token}` };
}
