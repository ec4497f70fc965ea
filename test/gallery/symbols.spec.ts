import type { NewFeature } from '@wildland/core/model/feature';
import type { Geometry, Position } from '@wildland/core/model/geometry';
import { SYMBOLS, type SymbolKind } from '@wildland/core/symbols/symbolCatalog';
import {
  buildLine,
  buildPoint,
  buildPolygon,
  buildSquareRing,
} from '@wildland/core/testing/factories';
import { captureScreen, fillField, pressControl } from '../browser/actions';
import { test } from '../browser/fixtures';
import { DEMO_DEVICE } from './demoDevice';

const [WEST, NORTH] = [-119.52, 37.745];
const SIZE_DEG = 0.013;

const GRIDS: Record<
  SymbolKind,
  { columnCount: number; buildGeometry: (cell: Position) => Geometry }
> = {
  point: { columnCount: 7, buildGeometry: buildPoint },
  line: {
    columnCount: 2,
    buildGeometry: ([lon, lat]) =>
      buildLine([lon, lat], [lon + 0.003, lat + 0.0003], [lon + 0.0058, lat]),
  },
  polygon: { columnCount: 3, buildGeometry: (cell) => buildPolygon(buildSquareRing(cell, 0.0035)) },
};

function buildSymbolGrid(kind: SymbolKind): NewFeature[] {
  const { columnCount, buildGeometry } = GRIDS[kind];
  const symbols = SYMBOLS.filter((symbol) => symbol.kind === kind);
  const rowCount = Math.ceil(symbols.length / columnCount);
  return symbols.map(({ code }, index) => ({
    symbolCode: code,
    rotationDeg: 30,
    geometry: buildGeometry([
      WEST + (SIZE_DEG * (index % columnCount)) / columnCount,
      NORTH - (SIZE_DEG * Math.floor(index / columnCount)) / rowCount,
    ]),
  }));
}

for (const kind of ['point', 'line', 'polygon'] as const) {
  test(`every ${kind} symbol on the map`, async ({ server, openDevice }) => {
    const incident = await server.createIncident({ name: 'Symbol set' });
    await server.addFeatures(incident, buildSymbolGrid(kind));
    const page = await openDevice({ user: incident.owner, incidentName: 'Symbol set' });
    await captureScreen(page, `symbols-map-${kind}s`);
  });
}

test('symbol picker', async ({ openDevice }) => {
  const page = await openDevice(DEMO_DEVICE);
  await pressControl(page, 'Symbol');
  await captureScreen(page, 'symbols-picker');
  await pressControl(page, 'Repair');
  await captureScreen(page, 'symbols-picker-group');
  await fillField(page, 'Search symbols', 'line');
  await captureScreen(page, 'symbols-picker-results');
  await fillField(page, 'Search symbols', 'submarine');
  await captureScreen(page, 'symbols-picker-empty');
});
