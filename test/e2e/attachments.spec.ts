import { expect } from '@playwright/test';
import { buildPoint } from '@wildland/core/testing/factories';
import sharp from 'sharp';
import { pressControl } from '../browser/actions';
import { addPhotos, importBriefingMap } from '../browser/attachmentActions';
import { openFeature } from '../browser/editorActions';
import { test } from '../browser/fixtures';

test('a downscaled photo and a shared PDF map reach a teammate', async ({ server, openDevice }) => {
  const incident = await server.createIncident();
  await server.addFeatures(incident, [{ name: 'Snag', geometry: buildPoint() }]);
  const incidentName = incident.name;
  const ownerPage = await openDevice({ user: incident.owner, incidentName });
  const viewerPage = await openDevice({
    user: await server.addMember(incident, 'viewer'),
    incidentName,
  });
  const photo = sharp({ create: { width: 2000, height: 1500, channels: 3, background: 'green' } });

  await openFeature(ownerPage, 'Snag');
  await pressControl(ownerPage, 'Add photo');
  const upload = ownerPage.waitForResponse('**/attachments/upload-chunk');
  await addPhotos(ownerPage, await photo.jpeg().toBuffer());
  await upload;
  await importBriefingMap(ownerPage, incident.id);
  await pressControl(ownerPage, 'Share');

  await pressControl(viewerPage, 'View');
  await ownerPage.close();
  await pressControl(viewerPage, 'Download');
  await pressControl(viewerPage, 'Show on map');
  await openFeature(viewerPage, 'Snag');
  await pressControl(viewerPage, '1 photo');
  await expect(viewerPage.locator('img[src^="data:image/jpeg"]')).toHaveJSProperty(
    'naturalWidth',
    1600,
  );
});
