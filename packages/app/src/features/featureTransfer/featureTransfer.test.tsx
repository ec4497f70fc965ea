import { screen, waitFor } from '@testing-library/react-native';
import { decodeTransfer } from '@wildland/core/featureTransfer/transferCodec';
import { splitIntoFrames } from '@wildland/core/featureTransfer/transferFrames';
import { buildLine, buildPoint } from '@wildland/core/testing/factories';
import {
  buildTransfer,
  buildTransferBytes,
  buildUnsentItem,
} from '@wildland/core/testing/transferFactories';
import { buildSourceFile } from '../../../../../test/FakeFilePicker';
import { scanQrCode } from '../../testing/fakeCamera';
import { pressControl, renderApp, renderIncidentApp } from '../../testing/renderApp';

function buildRandomLine(vertexCount: number) {
  const positions = Array.from({ length: vertexCount }, () => [Math.random(), Math.random()]);
  return { name: 'Hand line', geometry: buildLine(...positions) };
}

/** Opens Hand off on a map with one unsent feature, and sends it. */
async function sendFeature(feature) {
  const app = await renderApp({
    url: '/hand-off',
    prepareRuntime: ({ features }) => features.createFeature(null, feature),
  });
  await pressControl('Hand off 1 feature');
  return app;
}

test('animates a code that needs more than one frame', async () => {
  await sendFeature(buildRandomLine(60));

  expect(await screen.findByText('Part 2 of 2')).toBeOnTheScreen();
  expect(screen.getAllByRole('img', { name: 'Hand-off code' })).toHaveLength(1);
});

test('offers a file when there is too much to scan', async () => {
  const { services } = await sendFeature(buildRandomLine(4000));
  await screen.findByText('Too much to scan');

  await pressControl('Send as a file');

  const [file] = services.shareSheet.sharedFiles;
  expect(file.name).toMatch(/\.wildland$/);
  expect(decodeTransfer(file.bytes).value.items[0].feature.name).toBe('Hand line');
});

test('scans frames in any order with progress, and adds the features to the incident', async () => {
  const { map, incident, services } = await renderIncidentApp({
    role: 'editor',
    url: '/hand-off/receive',
  });
  services.network.setIsOnline(false);
  const items = [buildUnsentItem(buildRandomLine(60), { incidentId: incident.id })];
  const [firstFrame, secondFrame] = splitIntoFrames(buildTransferBytes(buildTransfer({ items })));

  await scanQrCode(secondFrame);
  await screen.findByText('1 of 2 parts');
  await scanQrCode(firstFrame);
  await screen.findByText('New on Ridge 4 · 1');
  await pressControl('Add 1 feature');

  await waitFor(() => expect(map.getFeatureNames()).toEqual(['Hand line']));
});

test('says so when another kind of QR code is in view', async () => {
  await renderApp({ url: '/hand-off/receive' });

  await scanQrCode('https://example.com/briefing.pdf');

  expect(await screen.findByText('That isn’t a hand-off code.')).toBeOnTheScreen();
});

test('copies the features of a file to My map for someone without an account', async () => {
  const { services, map } = await renderApp({ url: '/hand-off/receive' });
  const items = [buildUnsentItem({ name: 'Spot 1', geometry: buildPoint() })];
  const bytes = buildTransferBytes(buildTransfer({ items }));
  services.filePicker.nextFile = buildSourceFile('a.wildland', bytes);

  await pressControl('Open a file');
  await screen.findByText('Copies for My map · 1');
  await pressControl('Add 1 feature');

  await waitFor(() => expect(map.getFeatureNames()).toEqual(['Spot 1']));
});

test('refuses a damaged file', async () => {
  const { services } = await renderApp({ url: '/hand-off/receive' });
  services.filePicker.nextFile = buildSourceFile('a.wildland', buildTransferBytes().slice(0, -1));

  await pressControl('Open a file');

  expect(await screen.findByText("Couldn't read this file")).toBeOnTheScreen();
});
