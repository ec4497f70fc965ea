import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildSourceFile } from '../../../../../test/FakeFilePicker';
import { RecordingPdfRasterizer } from '../../../../../test/RecordingPdfRasterizer';
import { buildSamplePdf, SAMPLE_PDF_NAME } from '../../../../../test/support/pdfSamples';
import { fillField, pressControl, renderApp, renderIncidentApp } from '../../testing/renderApp';
import type { App } from '../import/testing/importActions';
import { themeSetting } from '../settings/displaySettings';
import { getPdfLibrary } from './PdfLibrary';

async function choosePdf({ services }: App, options?: Parameters<typeof buildSamplePdf>[0]) {
  services.filePicker.nextFile = buildSourceFile(SAMPLE_PDF_NAME, await buildSamplePdf(options));
  await pressControl('Choose a file');
}

async function renderLayersWithPdf(pdfRasterizer = new RecordingPdfRasterizer()) {
  const file = { fileName: SAMPLE_PDF_NAME, bytes: await buildSamplePdf() };
  const app = await renderApp({
    services: { pdfRasterizer },
    async prepareRuntime(runtime) {
      await getPdfLibrary(runtime).addPdf(file);
      await getPdfLibrary(runtime).queue.runPendingWork();
    },
  });
  await pressControl('Layers');
  return app;
}

async function openViewer() {
  await pressControl(/^Bear Creek Operations/);
  await pressControl('Whole page and legend');
  fireEvent(await screen.findByTestId('pdf-viewer'), 'layout', {
    nativeEvent: { layout: { width: 358, height: 600 } },
  });
  await screen.findByRole('button', { name: 'Fit page' });
}

function getPdfLayers({ map }: App) {
  return map.props.scene.layers.filter(({ id }) => id.startsWith('pdf-'));
}

test('an imported PDF is drawn and framed on the map', async () => {
  const app = await renderIncidentApp();
  await pressControl('Layers');
  await pressControl(/^Add a PDF map/);
  await choosePdf(app);

  await pressControl('Add PDF map');

  await waitFor(() => expect(getPdfLayers(app)).toHaveLength(2));
  await waitFor(() => expect(app.map.camera.center[0]).toBeCloseTo(-119.53));
});

test('the map names a PDF until its overview is drawn', async () => {
  const { runtime, services } = await renderApp();
  services.pdfRasterizer.openPdf = () => ({
    renderImages: () => new Promise(() => {}),
    closePdf() {},
  });

  await getPdfLibrary(runtime).addPdf({ fileName: SAMPLE_PDF_NAME, bytes: await buildSamplePdf() });

  expect(await screen.findByText('Drawing Bear Creek Operations…')).toBeOnTheScreen();
});

test('a PDF with no georeference is refused with that reason', async () => {
  await choosePdf(await renderApp({ url: '/import' }), { isGeoreferenced: false });

  expect(await screen.findByText(/^This PDF has no georeference/)).toBeOnTheScreen();
});

test('adding a PDF needs a subscription', async () => {
  await choosePdf(await renderApp({ url: '/import' }));

  await screen.findByRole('button', { name: 'See plans' });
  expect(screen.queryByRole('button', { name: 'Add PDF map' })).toBeNull();
});

test('the preview counts the pages that are not placed', async () => {
  await choosePdf(await renderApp({ url: '/import' }), { hasCover: true });

  expect(await screen.findByText(/^1 page with no georeference/)).toBeOnTheScreen();
});

test('the Layers sheet gives the shift and age of an old map', async () => {
  await renderLayersWithPdf();

  expect(await screen.findByText(/^Aug 13 day shift.* old$/)).toBeOnTheScreen();
});

test('a hidden PDF leaves the map', async () => {
  const app = await renderLayersWithPdf();

  await pressControl('Hide Bear Creek Operations');

  await waitFor(() => expect(getPdfLayers(app)).toEqual([]));
});

test('the slider sets the opacity on the map', async () => {
  const app = await renderLayersWithPdf();
  await pressControl(/^Bear Creek Operations/);

  fireEvent(await screen.findByLabelText('Opacity'), 'valueChange', 40);

  await waitFor(() => expect(getPdfLayers(app)[0].paint['raster-opacity']).toBe(0.4));
});

test('a PDF can be renamed', async () => {
  await renderLayersWithPdf();
  await pressControl(/^Bear Creek Operations/);
  await pressControl('Rename map');
  await fillField('Name', 'Division A');

  await pressControl('Save');

  expect(await screen.findByRole('heading', { name: 'Division A' })).toBeOnTheScreen();
});

test('a deleted PDF leaves the map', async () => {
  const app = await renderLayersWithPdf();
  await pressControl(/^Bear Creek Operations/);
  await pressControl('Delete map');

  await pressControl('Delete');

  await waitFor(() => expect(getPdfLayers(app)).toEqual([]));
});

test('the viewer draws the whole page', async () => {
  const { services } = await renderLayersWithPdf();

  await openViewer();

  expect(services.pdfRasterizer.requests.at(-1).outline).toContainEqual([612, 792]);
});

test('the viewer shows a negative in night red', async () => {
  const { runtime } = await renderLayersWithPdf();
  await runtime.settings.setValue(themeSetting, 'nightRed');

  await openViewer();

  const { scene } = screen.getByTestId('pdf-viewer').findAll(({ props }) => props.scene)[0].props;
  expect(scene.layers[1].paint['raster-brightness-min']).toBe(1);
});

test('a map that failed to draw can be tried again', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const rasterizer = Object.assign(new RecordingPdfRasterizer(), { maxRequestCount: 0 });
  const app = await renderLayersWithPdf(rasterizer);
  await pressControl(/Couldn’t be drawn/);
  rasterizer.maxRequestCount = Infinity;

  await pressControl('Try again');

  await waitFor(() => expect(getPdfLayers(app)).toHaveLength(2));
});
