import { screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp } from '../../testing/renderApp';

async function openPicker() {
  const app = await renderApp();
  await pressControl('Symbol');
  return app;
}

test('offers the five main groups first', async () => {
  await openPicker();

  const headings = await screen.findAllByRole('heading');

  expect(headings.slice(-5).map(({ props }) => props.children)).toEqual([
    'Fire edge',
    'Control line',
    'Drop point',
    'Safety zone',
    'Hazard',
  ]);
});

test('shows only the chosen group', async () => {
  await openPicker();

  await pressControl('Water');

  expect(await screen.findByRole('button', { name: 'Hydrant' })).toBeOnTheScreen();
  expect(screen.queryByText('Helispot')).toBeNull();
});

test('searches all groups while one is chosen', async () => {
  await openPicker();
  await pressControl('Water');

  await fillField('Search symbols', 'ICP');

  expect(await screen.findByRole('button', { name: 'Command Post' })).toBeOnTheScreen();
});

test('says when no symbol matches', async () => {
  await openPicker();

  await fillField('Search symbols', 'submarine');

  expect(await screen.findByText('No symbol matches')).toBeOnTheScreen();
});

test('lists a chosen symbol under Recent', async () => {
  await openPicker();
  await fillField('Search symbols', 'culvert');
  await pressControl('Culvert');
  await pressControl('Close');

  await pressControl('Symbol');

  expect(await screen.findByRole('heading', { name: 'Recent' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Culvert' })).toBeOnTheScreen();
});
