import type { ImportedPdf } from '@wildland/core/pdf/importedPdf';
import type { Collection } from '../../data/database/collection';
import type { Runtime } from '../../runtime/runtime';
import type { Services } from '../../services/Services';

export interface PdfContext extends Pick<Runtime, 'clock' | 'documents' | 'generateId'> {
  services: Pick<Services, 'fileStore' | 'pdfRasterizer'>;
}

export const importedPdfCollection: Collection<ImportedPdf> = {
  name: 'importedPdfs',
  getId: (pdf) => pdf.id,
};

/** Reads and writes in one batch, so that progress and the user's changes cannot undo each other. */
export function updatePdf(
  { documents }: PdfContext,
  pdfId: string,
  getChanges: (pdf: ImportedPdf) => Partial<ImportedPdf>,
): Promise<void> {
  return documents.writeBatch(async (batch) => {
    const pdf = await documents.readDocument(importedPdfCollection, pdfId);
    if (pdf) batch.putDocument(importedPdfCollection, { ...pdf, ...getChanges(pdf) });
  });
}
