import { expect } from '@playwright/test';
import { pressControl } from '../browser/actions';
import { installFakeCamera } from '../browser/fakeCamera';
import { test } from '../browser/fixtures';
import { getFeatures } from '../support/TestClient';

test('a waypoint scanned offline reaches the server through the receiver, under its author', async ({
  server,
  openDevice,
}) => {
  const incident = await server.createIncident();
  const { owner, name: incidentName } = incident;
  const sender = await openDevice({ user: owner, incidentName, position: [-119.5145, 37.7369] });
  const receiver = await openDevice({
    user: await server.addMember(incident, 'editor'),
    incidentName,
  });
  const showToCamera = await installFakeCamera(receiver);
  await Promise.all([sender, receiver].map((page) => page.context().setOffline(true)));
  await pressControl(sender, 'Mark');
  await pressControl(sender, /^Ridge 4.*1 to send/);
  await pressControl(sender, /^Hand off/);
  await pressControl(sender, 'Hand off 1 feature');
  await pressControl(receiver, 'More');
  await pressControl(receiver, 'Hand off');
  await pressControl(receiver, 'Receive');

  await showToCamera(await sender.getByRole('img', { name: 'Hand-off code' }).screenshot());
  await pressControl(receiver, 'Add 1 feature');
  await receiver.context().setOffline(false);

  await expect
    .poll(async () => getFeatures(await server.postSync(owner)))
    .toMatchObject([{ name: 'Waypoint 1', authorId: owner.userId }]);
});
