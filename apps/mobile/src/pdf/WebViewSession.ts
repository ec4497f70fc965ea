import type { RasterRequest } from '@wildland/core/pdf/rasterRequest';
import { systemClock } from '@wildland/core/time/clock';
import { File } from 'expo-file-system';
import { readAsStringAsync, writeAsStringAsync } from 'expo-file-system/legacy';
import { fileStore } from '../offline/fileStore';

const LOAD_TIMEOUT_MS = 60_000;

/** What the WebView calls. Values cross the bridge as JSON, so bytes are base64. */
export interface WebViewActions {
  /** The first call of a page that has loaded. */
  getSizeBytes: () => Promise<number>;
  readChunk: (position: number, length: number) => Promise<string>;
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

  // The WebView has no event for a page that fails to load.
  readonly cancelLoadTimeout = systemClock.setTimer(
    () => this.actions.failSession(`the WebView did not load within ${LOAD_TIMEOUT_MS} ms`),
    LOAD_TIMEOUT_MS,
  );

  constructor(private readonly pdfPath: string) {}

  readonly actions: WebViewActions = {
    getSizeBytes: async () => {
      this.cancelLoadTimeout();
      const sizeBytes = await fileStore.getFileSize(this.pdfPath);
      if (sizeBytes === null) throw new Error(`No PDF is stored at ${this.pdfPath}`);
      return sizeBytes;
    },

    readChunk: (position, length) =>
      readAsStringAsync(fileStore.getMapUrl(this.pdfPath), {
        encoding: 'base64',
        position,
        length,
      }),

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
