import type { ImportedPdf } from '@wildland/core/pdf/importedPdf';
import { formatPdfShift } from '@wildland/core/pdf/pdfLabels';
import { getFileSizeQuantity } from '@wildland/core/units/fileSize';
import { formatCount, formatQuantity } from '@wildland/core/units/quantities';
import { joinDetails } from '../../ui/joinDetails';

export function describePdf({
  fileName,
  pageLayouts,
  sizeBytes,
}: Pick<ImportedPdf, 'fileName' | 'pageLayouts' | 'sizeBytes'>): string {
  return joinDetails(
    formatPdfShift(fileName),
    formatCount(pageLayouts.length, 'page'),
    formatQuantity(getFileSizeQuantity(sizeBytes)),
  );
}
