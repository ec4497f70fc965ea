import { waitFor } from '@testing-library/react-native';
import { buildPoint } from '@wildland/core/testing/factories';
import { Response } from 'undici';
import { TestNetwork } from '../../../../../../test/support/TestNetwork';
import type { FakeMap } from '../../../testing/FakeMap';
import { renderIncidentApp } from '../../../testing/renderApp';

export const DROP_POINT = { name: 'DP-20', geometry: buildPoint() };

const JPEG_SIGNATURE = Uint8Array.of(0xff, 0xd8, 0xff);

/** Answers at once for base map tiles, of which the test server would render hundreds. */
export function createTileNetwork() {
  const network = new TestNetwork();
  const fetchFromServer = network.fetch;
  const fetchBaseMapTile = jest.fn(async () => new Response(JPEG_SIGNATURE));
  network.fetch = jest.fn((url, init) =>
    url.includes('/tiles/national-map/') && network.state.getState().isOnline
      ? fetchBaseMapTile()
      : fetchFromServer(url, init),
  );
  return { network, fetchBaseMapTile };
}

export function buildErrorResponse(status: number, code: string) {
  return new Response(JSON.stringify({ code }), { status });
}

/** Opens the map of an incident with one feature, `DROP_POINT`. */
export async function renderDropPointMap(services = {}) {
  const { network, fetchBaseMapTile } = createTileNetwork();
  const app = await renderIncidentApp({
    features: [DROP_POINT],
    services: { network, ...services },
  });
  await waitFor(() => expect(app.map.camera.zoom).toBeGreaterThan(13));
  return { ...app, fetchBaseMapTile };
}

/** The URL template of each tile source on the map, without the backend's address. */
export function listTileUrls(map: FakeMap) {
  return Object.values(map.props.scene.sources)
    .flatMap((source) => (source.type === 'geojson' ? [] : source.tiles))
    .map((url) => url.replace(/^http:\/\/[^/]+/, '').replace('/{z}/{x}/{y}', ''));
}

export function listLabels(map: FakeMap, sourceId: string) {
  return map.getFeatures(sourceId).map(({ properties }) => properties?.label);
}
