import { RED_FLAG_POSITION } from '../../dev/server/fakeLiveFire';
import { captureScreen, pressControl } from '../browser/actions';
import { test } from '../browser/fixtures';

test('live fire data', async ({ server, openDevice }) => {
  const incident = await server.createIncident({ name: 'Sentinel' });
  await server.addFeatures(incident, [
    {
      name: 'DP-1',
      symbolCode: 'drop-point',
      geometry: { type: 'Point', coordinates: [-119.594, 37.698] },
    },
    {
      name: 'H-1',
      symbolCode: 'helispot',
      geometry: { type: 'Point', coordinates: [-119.575, 37.713] },
    },
  ]);
  const [lon, lat] = RED_FLAG_POSITION;
  const page = await openDevice({
    user: incident.owner,
    incidentName: incident.name,
    position: [lon - 0.008, lat - 0.003],
  });

  await page.route('**/live-fire/heat', (route) => route.abort());
  await pressControl(page, 'Layers');
  await pressControl(page, 'Official fires', 'switch');
  await pressControl(page, 'Satellite heat', 'switch');
  await page.getByText(/couldn’t be loaded/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'live-fire-unavailable');
  await page.unrouteAll();
  // Turning the overlay off and on retries at once.
  await pressControl(page, 'Satellite heat', 'switch');
  await pressControl(page, 'Satellite heat', 'switch');
  await page.getByText('Under 6 h').scrollIntoViewIfNeeded();
  await captureScreen(page, 'live-fire-layers');
  await pressControl(page, 'Close');
  await captureScreen(page, 'live-fire-map');
  await pressControl(page, /^Red Flag Warning/);
  await captureScreen(page, 'live-fire-warning');
  await pressControl(page, 'Close');
  await pressControl(page, 'Incidents', 'tab');
  await pressControl(page, 'New incident');
  await pressControl(page, /^Sentinel/, 'radio');
  await captureScreen(page, 'live-fire-new-incident');
});
