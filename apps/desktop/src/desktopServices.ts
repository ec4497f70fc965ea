import { createBackendPurchases } from '@wildland/app/src/features/subscription/backendPurchases';
import { createPaymentBrowser } from '@wildland/app/src/features/subscription/paymentBrowser';
import type { Services } from '@wildland/app/src/services/Services';
import { createIdGenerator } from '@wildland/core/model/ids';
import { systemClock } from '@wildland/core/time/clock';
import { createBrowserStorage } from './browserStorage';
import { DesktopChrome } from './chrome/DesktopChrome';
import { DateInput } from './DateInput';
import { filePicker } from './filePicker';
import { fileStore } from './fileStore';
import { openIndexedDbDriver } from './indexedDbDriver';
import { locationSource } from './locationSource';
import { MapLibreRenderer } from './map/MapLibreRenderer';
import { network } from './network';
import { notifier } from './notifier';
import { pdfRasterizer } from './pdfRasterizer';
import { placeSearch } from './placeSearch';
import { printer } from './printer';
import { shareSheet } from './shareSheet';

interface DesktopOptions {
  apiUrl: string;
  /** Names everything that the app stores in the browser. */
  storageName: string;
}

export function createDesktopServices({ apiUrl, storageName }: DesktopOptions): Services {
  return {
    apiUrl,
    clock: systemClock,
    createPurchases: (api) => createBackendPurchases(api, createPaymentBrowser('desktop')),
    DateInput,
    DesktopChrome,
    filePicker,
    fileStore,
    generateId: createIdGenerator((bytes) => crypto.getRandomValues(bytes)),
    locationSource,
    MapRenderer: MapLibreRenderer,
    nativeStyles: null,
    network,
    notifier,
    openDatabaseDriver: () => openIndexedDbDriver(storageName),
    pdfRasterizer,
    placeSearch,
    printer,
    secureStorage: createBrowserStorage(storageName),
    shareSheet,
  };
}
