import { DEMO_FEATURES } from '../../dev/server/seed/demoFeatures';
import { captureScreen, pressControl, waitForMaps } from '../browser/actions';
import { tapMap } from '../browser/editorActions';
import { test } from '../browser/fixtures';

test('mouse and keyboard', async ({ server, openDevice }) => {
  test.skip(
    !['desktop', 'night'].includes(test.info().project.name),
    'The window is always 1440×900.',
  );
  const incident = await server.createIncident();
  await server.addFeatures(incident, DEMO_FEATURES);
  const page = await openDevice({
    user: incident.owner,
    incidentName: incident.name,
    viewport: { width: 1440, height: 900 },
    deviceScaleFactor: 1,
  });
  await waitForMaps(page);
  await page.keyboard.press('l');
  await tapMap(page, [620, 420], [700, 300]);
  await captureScreen(page, 'desktop-draw', [820, 240]);
  await page.mouse.dblclick(820, 240);
  await captureScreen(page, 'desktop-hover', [700, 300]);
  await page.keyboard.press('/');
  await page.keyboard.type('meadow');
  await page.keyboard.press('ControlOrMeta+A');
  await captureScreen(page, 'desktop-selection');
  await pressControl(page, 'Keyboard shortcuts');
  await captureScreen(page, 'desktop-shortcuts');
});
