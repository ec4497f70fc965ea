import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { Setting } from '../data/SettingsStore';
import { useFeedback } from '../ui/feedback/useFeedback';
import { useRuntime } from './useRuntime';

export function useSettingValue<Value>(setting: Setting<Value>): Value {
  const { settings } = useRuntime();
  return useStore(settings.state, () => settings.getValue(setting));
}

/** Like `useState`, for a value that survives a restart. */
export function useSetting<Value>(setting: Setting<Value>): [Value, (value: Value) => void] {
  const { settings } = useRuntime();
  const { showSaveError } = useFeedback();
  const value = useSettingValue(setting);
  const setValue = useCallback(
    (newValue: Value) => void settings.setValue(setting, newValue).catch(showSaveError),
    [settings, setting, showSaveError],
  );
  return [value, setValue];
}
