import { lightFormat } from 'date-fns/lightFormat';
import { getSymbolKind, type SymbolKind } from '../../symbols/symbolCatalog';
import { getDocumentTitle, type ExportDocument, type ExportFormat } from './exportDocument';

const KIND_SUFFIXES: Record<SymbolKind, string> = { point: 'pnt', line: 'lin', polygon: 'pol' };

export function toCamelCase(text: string): string {
  const words =
    text
      .normalize('NFD')
      .replace(/[\u0300-\u036f]|['’]/g, '')
      .match(/[a-z\d]+/gi) ?? [];
  return words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join('');
}

/** The NWCG standard name (PMS 936), such as `20260815_1432_Ridge4_CAYNP000084_Event_pnt.kmz`. */
export function getExportFileName(
  exportDocument: ExportDocument,
  format: ExportFormat,
  timeMs: number,
): string {
  const [kind, ...otherKinds] = new Set(
    exportDocument.features.map(({ geometry }) => getSymbolKind(geometry)),
  );
  const parts = [
    lightFormat(timeMs, 'yyyyMMdd_HHmm'),
    toCamelCase(getDocumentTitle(exportDocument)),
    toCamelCase(exportDocument.incident?.number ?? '').toUpperCase(),
    format === 'gpx' ? 'GPS' : 'Event',
    kind && otherKinds.length === 0 ? KIND_SUFFIXES[kind] : '',
  ];
  return `${parts.filter(Boolean).join('_')}.${format}`;
}
