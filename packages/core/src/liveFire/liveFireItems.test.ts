import { expect, test } from 'vitest';
import { listOpenAlerts, type WeatherAlert } from './liveFireItems';

const WARNING: WeatherAlert = {
  id: 'warning',
  event: 'Red Flag Warning',
  areaName: '',
  senderName: '',
  description: '',
  instruction: '',
  startsAt: 100,
  endsAt: 200,
};

test('an alert that has ended is left out', () => {
  expect(listOpenAlerts([WARNING], 200)).toEqual([]);
});

test('an alert with no end time stays', () => {
  expect(listOpenAlerts([{ ...WARNING, endsAt: null }], 200)).toHaveLength(1);
});

test('a warning comes before an earlier watch', () => {
  const watch: WeatherAlert = { ...WARNING, event: 'Fire Weather Watch', startsAt: 0 };

  expect(listOpenAlerts([watch, WARNING], 50)).toEqual([WARNING, watch]);
});
