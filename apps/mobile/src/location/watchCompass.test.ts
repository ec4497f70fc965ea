import * as Device from 'expo-device';
import { watchHeadingAsync } from 'expo-location';
import { getOrientationAsync, Orientation } from 'expo-screen-orientation';
import { DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';
import { watchCompass } from './watchCompass';

jest.mock('expo-device', () => ({ __esModule: true, deviceType: 1, DeviceType: { TABLET: 2 } }));
jest.mock('expo-location');
jest.mock('expo-screen-orientation');
jest.mock('expo-sensors', () => ({
  DeviceMotion: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

afterEach(() => jest.restoreAllMocks());

async function startCompass(orientation = Orientation.PORTRAIT_UP) {
  getOrientationAsync.mockResolvedValue(orientation);
  watchHeadingAsync.mockResolvedValue({ remove: jest.fn() });
  const listener = jest.fn();
  const onError = jest.fn();
  const unsubscribe = await watchCompass(listener, onError);
  const [onHeading, onNativeError] = watchHeadingAsync.mock.lastCall;

  /** Resolves to the reading that the listener receives, if any. */
  async function emitHeading(magHeading: number, accuracy = 3) {
    onHeading({ magHeading, accuracy });
    await new Promise(setImmediate);
    return listener.mock.lastCall?.[0];
  }

  return { emitHeading, onError, onNativeError, unsubscribe };
}

test.each([
  [1, true],
  [2, false],
])('compass accuracy %d needs calibration: %s', async (accuracy, needsCalibration) => {
  const { emitHeading } = await startCompass();

  expect(await emitHeading(80, accuracy)).toEqual({ magneticHeadingDeg: 80, needsCalibration });
});

test.each([
  ['left', Orientation.LANDSCAPE_RIGHT, 270],
  ['right', Orientation.LANDSCAPE_LEFT, 90],
])(
  'a user facing north reads north with the top of the phone to the %s',
  async (_side, orientation, magHeading) => {
    const { emitHeading } = await startCompass(orientation);

    expect(await emitHeading(magHeading)).toMatchObject({ magneticHeadingDeg: 0 });
  },
);

test.each([
  ['landscape', Orientation.LANDSCAPE_RIGHT, 0, 0],
  ['portrait', Orientation.PORTRAIT_UP, -90, 90],
])(
  'a user facing north reads north in %s on an Android tablet whose top is a long edge',
  async (_name, orientation, rotationDeg, magHeading) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.replaceProperty(Device, 'deviceType', Device.DeviceType.TABLET);
    const { emitHeading } = await startCompass(orientation);

    DeviceMotion.addListener.mock.lastCall[0]({ orientation: rotationDeg });

    expect(await emitHeading(magHeading)).toMatchObject({ magneticHeadingDeg: 0 });
  },
);

test('drops a reading that is pending when it is unsubscribed', async () => {
  const { emitHeading, unsubscribe } = await startCompass();

  const reading = emitHeading(80);
  unsubscribe();

  expect(await reading).toBeUndefined();
});

test('reports the error that ends the readings on iOS', async () => {
  const { onError, onNativeError } = await startCompass();

  onNativeError('kCLErrorHeadingFailure');

  expect(onError).toHaveBeenCalled();
});
