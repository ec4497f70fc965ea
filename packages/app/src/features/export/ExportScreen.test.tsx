import { screen, waitFor } from '@testing-library/react-native';
import {
  buildLine,
  buildPoint,
  buildPolygon,
  buildSquareRing,
} from '@wildland/core/testing/factories';
import { buildSourceFile } from '../../../../../test/FakeFilePicker';
import { fillField, pressControl, renderApp, renderIncidentApp } from '../../testing/renderApp';
import { confirmImport, readFeatures, type App } from '../import/testing/importActions';

const FEATURES = [
  { name: '</name> & DP-3', geometry: buildPoint() },
  { name: '=1+1', geometry: buildLine([-119.5, 37.7], [-119.4, 37.8]) },
  { name: 'Cañón spot', geometry: buildPolygon(buildSquareRing([-119.5, 37.5], 0.25)) },
];

async function exportFile({ services }: App, formatLabel: string) {
  await pressControl(formatLabel, 'radio');
  await pressControl(`Export ${formatLabel}`);
  await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
  return services.shareSheet.sharedFiles[0];
}

test('acceptance 9: an incident exported as KML imports with the same geometry and names', async () => {
  const app = await renderIncidentApp({ url: '/export', features: FEATURES });
  const { name, bytes } = await exportFile(app, 'KML');

  app.services.filePicker.emitIncomingFiles(buildSourceFile(name, bytes));
  await pressControl(/^Add to/);
  await pressControl('My map', 'radio');
  await confirmImport('Add 3 features');

  expect(await readFeatures(app)).toMatchObject(FEATURES);
});

test('leaves out deselected features', async () => {
  const app = await renderIncidentApp({ url: '/export', features: FEATURES });
  await pressControl(/^Features/);
  await pressControl('Clear all');
  await fillField('Name or type', 'canon');
  await pressControl('Select these');
  await pressControl('Done');

  const { bytes } = await exportFile(app, 'GeoJSON');

  expect(JSON.parse(Buffer.from(bytes).toString()).features).toMatchObject([
    { properties: { Label: 'Cañón spot' } },
  ]);
});

test('says so when the map is empty', async () => {
  await renderApp({ url: '/export' });

  expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
});
