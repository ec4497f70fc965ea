import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { pressControl, renderApp } from '../../testing/renderApp';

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

  for (const title of ['One map for the crew', 'Works without signal', 'The pocket guide, free']) {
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
