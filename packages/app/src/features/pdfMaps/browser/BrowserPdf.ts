import type { RasterRequest } from '@wildland/core/pdf/rasterRequest';
import {
  getDocument,
  PDFWorker,
  Util,
  type PDFDocumentLoadingTask,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import pdfAssets from '../../../../generated/pdfAssets.json';
import { createCanvas, encodeImage, releaseCanvas } from './canvasImages';
import type { JpegScaleMessage } from './installJpegDecoder';

const WORKER_URL = URL.createObjectURL(
  new Blob([pdfAssets.workerSource], { type: 'text/javascript' }),
);
const BASE64_BY_FILE_NAME: Record<string, string> = pdfAssets.base64ByFileName;

export function decodeBase64(text: string): Uint8Array<ArrayBuffer> {
  const binaryText = atob(text);
  return new Uint8Array(binaryText.length).map((_, index) => binaryText.charCodeAt(index));
}

class EmbeddedDataFactory {
  fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const base64 = BASE64_BY_FILE_NAME[filename];
    return base64
      ? Promise.resolve(decodeBase64(base64))
      : Promise.reject(new Error(`pdfAssets.json has no file ${filename}`));
  }
}

/** Draws a PDF with pdf.js. It needs a DOM: the desktop app's page, or a WebView on the phone. */
export class BrowserPdf {
  private readonly worker = new Worker(WORKER_URL);
  private readonly loadingTask: PDFDocumentLoadingTask;
  private currentPage: PDFPageProxy | null = null;

  constructor(bytes: Uint8Array) {
    this.loadingTask = getDocument({
      data: bytes,
      worker: PDFWorker.create({ port: this.worker }),
      BinaryDataFactory: EmbeddedDataFactory,
      isEvalSupported: false,
      isImageDecoderSupported: true,
    });
  }

  /** Encodes and saves `request.images` one at a time. */
  async renderImages(
    request: RasterRequest,
    saveImage: (path: string, base64: string) => Promise<void>,
  ): Promise<void> {
    const { pageToCanvas, images } = request;
    const page = await this.loadPage(request);
    const canvas = createCanvas(
      Math.max(...images.map(({ leftPx, widthPx }) => leftPx + widthPx)),
      Math.max(...images.map(({ topPx, heightPx }) => topPx + heightPx)),
    );
    // pdf.js applies the viewport's matrix first, which `transform` therefore undoes.
    const viewport = page.getViewport({ scale: Math.hypot(pageToCanvas[0], pageToCanvas[1]) });
    const transform = Util.transform(pageToCanvas, Util.inverseTransform(viewport.transform));
    try {
      await page.render({ canvas, viewport, transform }).promise;
      for (const image of images) await saveImage(image.path, encodeImage(canvas, request, image));
    } finally {
      releaseCanvas(canvas);
    }
  }

  async closePdf(): Promise<void> {
    await this.loadingTask.destroy();
    this.worker.terminate();
  }

  /** Only one page at a time keeps its parsed content and decoded images. */
  private async loadPage({ pageIndex, jpegScale }: RasterRequest): Promise<PDFPageProxy> {
    this.worker.postMessage({ jpegScale } satisfies JpegScaleMessage);
    const pdf = await this.loadingTask.promise;
    const page = await pdf.getPage(pageIndex + 1);
    if (page !== this.currentPage) this.currentPage?.cleanup();
    this.currentPage = page;
    return page;
  }
}
