import { HOUR_MS } from '@wildland/core/time/durations';
import { useState } from 'react';
import * as v from 'valibot';
import { defineSetting, type Setting } from '../../data/SettingsStore';
import { useRuntime } from '../../runtime/useRuntime';
import { useSetting } from '../../runtime/useSetting';

/** Older input describes other conditions or another site, so a calculator opens without it. */
const DRAFT_LIFETIME_MS = HOUR_MS / 2;

type DraftSetting<Values> = Setting<{ values: Partial<Values>; updatedAt: number }>;

export function defineDraftSetting<Values>(
  key: string,
  valuesSchema: v.GenericSchema<Partial<Values>>,
): DraftSetting<Values> {
  const schema = v.object({ values: valuesSchema, updatedAt: v.number() });
  return defineSetting(key, schema as DraftSetting<Values>['schema'], { values: {}, updatedAt: 0 });
}

interface ToolDraft<Values> {
  values: Partial<Values>;
  updateValues: (changes: Partial<Values>) => void;
  replaceValues: (values: Partial<Values>) => void;
}

/** A calculator's input, which survives leaving its screen. It never expires while on screen. */
export function useToolDraft<Values>(setting: DraftSetting<Values>): ToolDraft<Values> {
  const { clock } = useRuntime();
  const [draft, setDraft] = useSetting(setting);
  const [expiredDraft] = useState(() =>
    clock.getTimeMs() - draft.updatedAt >= DRAFT_LIFETIME_MS ? draft : null,
  );
  const { values } = draft === expiredDraft ? setting.defaultValue : draft;

  function replaceValues(newValues: Partial<Values>): void {
    setDraft({ values: newValues, updatedAt: clock.getTimeMs() });
  }

  return {
    values,
    replaceValues,
    updateValues: (changes) => replaceValues({ ...values, ...changes }),
  };
}
