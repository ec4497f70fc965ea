import type { FeatureFields } from '../../model/feature';

export interface ExportedFeature extends FeatureFields {
  updatedAt: number;
}

export interface ExportDocument {
  /** Null for the personal map. */
  incident: { name: string; number: string } | null;
  features: readonly ExportedFeature[];
}

export const EXPORT_FORMATS = ['kmz', 'kml', 'gpx', 'geojson', 'csv'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export function getDocumentTitle({ incident }: ExportDocument): string {
  return incident?.name ?? 'My map';
}
