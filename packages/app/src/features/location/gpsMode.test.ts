import { expect, test } from 'vitest';
import type { LocationAccess } from '../../services/LocationSource';
import { selectGpsMode, type GpsDemand } from './gpsMode';

const GPS_OFF = { watchesFixes: false, watchesCompass: false, background: null };

function selectMode(demand: Partial<GpsDemand>, access: Partial<LocationAccess> = {}) {
  return selectGpsMode(
    {
      isForeground: true,
      isPositionOnScreen: false,
      sharingIntervalMs: null,
      hasAlertZones: false,
      isGuiding: false,
      isRecording: false,
      ...demand,
    },
    {
      isServiceEnabled: true,
      foreground: 'granted',
      background: 'granted',
      isPrecise: true,
      ...access,
    },
  );
}

test('turns the GPS off when nothing is active', () => {
  expect(selectMode({})).toEqual(GPS_OFF);
});

test('runs no background updates for the map alone', () => {
  expect(selectMode({ isPositionOnScreen: true })).toEqual({
    watchesFixes: true,
    watchesCompass: true,
    background: null,
  });
});

test('turns the GPS off when the map goes to the background', () => {
  expect(selectMode({ isPositionOnScreen: true, isForeground: false })).toEqual(GPS_OFF);
});

test('runs at the shortest interval of the activities and names them all', () => {
  expect(selectMode({ sharingIntervalMs: 120_000, hasAlertZones: true }).background).toEqual({
    intervalMs: 5000,
    description: 'Sharing your location · Proximity alerts',
  });
});

test('runs only recording in the background when "always" is denied', () => {
  const demand = { sharingIntervalMs: 15_000, hasAlertZones: true, isRecording: true };

  expect(selectMode(demand, { background: 'denied' }).background?.description).toBe(
    'Recording a track',
  );
});

test('turns the GPS off when the permission is revoked', () => {
  expect(selectMode({ isRecording: true }, { foreground: 'denied' })).toEqual(GPS_OFF);
});

test('keeps the task registered when location services go off in the background', () => {
  const mode = selectMode({ isRecording: true, isForeground: false }, { isServiceEnabled: false });

  expect(mode.background).not.toBeNull();
});
