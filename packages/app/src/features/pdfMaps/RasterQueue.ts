import { findPendingPage, getPdfDirectory, getPdfSourcePath } from '@wildland/core/pdf/importedPdf';
import type { RasterPage } from '@wildland/core/pdf/rasterPage';
import { createStore } from 'zustand/vanilla';
import type { PdfSession } from '../../services/PdfRasterizer';
import { importedPdfCollection, updatePdf, type PdfContext } from './pdfCollection';

/**
 * Rasterizes PDF maps one step at a time and records each step, so a restart loses at most one. It
 * also erases deleted maps, between steps, so that no tile is written after its directory is gone.
 */
export class RasterQueue {
  readonly state = createStore<{ failedIds: string[] }>(() => ({ failedIds: [] }));
  private queueTail = Promise.resolve();
  private openPdf: { pdfId: string; session: PdfSession } | null = null;
  private hasSessionCompletedStep = false;

  constructor(private readonly context: PdfContext) {}

  /** Resolves when no work is left. It never rejects. */
  runPendingWork(): Promise<void> {
    this.queueTail = this.queueTail
      .then(() => this.runSteps())
      .catch((error: unknown) => console.warn('Processing the stored PDF maps failed', error))
      .finally(() => this.closeSession());
    return this.queueTail;
  }

  retryFailures(): Promise<void> {
    this.state.setState({ failedIds: [] });
    return this.runPendingWork();
  }

  private async runSteps(): Promise<void> {
    for (;;) {
      const pdfs = await this.context.documents.readDocuments(importedPdfCollection);
      for (const { id } of pdfs.filter(({ isDeleted }) => isDeleted)) await this.erasePdf(id);

      const { failedIds } = this.state.getState();
      const pending = findPendingPage(
        pdfs.filter(({ id, isDeleted }) => !isDeleted && !failedIds.includes(id)),
      );
      if (!pending) return;
      await this.runStep(pending.pdfId, pending.page).catch((error: unknown) =>
        this.handleFailure(pending.pdfId, error),
      );
    }
  }

  /** The system can end the rasterizer's process, so a session that has worked is opened again. */
  private handleFailure(pdfId: string, error: unknown): void {
    console.warn(`Rasterizing PDF map ${pdfId} failed`, error);
    const canRetry = this.hasSessionCompletedStep;
    this.closeSession();
    if (!canRetry) this.state.setState(({ failedIds }) => ({ failedIds: [...failedIds, pdfId] }));
  }

  private async runStep(pdfId: string, page: RasterPage): Promise<void> {
    const { buildStepRequest } = await import('@wildland/core/pdf/rasterSteps');
    await this.getSession(pdfId).renderImages(buildStepRequest(pdfId, page));

    const advancedPage = { ...page, completedStepCount: page.completedStepCount + 1 };
    await updatePdf(this.context, pdfId, ({ pages }) => ({
      pages: pages.map((other) => (other.pageIndex === page.pageIndex ? advancedPage : other)),
    }));
    this.hasSessionCompletedStep = true;
  }

  private async erasePdf(pdfId: string): Promise<void> {
    const { documents, services } = this.context;
    await services.fileStore.deleteDirectory(getPdfDirectory(pdfId));
    await documents.writeBatch((batch) => batch.removeDocument(importedPdfCollection, pdfId));
  }

  private getSession(pdfId: string): PdfSession {
    if (this.openPdf?.pdfId === pdfId) return this.openPdf.session;
    this.closeSession();
    const session = this.context.services.pdfRasterizer.openPdf(getPdfSourcePath(pdfId));
    this.openPdf = { pdfId, session };
    return session;
  }

  private closeSession(): void {
    this.openPdf?.session.closePdf();
    this.openPdf = null;
    this.hasSessionCompletedStep = false;
  }
}
