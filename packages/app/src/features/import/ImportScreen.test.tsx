import { screen, waitFor } from '@testing-library/react-native';
import { buildPoint } from '@wildland/core/testing/factories';
import {
  buildTransfer,
  buildTransferBytes,
  buildUnsentItem,
} from '@wildland/core/testing/transferFactories';
import { Response } from 'undici';
import { buildSourceFile } from '../../../../../test/FakeFilePicker';
import {
  buildGeoJson,
  buildWaypointsGpx,
  PERIMETER_AREA_TEXT,
  PERIMETER_CENTER,
  PERIMETER_GEOJSON,
} from '../../../../../test/support/importSamples';
import { scanQrCode } from '../../testing/fakeCamera';
import { fillField, pressControl, renderApp, renderIncidentApp } from '../../testing/renderApp';
import { confirmImport, readFeatures, type App } from './testing/importActions';

async function chooseFile({ services }: App, content: string | Uint8Array) {
  services.filePicker.nextFile = buildSourceFile('briefing.dat', content);
  await pressControl('Choose a file');
}

async function renderImport(content: string | Uint8Array) {
  const app = await renderApp({ url: '/import' });
  await chooseFile(app, content);
  return app;
}

async function renderImportWithLink(url: string, content: string) {
  const { services } = await renderApp({ url: '/import' });
  jest
    .spyOn(services.network, 'fetch')
    .mockImplementation(
      async (requestUrl) => new Response(content, { status: requestUrl === url ? 200 : 404 }),
    );
}

