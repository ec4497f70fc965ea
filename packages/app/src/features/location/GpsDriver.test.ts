import { expect, test, vi } from 'vitest';
import { GpsDriver } from './GpsDriver';

const MAP_MODE = { watchesFixes: true, watchesCompass: true, background: null };
const RECORDING_MODE = { ...MAP_MODE, background: { intervalMs: 3000, description: 'Recording' } };

function createDriver() {
  const source = {
    watchFixes: vi.fn().mockResolvedValue(vi.fn()),
    watchCompass: vi.fn().mockResolvedValue(vi.fn()),
    background: { startUpdates: vi.fn(), stopUpdates: vi.fn() },
  };
  const onCompassReading = vi.fn();
  const driver = new GpsDriver(source, { onFix: vi.fn(), onCompassReading });
  return { source, driver, onCompassReading };
}

test('keeps a working subscription', async () => {
  const { source, driver } = createDriver();
  await driver.applyMode(MAP_MODE, true);

  await driver.applyMode(MAP_MODE, true);

  expect(source.watchFixes).toHaveBeenCalledOnce();
});

test.each(['watchFixes', 'watchCompass'])('calls %s again after its error', async (methodName) => {
  const { source, driver } = createDriver();
  await driver.applyMode(MAP_MODE, true);
  const [, onError] = source[methodName].mock.lastCall;

  onError();
  await driver.applyMode(MAP_MODE, true);

  expect(source[methodName]).toHaveBeenCalledTimes(2);
});

test('clears the reading as soon as the compass fails', async () => {
  const { source, driver, onCompassReading } = createDriver();
  await driver.applyMode(MAP_MODE, true);
  const [, onError] = source.watchCompass.mock.lastCall;

  onError();

  expect(onCompassReading).toHaveBeenCalledExactlyOnceWith(null);
});

test('defers the start of background updates until the app is in the foreground', async () => {
  const { source, driver } = createDriver();

  await driver.applyMode(RECORDING_MODE, false);
  expect(source.background.startUpdates).not.toHaveBeenCalled();

  await driver.applyMode(RECORDING_MODE, true);
  expect(source.background.startUpdates).toHaveBeenCalledOnce();
});
