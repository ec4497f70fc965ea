import { EXPORT_FORMATS, type ExportFormat } from '@wildland/core/formats/export/exportDocument';
import * as v from 'valibot';
import { defineSetting } from '../../data/SettingsStore';

export const exportFormatSetting = defineSetting('exportFormat', v.picklist(EXPORT_FORMATS), 'kmz');

export const FORMAT_DETAILS: Record<
  ExportFormat,
  { label: string; mimeType: string; description: string }
> = {
  kmz: {
    label: 'KMZ',
    mimeType: 'application/vnd.google-earth.kmz',
    description: 'For Avenza, ATAK and Google Earth, with symbols.',
  },
  kml: {
    label: 'KML',
    mimeType: 'application/vnd.google-earth.kml+xml',
    description: 'For most map apps. Symbols show as plain pins.',
  },
  gpx: {
    label: 'GPX',
    mimeType: 'application/gpx+xml',
    description: 'For GPS units and watches. Polygons become tracks.',
  },
  geojson: {
    label: 'GeoJSON',
    mimeType: 'application/geo+json',
    description: 'For GIS and CalTopo, with NWCG Event attributes.',
  },
  csv: {
    label: 'CSV',
    mimeType: 'text/csv',
    description: 'For spreadsheets, with one row for each feature.',
  },
};
