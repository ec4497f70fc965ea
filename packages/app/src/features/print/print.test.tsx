import { screen } from '@testing-library/react-native';
import { getBoundsCenter } from '@wildland/core/geo/bounds';
import { readPdfMap } from '@wildland/core/pdf/readPdfMap';
import { readPrintedPage } from '@wildland/core/print/testing/printFixtures';
import { buildElevationTile } from '@wildland/core/testing/elevationTiles';
import { buildPoint } from '@wildland/core/testing/factories';
import { fillField, pressControl, renderApp, renderIncidentApp } from '../../testing/renderApp';
import type { App } from '../import/testing/importActions';
import {
  DEFAULT_LAYER_SETTINGS,
  defineLayerSetting,
  type LayerSettings,
} from '../layers/layerSettings';
import { getTileRepository } from '../offline/offlineRuntime';

const HELISPOT = { name: 'H-1', symbolCode: 'helispot', geometry: buildPoint() };

async function renderPrintSheet(layerSettings: Partial<LayerSettings> = {}) {
  const app = await renderIncidentApp({ features: [HELISPOT] });
  await app.runtime.settings.setValue(defineLayerSetting(app.incident.id), {
    ...DEFAULT_LAYER_SETTINGS,
    ...layerSettings,
  });
  await pressControl('More');
  await pressControl('Print');
  await pressControl('Fit features');
  await screen.findByText(/^1:6,000/);
  return app;
}

async function printPage({ services }: App) {
  await pressControl('Preview');
  await pressControl('Print');
  return services.printer.printedFiles[0].bytes;
}

test('acceptance 11: A4 landscape opens in the print dialog with a title, scale bar and grid', async () => {
  const app = await renderPrintSheet();
  await pressControl('A4', 'radio');
  await screen.findByRole('radio', { name: 'A4', checked: true });
  await pressControl('Landscape', 'radio');
  await pressControl('Edit title');
  await fillField('Title', 'Division A');
  await pressControl('Save');
  await screen.findByText('Print Division A');

  const { size, texts } = await readPrintedPage(await printPage(app));

  expect(size).toEqual({ width: 841.89, height: 595.28 });
  expect(texts).toEqual(
    expect.arrayContaining([
      'Division A',
      expect.stringMatching(/^Scale 1:/),
      'ft',
      expect.stringMatching(/^N 37° 44/),
      expect.stringMatching(/^W 119° 30/),
    ]),
  );
});

test('the page follows the map', async () => {
  const app = await renderPrintSheet();
  app.map.panTo([-119.6, 37.8], 16);

  const { value } = await readPdfMap(await printPage(app));

  expect(getBoundsCenter(value.pages[0].bounds)).toEqual([
    expect.closeTo(-119.6),
    expect.closeTo(37.8),
  ]);
});

test('a fixed scale holds when the map zooms', async () => {
  const app = await renderPrintSheet();
  await pressControl('Scale: fit');
  await pressControl(/^1:6,000/, 'radio');
  app.map.panTo(HELISPOT.geometry.coordinates, 10);

  const { texts } = await readPrintedPage(await printPage(app));

  expect(texts).toContain('Scale 1:6,000 on Letter');
});

test('with no signal the page uses stored tiles', async () => {
  const app = await renderPrintSheet();
  const tile = { z: 12, x: 688, y: 1583 };
  await getTileRepository(app.runtime).writeTile(
    'national-map',
    tile,
    buildElevationTile(tile, () => 0),
  );
  jest.spyOn(app.services.network, 'fetch').mockRejectedValue(new Error('Network request failed'));

  const { content } = await readPrintedPage(await printPage(app));

  expect(content).toMatch(/ 0 0 -\d{4}[\d. -]+cm \/\w+ Do/);
});

test('the preview says when the base map cannot be printed', async () => {
  await renderPrintSheet({ baseMapId: 'mapbox-satellite' });

  await pressControl('Preview');

  expect(
    await screen.findByText('Satellite can’t be printed, so this uses National Map.'),
  ).toBeOnTheScreen();
});

test('the PDF can be shared', async () => {
  const { services } = await renderPrintSheet();
  await pressControl('Preview');

  await pressControl('Share PDF');

  expect(services.shareSheet.sharedFiles[0].name).toMatch(/^map_letter_port_\d{8}_\d{4}_\w+\.pdf$/);
});

test('printing needs a subscription', async () => {
  await renderApp();
  await pressControl('More');

  await pressControl('Print');

  expect(await screen.findByRole('heading', { name: 'Subscription' })).toBeOnTheScreen();
});
