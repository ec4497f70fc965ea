import type { RasterRequest } from '@wildland/core/pdf/rasterRequest';
import type { ComponentType } from 'react';

/** An open PDF. It takes one request at a time. */
export interface PdfSession {
  /** Saves each of `request.images` in the file store, as a JPEG or PNG image. */
  renderImages: (request: RasterRequest) => Promise<void>;
  /** Releases the PDF's memory. Call it when no request is running. */
  closePdf: () => void;
}

export interface PdfRasterizer {
  /** `path` is in the file store. If the PDF cannot be opened, `renderImages` rejects. */
  openPdf: (path: string) => PdfSession;
  /** Must be mounted for sessions to run. */
  Host?: ComponentType;
}
