import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, ScrollView } from 'react-native';
import { pressControl, renderApp } from '../../../testing/renderApp';
import { FONT_FAMILIES } from '../../../ui/tokens';
import { SectionBlocks } from './SectionBlocks';

const BLOCK_HEIGHT = 100;

/** Jest performs no layout. Returns the offset that the reader then scrolls to. */
function layOutBlocks(): number {
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  screen.UNSAFE_getByType(SectionBlocks).children.forEach((block, index) => {
    fireEvent(block, 'layout', { nativeEvent: { layout: { y: index * BLOCK_HEIGHT } } });
  });
  return scrollTo.mock.lastCall[0].y;
}

function scrollReaderTo(y: number) {
  fireEvent.scroll(screen.UNSAFE_getByType(SectionBlocks), {
    nativeEvent: {
      contentOffset: { y },
      contentSize: { height: 3000 },
      layoutMeasurement: { height: 800 },
    },
  });
}

async function renderCheckedChecklist() {
  const app = await renderApp({ url: '/guide/sizeup-report' });
  await pressControl(/^Weather/, 'checkbox');
  await screen.findByText('1 of 12 checked · just now');
  return app;
}

test('a check survives a restart', async () => {
  const { restartApp } = await renderCheckedChecklist();

  await restartApp('/guide/sizeup-report');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/^Weather/);
});

test('Reset clears the checks', async () => {
  await renderCheckedChecklist();

  await pressControl('Reset');

  expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
});

test('Undo restores the checks after a reset', async () => {
  await renderCheckedChecklist();
  await pressControl('Reset');

  await pressControl('Undo');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/^Weather/);
});

test('a bookmark survives a restart', async () => {
  const { restartApp } = await renderApp({ url: '/guide/cpr' });
  await pressControl('Bookmark');

  await restartApp('/guide/cpr');

  expect(screen.getByRole('button', { name: 'Bookmark' })).toBeSelected();
});

test('the last section reopens at its reading position after a restart', async () => {
  const { restartApp } = await renderApp({ url: '/guide/lces' });
  layOutBlocks();
  scrollReaderTo(952);

  await restartApp('/guide');
  await pressControl('LCES');
  await screen.findByRole('button', { name: 'Bookmark' });

  expect(layOutBlocks()).toBe(952);
});

test('a section that was read to its end reopens at its top', async () => {
  const { restartApp } = await renderApp({ url: '/guide/lces' });
  layOutBlocks();
  scrollReaderTo(2200);

  await restartApp('/guide/lces');

  expect(layOutBlocks()).toBe(0);
});

test('Next opens the following section', async () => {
  await renderApp({ url: '/guide/lces' });

  await pressControl('Next');

  expect(await screen.findByRole('heading', { name: 'Safety Zones' })).toBeVisible();
});

test('a page reference opens that page', async () => {
  await renderApp({ url: '/guide/patient-assessment' });

  await pressControl('page 111', 'link');

  expect(await screen.findByRole('heading', { name: 'CPR' })).toBeVisible();
});

test('a phone number opens the dialer', async () => {
  jest.mocked(Linking.openURL).mockResolvedValueOnce(true);
  await renderApp({ url: '/guide/hazmat-isolation-distances' });

  await pressControl('1-800-424-9300', 'link');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+18004249300');
});

test('a device that cannot dial says so', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));
  await renderApp({ url: '/guide/hazmat-isolation-distances' });

  await pressControl('1-800-424-9300', 'link');

  expect(await screen.findByText('This device couldn’t open 1-800-424-9300.')).toBeVisible();
});

test('a screen reader hears each table value with its column', async () => {
  await renderApp({ url: '/guide/phonetic-alphabet' });

  expect(
    screen.getByLabelText(/^Letter: B; Law enforcement: Boy; International: Bravo$/i),
  ).toBeVisible();
});

test('a figure zooms without a pinch', async () => {
  await renderApp({ url: '/guide/one-way-helispot' });
  await pressControl(/^Enlarge/);
  const zoomTo = jest.spyOn(screen.UNSAFE_getByType(ReactNativeZoomableView).instance, 'zoomTo');

  await pressControl('Zoom in');

  expect(zoomTo).toHaveBeenCalledWith(2);
});

test('a drawing passes a bundled font to the native view', async () => {
  await renderApp({ url: '/guide/hazmat-classification' });

  const fonts = screen.UNSAFE_getAllByType('RNSVGGroup').map(({ props }) => props.font);

  expect(fonts).toContainEqual({ fontFamily: FONT_FAMILIES.medium, textAnchor: 'middle' });
});

test('an unknown section shows the not-found screen', async () => {
  await renderApp({ url: '/guide/unknown' });

  expect(screen.getByRole('heading', { name: 'Not found' })).toBeVisible();
});
