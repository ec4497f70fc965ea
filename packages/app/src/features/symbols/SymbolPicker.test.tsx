import { screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp } from '../../testing/renderApp';

async function openPicker() {
  const app = await renderApp();
  await pressControl('Symbol');
  return app;
}

test('searches all groups while one is chosen', async () => {
  await openPicker();
  await pressControl('Water');

  await fillField('Search symbols', 'ICP');

  expect(await screen.findByRole('button', { name: 'Command Post' })).toBeOnTheScreen();
});

test('lists a chosen symbol among the recent ones', async () => {
  await openPicker();
  await fillField('Search symbols', 'culvert');
  await pressControl('Culvert');
  await pressControl('Close');

  await pressControl('Symbol');

  expect(await screen.findByRole('heading', { name: 'Recent and common' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Culvert' })).toBeOnTheScreen();
});
