import type { ExportDocument, ExportFormat } from '@wildland/core/formats/export/exportDocument';
import { getExportFileName } from '@wildland/core/formats/export/exportFileName';
import type { TaskOptions } from '@wildland/core/time/task';
import symbolImages from '../../../generated/symbolImages.json';
import type { ShareSheet } from '../../services/ShareSheet';
import { FORMAT_DETAILS } from './exportFormats';

/** Writes the file and opens the share sheet. The writers load on first use. */
export async function shareExport(
  exportDocument: ExportDocument,
  format: ExportFormat,
  { shareSheet, ...options }: TaskOptions & { shareSheet: ShareSheet },
): Promise<void> {
  const { exportFeatures } = await import('@wildland/core/formats/export/exportFeatures');
  await shareSheet.shareFile({
    name: getExportFileName(exportDocument, format, options.clock.getTimeMs()),
    mimeType: FORMAT_DETAILS[format].mimeType,
    bytes: await exportFeatures(exportDocument, format, { ...options, symbolImages }),
  });
}
