import { getRandomValues } from 'node:crypto';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import logger from '@nozbe/watermelondb/utils/common/logger';
import { createIdGenerator } from '@wildland/core/model/ids';
import { systemClock } from '@wildland/core/time/clock';
import { TestNetwork } from '../../../../../test/support/TestNetwork';
import type { SecureStorage } from '../../services/SecureStorage';
import { replaceLokiRows } from '../database/replaceLokiRows';
import { databaseSchema, type DatabaseDriver } from '../database/schema';

logger.silence();

export function createMemoryDriver(): DatabaseDriver {
  const adapter = new LokiJSAdapter({
    schema: databaseSchema,
    useWebWorker: false,
    useIncrementalIndexedDB: false,
    extraLokiOptions: { autosave: false },
  });
  return { adapter, replaceRows: replaceLokiRows };
}

function createMemoryStorage(): SecureStorage {
  const valuesByKey = new Map<string, string>();
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => void valuesByKey.set(key, value),
    removeItem: async (key) => void valuesByKey.delete(key),
  };
}

/** One device's storage and network. Opening a data layer on them again is a restart. */
export function createDataServices(apiUrl: string) {
  const driver = createMemoryDriver();
  return {
    apiUrl,
    clock: systemClock,
    generateId: createIdGenerator(getRandomValues),
    network: new TestNetwork(),
    openDatabaseDriver: async () => driver,
    secureStorage: createMemoryStorage(),
  };
}
