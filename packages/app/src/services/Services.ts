import type { FileStore } from '@wildland/core/files/FileStore';
import type { PlaceSearch } from '@wildland/core/places/placeSearch';
import type { ComponentType } from 'react';
import type { ApiClient } from '../data/api/ApiClient';
import type { DataServices } from '../data/dataLayer';
import type { DateInputProps } from './DateInput';
import type { FilePicker } from './FilePicker';
import type { LocationSource } from './LocationSource';
import type { MapRendererProps } from './MapRenderer';
import type { NativeStyles } from './NativeStyles';
import type { Notifier } from './Notifier';
import type { PdfRasterizer } from './PdfRasterizer';
import type { Printer } from './Printer';
import type { Purchases } from './Purchases';
import type { ShareSheet } from './ShareSheet';

/** Everything that differs between the phone, the desktop and tests. Each entry point builds one. */
export interface Services extends DataServices {
  DateInput: ComponentType<DateInputProps>;
  /** Rendered with every screen, inside the theme. The phone has none. */
  DesktopChrome?: ComponentType;
  MapRenderer: ComponentType<MapRendererProps>;
  createPurchases: (api: ApiClient) => Purchases;
  filePicker: FilePicker;
  fileStore: FileStore;
  locationSource: LocationSource;
  nativeStyles: NativeStyles | null;
  notifier: Notifier;
  pdfRasterizer: PdfRasterizer;
  placeSearch: PlaceSearch;
  printer: Printer;
  shareSheet: ShareSheet;
}