describe('import', () => {
  test('frames an imported perimeter on the map, where it shows its acres', async () => {
    const app = await renderImport(PERIMETER_GEOJSON);

    await confirmImport('Add 1 feature');

    await waitFor(() => expect(app.map.camera.center[0]).toBeCloseTo(PERIMETER_CENTER[0]));
    app.map.pressAt(PERIMETER_CENTER);
    expect(await screen.findByLabelText(`Area ${PERIMETER_AREA_TEXT}`)).toBeOnTheScreen();
  });

  test('draws every feature of a file that reaches the map in parts', async () => {
    const coordinates = Array.from({ length: 76_000 }, (_, index) => [index % 2, 1]);
    const line = { type: 'LineString', coordinates };
    const { map } = await renderImport(buildGeoJson([line, {}], [line, {}], [buildPoint(), {}]));

    await confirmImport('Add 3 features');

    await waitFor(() => expect(map.getFeatures().length).toBe(3));
  });

  test('acceptance 8: a GPX file with 12 waypoints previews 12 and adds 12', async () => {
    const { map } = await renderImport(buildWaypointsGpx(12));
    expect(await screen.findByText('12 features')).toBeOnTheScreen();

    await confirmImport('Add 12 features');

    await waitFor(() => expect(map.getFeatures()).toHaveLength(12));
  });

  test("reads Windows-1252, which the phone's TextDecoder lacks", async () => {
    const app = await renderImport(Buffer.from('Name,Lat,Lon\nCañón,37,-119', 'latin1'));

    await confirmImport('Add 1 feature');

    expect(await readFeatures(app)).toMatchObject([{ name: 'Cañón' }]);
  });

  test('Undo removes the imported features', async () => {
    const app = await renderImport(buildWaypointsGpx(2));
    await confirmImport('Add 2 features');

    await pressControl('Undo');

    await waitFor(async () => expect(await readFeatures(app)).toEqual([]));
  });

  test('the last import can be undone later from the Import screen', async () => {
    const app = await renderImport(buildWaypointsGpx(2));
    await confirmImport('Add 2 features');
    await pressControl('More');
    await pressControl('Import');

    await pressControl('Undo import');
    await pressControl('Delete');

    await waitFor(async () => expect(await readFeatures(app)).toEqual([]));
  });

  test('Cancel during the save adds nothing', async () => {
    const app = await renderImport(buildWaypointsGpx(2));
    await screen.findByRole('button', { name: 'Add 2 features', disabled: false });
    // The save waits behind this write, which lasts until Cancel has been pressed.
    const earlierWrite = app.runtime.documents.writeBatch(() => pressControl('Cancel'));

    await pressControl('Add 2 features');
    await earlierWrite;

    await screen.findByRole('button', { name: 'Add 2 features' });
    expect(await readFeatures(app)).toEqual([]);
  });

  test('keeps the preview when the save fails', async () => {
    const { runtime } = await renderImport(buildWaypointsGpx(2));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    jest.spyOn(runtime.features, 'saveEdits').mockRejectedValue(new Error('disk full'));

    await pressControl('Add 2 features');

    expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Add 2 features' })).toBeEnabled();
  });

  test('names the cause of an unreadable file', async () => {
    await renderImport('<gpx><wpt lat="37');

    expect(await screen.findByText("Couldn't read this file")).toBeOnTheScreen();
    expect(screen.getByText(/damaged or incomplete/)).toBeOnTheScreen();
  });

  test('refuses a file over 50 MB without reading it', async () => {
    const { services } = await renderApp();
    const readBytes = jest.fn();

    services.filePicker.emitIncomingFiles({ name: 'all.gpx', sizeBytes: 60e6, readBytes });

    expect(await screen.findByText(/larger than the 50 MB limit/)).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('Cancel stops reading and returns to the choice of file', async () => {
    const { services } = await renderApp();
    services.filePicker.emitIncomingFiles({
      name: 'slow.gpx',
      sizeBytes: 1,
      readBytes: () => new Promise(() => undefined),
    });

    await pressControl('Cancel');

    expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  });

  test('shows the features of a hand-off file', async () => {
    const items = [buildUnsentItem({ name: 'Spot 1', geometry: buildPoint() })];

    await renderImport(buildTransferBytes(buildTransfer({ items })));

    expect(await screen.findByText('Copies for My map · 1')).toBeOnTheScreen();
  });

  test('downloads a typed link', async () => {
    await renderImportWithLink('https://example.com/spots.gpx', buildWaypointsGpx(2));

    await pressControl('From a link');
    await fillField('Link', 'example.com/spots.gpx');
    await pressControl('Download');

    expect(await screen.findByText('2 features')).toBeOnTheScreen();
  });

  test('downloads the link in a QR code', async () => {
    const url = 'https://example.com/spots.gpx';
    await renderImportWithLink(url, buildWaypointsGpx(2));

    await pressControl('Scan QR code');
    await scanQrCode(url);

    expect(await screen.findByText('2 features')).toBeOnTheScreen();
  });
});

describe('preview', () => {
  test('says what was skipped and why', async () => {
    await renderImport('Name,Lat,Lon\nH-1,37.7,-119.5\nH-2,,');

    expect(
      await screen.findByText('Skipped 1 item with no coordinates: Row 3 (H-2).'),
    ).toBeOnTheScreen();
  });

  test('leaves out rows flagged for deletion and superseded versions', async () => {
    const app = await renderImport(
      buildGeoJson(
        [buildPoint(), { Label: 'Current' }],
        [buildPoint(), { Label: 'Mistake', DeleteThis: 'Yes - Editing Mistake' }],
        [buildPoint(), { Label: 'Old', GDB_TO_DATE: 1_786_000_000_000 }],
      ),
    );

    await confirmImport('Add 1 feature');

    expect(await readFeatures(app)).toMatchObject([{ name: 'Current' }]);
  });

  test('offers to skip features that the incident already has', async () => {
    const features = [{ name: 'Spot 1', geometry: buildPoint([-119.5, 37.7]) }];
    await chooseFile(await renderIncidentApp({ url: '/import', features }), buildWaypointsGpx(3));
    expect(await screen.findByText('Add 2 features')).toBeOnTheScreen();

    await pressControl('Skip 1 duplicate', 'switch');

    expect(await screen.findByText('Add 3 features')).toBeOnTheScreen();
  });

  test("sends a viewer's import to the personal map", async () => {
    const app = await renderIncidentApp({ url: '/import', role: 'viewer' });
    await chooseFile(app, buildWaypointsGpx(1));

    await confirmImport('Add 1 feature');

    expect(await readFeatures(app)).toHaveLength(1);
  });

  test('gives the chosen symbol only to features without one', async () => {
    const app = await renderImport(
      buildGeoJson([buildPoint(), {}], [buildPoint(), { FeatureCategory: 'Drop Point' }]),
    );

    await pressControl(/^Choose a symbol/);
    await fillField('Search symbols', 'helispot');
    await pressControl('Helispot');
    await confirmImport('Add 2 features');

    const symbolCodes = (await readFeatures(app)).map(({ symbolCode }) => symbolCode);
    expect(symbolCodes.sort()).toEqual(['drop-point', 'helispot']);
  });

  test('asks which columns hold the coordinates', async () => {
    const app = await renderImport('Site,A,B\nH-1,-119.5,37.7');

    await pressControl(/^Latitude/);
    await pressControl('B', 'radio');
    await pressControl(/^Longitude/);
    await pressControl('A', 'radio');
    await pressControl('Preview');
    await confirmImport('Add 1 feature');

    expect(await readFeatures(app)).toMatchObject([
      { name: 'H-1', geometry: buildPoint([-119.5, 37.7]) },
    ]);
  });

  test('reads longitudes without a sign as west on request', async () => {
    const app = await renderImport('Lat,Lon\n37.7,119.5');

    await pressControl('Longitudes are west', 'switch');
    await screen.findByText(/as west/);
    await confirmImport('Add 1 feature');

    expect(await readFeatures(app)).toMatchObject([{ geometry: buildPoint([-119.5, 37.7]) }]);
  });
});
