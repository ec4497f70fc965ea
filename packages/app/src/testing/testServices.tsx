import { MemoryFileStore } from '@wildland/core/testing/MemoryFileStore';
import { systemClock } from '@wildland/core/time/clock';
import { TextInput } from 'react-native';
import { createFakePurchases } from '../../../../dev/fakePurchases';
import { SimulatedLocationSource } from '../../../../dev/SimulatedLocationSource';
import { FakeFilePicker } from '../../../../test/FakeFilePicker';
import { createFakePlaceSearch } from '../../../../test/fakePlaceSearch';
import { RecordingNotifier } from '../../../../test/RecordingNotifier';
import { RecordingPdfRasterizer } from '../../../../test/RecordingPdfRasterizer';
import { RecordingPrinter } from '../../../../test/RecordingPrinter';
import { RecordingShareSheet } from '../../../../test/RecordingShareSheet';
import { TestClient } from '../../../../test/support/TestClient';
import { createDataServices } from '../data/testing/dataServices';
import type { DateInputProps } from '../services/DateInput';

/** Arranges and inspects the state of the real backend that screen tests run against. */
export const server = new TestClient(process.env.TEST_SERVER_URL, systemClock);

function DateInput({ label, value, onChange }: DateInputProps) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

/** The `Services` of one test device, apart from the map renderer. */
export function createTestServices() {
  return {
    ...createDataServices(server.url),
    createPurchases: createFakePurchases,
    DateInput,
    filePicker: new FakeFilePicker(),
    fileStore: new MemoryFileStore(),
    locationSource: new SimulatedLocationSource(systemClock),
    nativeStyles: null,
    notifier: new RecordingNotifier(),
    pdfRasterizer: new RecordingPdfRasterizer(),
    placeSearch: createFakePlaceSearch(),
    printer: new RecordingPrinter(),
    shareSheet: new RecordingShareSheet(),
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
