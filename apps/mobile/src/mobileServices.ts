import { createBackendPurchases } from '@wildland/app/src/features/subscription/backendPurchases';
import { createPaymentBrowser } from '@wildland/app/src/features/subscription/paymentBrowser';
import type { Services } from '@wildland/app/src/services/Services';
import { createIdGenerator } from '@wildland/core/model/ids';
import { systemClock } from '@wildland/core/time/clock';
import { getRandomValues } from 'expo-crypto';
import { getApiUrl, getMapboxToken } from './buildSettings';
import { DateInput } from './DateInput';
import { createFilePicker } from './files/filePicker';
import { shareSheet } from './files/shareSheet';
import { locationSource } from './location/locationSource';
import { createMapRenderer } from './map/createMapRenderer';
import { network } from './network/network';
import { notifier } from './notifications/notifier';
import { fileStore } from './offline/fileStore';
import { mapboxStyles } from './offline/mapboxStyles';
import { pdfRasterizer } from './pdf/pdfRasterizer';
import { printer } from './pdf/printer';
import { placeSearch } from './placeSearch';
import { secureStorage } from './secureStorage';
import { openSqliteDriver } from './sqliteDriver';

export function createMobileServices(): Services {
  return {
    apiUrl: getApiUrl(),
    clock: systemClock,
    createPurchases: (api) => createBackendPurchases(api, createPaymentBrowser('phone')),
    DateInput,
    filePicker: createFilePicker(),
    fileStore,
    generateId: createIdGenerator(getRandomValues),
    locationSource,
    MapRenderer: createMapRenderer(getMapboxToken()),
    nativeStyles: mapboxStyles,
    network,
    notifier,
    openDatabaseDriver: openSqliteDriver,
    pdfRasterizer,
    placeSearch,
    printer,
    secureStorage,
    shareSheet,
  };
}
