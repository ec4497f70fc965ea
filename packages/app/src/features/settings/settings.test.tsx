import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../testing/renderApp';

test('Largest doubles the size of body text and leaves the system no further scale', async () => {
  await renderApp({ url: '/settings' });

  await pressControl('Largest', 'radio');
  await screen.findByRole('radio', { name: 'Largest', checked: true });

  expect(screen.getByText('Offline maps')).toHaveStyle({ fontSize: 34, lineHeight: 44 });
  expect(screen.getByText('Offline maps')).toHaveProp('maxFontSizeMultiplier', 1);
});

test('the choice of coordinates, units and north survives a restart', async () => {
  const { restartApp } = await renderApp({ url: '/settings' });
  await pressControl(/^Coordinates and units/);

  for (const name of ['UTM', 'Metric', 'Magnetic north']) {
    await pressControl(name, 'radio');
    await screen.findByRole('radio', { name, checked: true });
  }
  await restartApp('/settings');

  expect(await screen.findByText('UTM · Metric · Magnetic')).toBeOnTheScreen();
});

test('About says how long a shared position is kept', async () => {
  await renderApp({ url: '/settings' });

  await pressControl(/^About/);

  expect(await screen.findByText(/for 24 hours or until you turn sharing off/)).toBeOnTheScreen();
});
