import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { fillField, pressControl, renderApp } from '../../testing/renderApp';
import { createTestServices } from '../../testing/testServices';
import { COLORS_BY_THEME } from '../../ui/themes';
import { themeSetting } from '../settings/displaySettings';
import { bookmarksSetting, schemeSetting } from './guideSettings';

const { light, nightRed } = COLORS_BY_THEME;

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

function renderNightRedGuide() {
  return renderApp({
    url: '/guide',
    prepareRuntime: ({ settings }) => settings.setValue(schemeSetting, 'nightRed'),
  });
}

test('acceptance 1: offline search, font step 5 and night red, kept after a restart', async () => {
  const services = createTestServices();
  services.network.setIsOnline(false);
  const { restartApp } = await renderApp({ url: '/guide', services });
  await fillField('Search the guide', 'safety zone');
  fireEvent.press((await screen.findAllByRole('button', { name: /^Page/ }))[0]);
  expect(await screen.findByText(/^A safety zone is/)).toHaveStyle({ fontSize: 18 });

  await pressControl('Text size and colors');
  await pressControl('Text size 5', 'radio');
  await pressControl('Night red', 'radio');
  await restartApp('/guide/safety-zones');

  expect(await screen.findByText(/^A safety zone is/)).toHaveStyle({
    fontSize: 28,
    color: nightRed.text,
  });
});

test.each([
  ['10 Fire Orders', '10 Standard Firefighting Orders'],
  ['18 Watch Outs', '18 Watch Out Situations'],
  ['Medical', 'Medical Incident Report'],
])('%s opens in one tap', async (shortcut, title) => {
  await renderApp({ url: '/guide' });

  await pressControl(shortcut);

  expect(await findHeading(title)).toBeVisible();
});

test('a chapter leads to its sections', async () => {
  await renderApp({ url: '/guide' });

  await pressControl('Specific Hazards');
  await pressControl('Powerline Safety');

  expect(await findHeading('Powerline Safety')).toBeVisible();
});

test('a search result opens with its match highlighted', async () => {
  await renderApp({ url: '/guide' });

  await fillField('Search the guide', 'septik');
  await pressControl(/^Wildland Urban/);

  await screen.findByRole('button', { name: 'Bookmark' });
  expect(screen.getByText('septic')).toHaveStyle({ backgroundColor: light.accent });
});

test('a search with no result says so', async () => {
  await renderApp({ url: '/guide' });

  await fillField('Search the guide', 'xylophone');

  expect(await screen.findByText('Nothing for “xylophone”')).toBeVisible();
});

test('night red covers the tab bar and hides the status bar', async () => {
  await renderNightRedGuide();

  expect(screen.getByText('Incidents')).toHaveStyle({ color: nightRed.textMuted });
  expect(screen.UNSAFE_getByType(StatusBar).props.hidden).toBe(true);
});

test('another tab keeps the theme of the app', async () => {
  await renderNightRedGuide();

  await pressControl('Incidents', 'tab');

  await waitFor(() => expect(screen.getByText('Guide')).toHaveStyle({ color: light.textMuted }));
});

test('night red for the whole app overrides a light guide', async () => {
  await renderApp({
    url: '/guide',
    async prepareRuntime({ settings }) {
      await settings.setValue(schemeSetting, 'light');
      await settings.setValue(themeSetting, 'nightRed');
    },
  });

  expect(await findHeading('Pocket guide')).toHaveStyle({ color: nightRed.text });
});

test('a bookmark of a section that no longer exists is left out', async () => {
  await renderApp({
    url: '/guide/bookmarks',
    prepareRuntime: ({ settings }) => settings.setValue(bookmarksSetting, ['removed', 'lces']),
  });

  expect(screen.getByRole('button', { name: /^Page/ })).toHaveTextContent(/^LCES/);
});

test('About credits NWCG', async () => {
  await renderApp({ url: '/guide' });

  await pressControl('About this guide');

  expect(await screen.findByText(/January 2025, by the National Wildfire/)).toBeVisible();
});
