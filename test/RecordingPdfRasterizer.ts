import type { PdfRasterizer } from '@wildland/app/src/services/PdfRasterizer';
import type { RasterRequest } from '@wildland/core/pdf/rasterRequest';

/** Draws nothing, because pdf.js needs a browser. */
export class RecordingPdfRasterizer implements PdfRasterizer {
  readonly requests: RasterRequest[] = [];
  openSessionCount = 0;
  /** Requests fail once this many have succeeded. */
  maxRequestCount = Infinity;
  /** The same limit for each session. */
  maxSessionRequestCount = Infinity;

  openPdf = () => {
    this.openSessionCount += 1;
    const sessionLimit = this.requests.length + this.maxSessionRequestCount;
    return {
      renderImages: async (request: RasterRequest) => {
        if (this.requests.length >= Math.min(this.maxRequestCount, sessionLimit))
          throw new Error('Out of memory');
        this.requests.push(request);
      },
      closePdf: () => void (this.openSessionCount -= 1),
    };
  };
}
