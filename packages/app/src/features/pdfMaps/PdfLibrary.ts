import {
  getPdfDirectory,
  getPdfSourcePath,
  type ImportedPdf,
} from '@wildland/core/pdf/importedPdf';
import { getDefaultPdfName } from '@wildland/core/pdf/pdfLabels';
import type { PdfMap } from '@wildland/core/pdf/pdfMap';
import type { PdfMapError } from '@wildland/core/pdf/pdfMapError';
import { planRasterPage } from '@wildland/core/pdf/rasterPage';
import { createSuccess, type Result } from '@wildland/core/result';
import { memoizePerRuntime } from '../../runtime/runtime';
import { importedPdfCollection, updatePdf, type PdfContext } from './pdfCollection';
import { RasterQueue } from './RasterQueue';

interface PdfFile {
  fileName: string;
  bytes: Uint8Array;
}

/** The reader and its libraries load on first use, which keeps them out of app startup. */
export async function readGeoreference(bytes: Uint8Array): Promise<Result<PdfMap, PdfMapError>> {
  const { readPdfMap } = await import('@wildland/core/pdf/readPdfMap');
  return readPdfMap(bytes);
}

/** The PDF maps on this device. */
export class PdfLibrary {
  readonly queue: RasterQueue;

  constructor(private readonly context: PdfContext) {
    this.queue = new RasterQueue(context);
  }

  /**
   * Stores the file and starts to rasterize it. Pass `pdfMap` if the georeference is already read.
   * Rejects, and keeps nothing, when storage fails.
   */
  async addPdf(
    { fileName, bytes }: PdfFile,
    pdfMap?: PdfMap,
  ): Promise<Result<ImportedPdf, PdfMapError>> {
    const georeference = pdfMap ? createSuccess(pdfMap) : await readGeoreference(bytes);
    if (!georeference.ok) return georeference;

    const { clock, documents, generateId, services } = this.context;
    const { createPageProjection } = await import('@wildland/core/pdf/pageProjection');
    const { pageLayouts, pages } = georeference.value;
    const pdf: ImportedPdf = {
      id: generateId(),
      name: getDefaultPdfName(fileName),
      fileName,
      sizeBytes: bytes.length,
      addedAtMs: clock.getTimeMs(),
      opacity: 1,
      isVisible: true,
      isDeleted: false,
      pageLayouts,
      pages: pages.map((page) =>
        planRasterPage(page, createPageProjection(page).toPosition, pages.length),
      ),
    };
    try {
      await services.fileStore.writeFile(getPdfSourcePath(pdf.id), bytes);
      await documents.writeBatch((batch) => batch.putDocument(importedPdfCollection, pdf));
    } catch (error) {
      await services.fileStore.deleteDirectory(getPdfDirectory(pdf.id));
      throw error;
    }
    void this.queue.runPendingWork();
    return createSuccess(pdf);
  }

  changePdf(
    pdfId: string,
    changes: Partial<Pick<ImportedPdf, 'name' | 'opacity' | 'isVisible'>>,
  ): Promise<void> {
    return updatePdf(this.context, pdfId, () => changes);
  }

  async deletePdf(pdfId: string): Promise<void> {
    await updatePdf(this.context, pdfId, () => ({ isDeleted: true }));
    void this.queue.runPendingWork();
  }
}

export const getPdfLibrary = memoizePerRuntime((runtime) => new PdfLibrary(runtime));
