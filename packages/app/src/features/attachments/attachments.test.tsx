import { screen, waitFor } from '@testing-library/react-native';
import { listAttachmentsEndpoint } from '@wildland/core/attachments/attachmentEndpoints';
import { buildPoint } from '@wildland/core/testing/factories';
import { router } from 'expo-router';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { buildSamplePdf } from '../../../../../test/support/pdfSamples';
import { resizeImage } from '../../testing/fakeImageManipulator';
import { pressControl, renderApp, renderIncidentApp } from '../../testing/renderApp';
import { server } from '../../testing/testServices';
import { currentIncidentIdSetting } from '../incidents/useIncidents';
import { getPdfLibrary } from '../pdfMaps/PdfLibrary';

const POINT = buildPoint();
const PICKER_RESULT = {
  canceled: false,
  assets: [{ uri: 'file:///photo.heic', width: 3024, height: 4032 }],
};

beforeEach(() => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(launchCameraAsync).mockReset().mockResolvedValue(PICKER_RESULT);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(PICKER_RESULT);
});

async function selectFeature(role: 'owner' | 'viewer' = 'owner') {
  const app = await renderIncidentApp({ role, features: [{ name: 'Snag', geometry: POINT }] });
  await waitFor(() => expect(app.map.getFeatureNames()).toContain('Snag'));
  app.map.pressAt(POINT.coordinates);
  await screen.findByRole('heading', { name: 'Snag' });
  return app;
}

async function openPhotos() {
  const app = await selectFeature();
  await pressControl('Add photo');
  return app;
}

function expectServerAttachmentCount(user: { token: string }, expectedCount: number) {
  return waitFor(async () => {
    const { body } = await server.postRequest(user, listAttachmentsEndpoint, { digest: null });
    expect(body.list?.attachments).toHaveLength(expectedCount);
  });
}

test('a photo from the camera is downscaled, shown and sent', async () => {
  const { user } = await openPhotos();

  await pressControl('Take photo');

  expect(await screen.findByLabelText(/^Photo .*\.jpg$/)).toHaveProp('source', {
    uri: 'data:image/jpeg;base64,AQID',
  });
  expect(resizeImage).toHaveBeenCalledWith({ height: 1600 });
  await expectServerAttachmentCount(user, 1);
});

test('a photo added offline is sent after reconnecting', async () => {
  const { user, services } = await openPhotos();
  services.network.setIsOnline(false);
  await pressControl('Library');
  await screen.findByText('Waiting to send');

  services.network.setIsOnline(true);

  await expectServerAttachmentCount(user, 1);
});

test('a photo is recovered when the app was killed while the camera was open', async () => {
  let closeCamera;
  jest.mocked(launchCameraAsync).mockReturnValue(new Promise((resolve) => (closeCamera = resolve)));
  jest.mocked(getPendingResultAsync).mockResolvedValueOnce(PICKER_RESULT);
  const { user, restartApp } = await openPhotos();
  await pressControl('Take photo');
  await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());

  await restartApp();

  await expectServerAttachmentCount(user, 1);
  // React Query polls a pending mutation on a timer, which would keep Jest from exiting.
  closeCamera({ canceled: true, assets: null });
});

test('a denied camera permission points to Settings', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
  await openPhotos();

  await pressControl('Take photo');

  expect(await screen.findByText(/^Allow the camera in Settings/)).toBeOnTheScreen();
});

test('a photo that does not fit in storage is reported', async () => {
  const { services } = await openPhotos();
  services.fileStore.freeBytes = 0;

  await pressControl('Take photo');

  expect(await screen.findByText(/^A photo couldn’t be added/)).toBeOnTheScreen();
});

test('an unreadable photo does not discard the rest of a selection', async () => {
  const [asset] = PICKER_RESULT.assets;
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [asset, asset] });
  resizeImage.mockImplementationOnce(() => {
    throw new Error('Decoding failed');
  });
  const { user } = await openPhotos();

  await pressControl('Library');

  await expectServerAttachmentCount(user, 1);
});

test('a viewer cannot add a photo', async () => {
  await selectFeature('viewer');

  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
});

test('a shared PDF map is offered to a teammate, and drawn once downloaded', async () => {
  const file = { fileName: 'Briefing.pdf', bytes: await buildSamplePdf() };
  const { incident, user } = await renderIncidentApp({
    prepareRuntime: (runtime) => getPdfLibrary(runtime).addPdf(file),
  });
  router.push(`/incident/${incident.id}/pdf-maps`);
  await pressControl('Share');
  await expectServerAttachmentCount(user, 1);
  screen.unmount();
  const { map } = await renderApp({
    user: await server.addMember(incident, 'viewer'),
    prepareRuntime: ({ settings }) => settings.setValue(currentIncidentIdSetting, incident.id),
  });

  await screen.findByText('New PDF map: Briefing');
  await pressControl('View');
  await pressControl('Download');
  await pressControl('Show on map');

  await waitFor(() =>
    expect(map.props.scene.layers.some(({ id }) => id.startsWith('pdf-'))).toBe(true),
  );
});

test('signing out warns of an unsent photo, and then erases it', async () => {
  const { services } = await openPhotos();
  services.network.setIsOnline(false);
  await pressControl('Take photo');
  await screen.findByText('Waiting to send');
  router.push('/account/sign-out');

  await screen.findByText('1 unsent file');
  await pressControl('Sign out anyway');
  await pressControl('Erase');

  await waitFor(() => expect(services.fileStore.listPaths('attachments')).toEqual([]));
});
