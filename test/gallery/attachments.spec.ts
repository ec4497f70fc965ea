import { DEMO_FEATURES } from '../../dev/server/seed/demoFeatures';
import { drawDemoPhoto } from '../../dev/server/seed/demoPhoto';
import { captureScreen, pressControl } from '../browser/actions';
import { addPhotos, importBriefingMap } from '../browser/attachmentActions';
import { openFeature } from '../browser/editorActions';
import { test } from '../browser/fixtures';

// A proximity alert would put a request for GPS in front of the notices that these tests use.
const FEATURES = DEMO_FEATURES.filter(({ alertRadiusM }) => !alertRadiusM);

test('photos', async ({ server, openDevice }) => {
  const incident = await server.createIncident();
  await server.addFeatures(incident, FEATURES);
  const page = await openDevice({ user: incident.owner, incidentName: incident.name });
  await openFeature(page, 'Spot 2');
  await pressControl(page, 'Add photo');
  await captureScreen(page, 'photos-empty');
  const upload = page.waitForResponse('**/attachments/upload-chunk');
  await addPhotos(page, await drawDemoPhoto(1));
  await upload;
  await pressControl(page, /Added \d/);
  await captureScreen(page, 'photos-viewer');
  await pressControl(page, 'Back');

  await page.route('**/attachments/start-upload', (route) =>
    route.fulfill({ status: 413, json: { code: 'quota_exceeded' } }),
  );
  await addPhotos(page, await drawDemoPhoto(2));
  await page.getByText(/^Not sent/).waitFor();
  await captureScreen(page, 'photos-list');
  await pressControl(page, 'Back');
  await captureScreen(page, 'photos-feature');
  await pressControl(page, 'Close');
  await pressControl(page, 'Review');
  await captureScreen(page, 'photos-unsent');
});

test('shared PDF maps', async ({ server, openDevice }) => {
  const incident = await server.createIncident();
  await server.addFeatures(incident, FEATURES);
  const incidentName = incident.name;
  const ownerPage = await openDevice({ user: incident.owner, incidentName });
  await importBriefingMap(ownerPage, incident.id);
  await ownerPage.getByText('No maps shared yet').waitFor();
  await captureScreen(ownerPage, 'shared-maps-empty');
  await pressControl(ownerPage, 'Share');
  await captureScreen(ownerPage, 'shared-maps-sent');

  const page = await openDevice({ user: await server.addMember(incident, 'viewer'), incidentName });
  await page.getByText(/^New PDF map/).waitFor();
  await ownerPage.close();
  await captureScreen(page, 'shared-maps-offer');
  await pressControl(page, 'View');
  await captureScreen(page, 'shared-maps-list');
  await pressControl(page, 'Download');
  await pressControl(page, 'Show on map');
  await captureScreen(page, 'shared-maps-added');
});
