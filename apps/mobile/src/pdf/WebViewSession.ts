import type { RasterRequest } from '@wildland/core/pdf/rasterRequest';
import { File } from 'expo-file-system';
import { readAsStringAsync, writeAsStringAsync } from 'expo-file-system/legacy';
import { fileStore } from '../offline/fileStore';

const CHUNK_SIZE_BYTES = 768 * 1024;

/** What the WebView calls. Values cross the bridge as JSON, so bytes are base64. */
export interface WebViewActions {
  /** Resolves to null past the end of the PDF. */
  readChunk: (chunkIndex: number) => Promise<string | null>;
  waitForRequest: () => Promise<RasterRequest>;
  saveImage: (path: string, base64: string) => Promise<void>;
  completeRequest: () => Promise<void>;
  failSession: (reason: string) => void;
}

interface PendingRequest {
  request: RasterRequest;
  resolve: () => void;
  reject: (error: Error) => void;
}

/** The app's end of one `PdfWebView`. Native code converts base64, off the JavaScript thread. */
export class WebViewSession {
  private pendingRequest: PendingRequest | null = null;
  private deliverRequest: ((request: RasterRequest) => void) | null = null;
  private failure: Error | null = null;

  constructor(private readonly pdfPath: string) {}

  readonly actions: WebViewActions = {
    readChunk: async (chunkIndex) => {
      const position = chunkIndex * CHUNK_SIZE_BYTES;
      const sizeBytes = (await fileStore.getFileSize(this.pdfPath)) ?? 0;
      if (position >= sizeBytes) return null;
      const length = Math.min(CHUNK_SIZE_BYTES, sizeBytes - position);
      return readAsStringAsync(fileStore.getMapUrl(this.pdfPath), {
        encoding: 'base64',
        position,
        length,
      });
    },

    waitForRequest: () =>
      new Promise((resolve) => {
        if (this.pendingRequest) resolve(this.pendingRequest.request);
        else this.deliverRequest = resolve;
      }),

    saveImage: async (path, base64) => {
      const uri = fileStore.getMapUrl(path);
      new File(uri).parentDirectory.create({ intermediates: true, idempotent: true });
      await writeAsStringAsync(uri, base64, { encoding: 'base64' });
    },

    completeRequest: () => {
      this.pendingRequest?.resolve();
      this.pendingRequest = null;
      return Promise.resolve();
    },

    failSession: (reason) => {
      this.failure = new Error(`Rasterizing ${this.pdfPath} failed: ${reason}`);
      this.pendingRequest?.reject(this.failure);
      this.pendingRequest = null;
    },
  };

  renderImages = (request: RasterRequest): Promise<void> => {
    if (this.failure) return Promise.reject(this.failure);
    return new Promise((resolve, reject) => {
      this.pendingRequest = { request, resolve, reject };
      this.deliverRequest?.(request);
      this.deliverRequest = null;
    });
  };
}
