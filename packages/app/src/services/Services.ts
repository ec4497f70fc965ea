import type { ComponentType } from 'react';
import type { DataServices } from '../data/dataLayer';
import type { DateInputProps } from './DateInput';
import type { LocationSource } from './LocationSource';
import type { MapRendererProps } from './MapRenderer';

/** Everything that differs between the phone, the desktop and tests. Each entry point builds one. */
export interface Services extends DataServices {
  DateInput: ComponentType<DateInputProps>;
  MapRenderer: ComponentType<MapRendererProps>;
  locationSource: LocationSource;
}
