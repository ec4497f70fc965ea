import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Collection } from './database/collection';
import type { DocumentStore } from './database/DocumentStore';

/** A preference of this device. Each feature declares its own. */
export interface Setting<Value> {
  key: string;
  schema: v.GenericSchema<Value>;
  defaultValue: Value;
}

export function defineSetting<Value>(
  key: string,
  schema: v.GenericSchema<Value>,
  defaultValue: NoInfer<Value>,
): Setting<Value> {
  return { key, schema, defaultValue };
}

const settingCollection: Collection<{ key: string; value: unknown }> = {
  name: 'settings',
  getId: (setting) => setting.key,
};

export class SettingsStore {
  private constructor(
    private readonly documents: DocumentStore,
    readonly state: StoreApi<Record<string, unknown>>,
  ) {}

  static async loadSettings(documents: DocumentStore): Promise<SettingsStore> {
    const settings = await documents.readDocuments(settingCollection);
    const valuesByKey = Object.fromEntries(settings.map(({ key, value }) => [key, value]));
    return new SettingsStore(
      documents,
      createStore(() => valuesByKey),
    );
  }

  getValue<Value>({ key, schema, defaultValue }: Setting<Value>): Value {
    const value = this.state.getState()[key];
    return v.is(schema, value) ? value : defaultValue;
  }

  /** Takes effect at once, and resolves when the value is stored. */
  setValue<Value>({ key }: Setting<Value>, value: NoInfer<Value>): Promise<void> {
    this.state.setState({ [key]: value });
    return this.documents.writeBatch((batch) =>
      batch.putDocument(settingCollection, { key, value }),
    );
  }
}
