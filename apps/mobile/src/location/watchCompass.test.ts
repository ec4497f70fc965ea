import { watchHeadingAsync } from 'expo-location';
import { getOrientationAsync, Orientation } from 'expo-screen-orientation';
import { watchCompass } from './watchCompass';

jest.mock('expo-location');
jest.mock('expo-screen-orientation');

function readCompass(sensorReading, orientation = Orientation.PORTRAIT_UP) {
  getOrientationAsync.mockResolvedValue(orientation);
  watchHeadingAsync.mockImplementation(async (callback) => callback(sensorReading));
  return new Promise((resolve) => watchCompass(resolve));
}

test.each([
  [1, true],
  [2, false],
])('compass accuracy %d needs calibration: %s', async (accuracy, needsCalibration) => {
  expect(await readCompass({ magHeading: 80, accuracy })).toEqual({
    magneticHeadingDeg: 80,
    needsCalibration,
  });
});

test.each([
  ['left', Orientation.LANDSCAPE_RIGHT, 270],
  ['right', Orientation.LANDSCAPE_LEFT, 90],
])(
  'a user facing north reads north with the top of the phone to the %s',
  async (_side, orientation, magHeading) => {
    const reading = await readCompass({ magHeading, accuracy: 3 }, orientation);

    expect(reading.magneticHeadingDeg).toBe(0);
  },
);
