'use dom';

import { BrowserPdf, decodeBase64 } from '@wildland/app/src/features/pdfMaps/browser/BrowserPdf';
import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { WebViewActions } from './WebViewSession';

const CHUNK_SIZE_BYTES = 768 * 1024;

// pdf.js draws between animation frames, which a WebView that nobody sees may not get.
window.requestAnimationFrame = (callback) => window.setTimeout(callback);

async function readPdfBytes({ getSizeBytes, readChunk }: WebViewActions): Promise<Uint8Array> {
  const bytes = new Uint8Array(await getSizeBytes());
  for (let position = 0; position < bytes.length; position += CHUNK_SIZE_BYTES) {
    const length = Math.min(CHUNK_SIZE_BYTES, bytes.length - position);
    bytes.set(decodeBase64(await readChunk(position, length)), position);
  }
  return bytes;
}

async function serveRequests(actions: WebViewActions): Promise<never> {
  // An error in the worker is reported here, and would otherwise leave pdf.js waiting.
  window.addEventListener('error', ({ message }) => actions.failSession(message));
  const pdf = new BrowserPdf(await readPdfBytes(actions));
  for (;;) {
    await pdf.renderImages(await actions.waitForRequest(), actions.saveImage);
    await actions.completeRequest();
  }
}

/** Runs in a WebView of its own, which ends when the component unmounts. */
export default function PdfWebView(actions: WebViewActions & { dom?: DOMProps }): ReactNode {
  const startServing = useEffectEvent(() => {
    serveRequests(actions).catch((error: unknown) => actions.failSession(String(error)));
  });
  useEffect(() => startServing(), []);
  return null;
}
