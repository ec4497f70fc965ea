import { screen } from '@testing-library/react-native';
import { DocumentStore } from '../../data/database/DocumentStore';
import { formatCollection } from '../../data/database/formatVersion';
import { FakeMap } from '../../testing/FakeMap';
import { pressControl, renderApp, renderRoutes } from '../../testing/renderApp';
import { createTestServices } from '../../testing/testServices';

test('opens the app on a retry after the database failed to open', async () => {
  const services = { ...createTestServices(), MapRenderer: new FakeMap().Renderer };
  jest.spyOn(services, 'openDatabaseDriver').mockRejectedValueOnce(new Error('Disk full'));
  await renderRoutes(services, '/join');

  await pressControl('Try again');

  expect(await screen.findByLabelText('Invite code')).toBeOnTheScreen();
});

test('asks for an update when a newer version wrote the database', async () => {
  const services = createTestServices();
  const documents = new DocumentStore(await services.openDatabaseDriver());
  await documents.writeBatch((batch) => batch.putDocument(formatCollection, { version: 99 }));

  await renderRoutes(services, '/');

  expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
});

test('offers the map for an unknown link', async () => {
  await renderApp({ url: '/no-such-screen' });

  await pressControl('Go to the map');

  expect(await screen.findByRole('heading', { name: 'My map' })).toBeOnTheScreen();
});

test.each([
  ['Pocket guide', 'Pocket guide'],
  ['Export map', 'Export'],
])('%s opens after the map fails to render', async (buttonName, expectedHeading) => {
  jest.spyOn(console, 'error').mockImplementation();
  const services = {
    ...createTestServices(),
    MapRenderer() {
      throw new Error('Renderer failed');
    },
  };
  await renderRoutes(services, '/');
  await pressControl('Skip');

  await pressControl(buttonName);

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});
