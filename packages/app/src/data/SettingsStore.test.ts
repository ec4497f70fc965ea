import * as v from 'valibot';
import { expect, test } from 'vitest';
import { DocumentStore } from './database/DocumentStore';
import { defineSetting, SettingsStore } from './SettingsStore';
import { createMemoryDriver } from './testing/dataServices';

const unitSetting = defineSetting('units', v.picklist(['us', 'metric']), 'us');

test('a value survives a restart', async () => {
  const driver = createMemoryDriver();
  const settings = await SettingsStore.loadSettings(new DocumentStore(driver));
  await settings.setValue(unitSetting, 'metric');

  const reloadedSettings = await SettingsStore.loadSettings(new DocumentStore(driver));

  expect(reloadedSettings.getValue(unitSetting)).toBe('metric');
});

test('a stored value that the schema refuses reads as the default', async () => {
  const settings = await SettingsStore.loadSettings(new DocumentStore(createMemoryDriver()));

  await settings.setValue(unitSetting, 'nautical');

  expect(settings.getValue(unitSetting)).toBe('us');
});
