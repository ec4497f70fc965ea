import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { pressControl, renderApp } from '../../testing/renderApp';

describe('onboarding', () => {
  function renderFirstLaunch(url = '/') {
    return renderApp({ url, isFirstLaunch: true });
  }

  test('Skip leads to the map, also after a restart', async () => {
    const { restartApp } = await renderFirstLaunch();

    await pressControl('Skip');
    await screen.findByRole('heading', { name: 'My map' });
    await restartApp();

    expect(await screen.findByRole('heading', { name: 'My map' })).toBeOnTheScreen();
  });

  test('asks for location after three pages, and a refusal still leads to the map', async () => {
    const { services } = await renderFirstLaunch();
    const requestPermission = jest
      .spyOn(services.locationSource, 'requestPermission')
      .mockResolvedValue();
    jest.spyOn(services.locationSource, 'getAccess').mockResolvedValue({
      isServiceEnabled: true,
      foreground: 'denied',
      background: 'denied',
      isPrecise: true,
    });

    for (const title of [
      'One map for the crew',
      'Works without signal',
      'The pocket guide, free',
    ]) {
      await screen.findByRole('heading', { name: title });
      await pressControl('Next');
    }
    await pressControl('Continue');

    expect(await screen.findByRole('heading', { name: 'My map' })).toBeOnTheScreen();
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  if (Platform.OS === 'android') {
    test('the Back button returns to the previous page', async () => {
      const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
      await renderFirstLaunch();
      await pressControl('Next');

      await act(async () => addEventListener.mock.lastCall[1]());

      expect(screen.getByRole('heading', { name: 'One map for the crew' })).toBeOnTheScreen();
    });
  }

  test('does not cover an invite link', async () => {
    await renderFirstLaunch('/join?code=K7QM4XHP');

    expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('K7QM 4XHP');
  });
});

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
