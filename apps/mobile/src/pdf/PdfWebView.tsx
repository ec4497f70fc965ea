'use dom';

import { BrowserPdf, decodeBase64 } from '@wildland/app/src/features/pdfMaps/browser/BrowserPdf';
import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { WebViewActions } from './WebViewSession';

// pdf.js draws between animation frames, which a WebView that nobody sees may not get.
window.requestAnimationFrame = (callback) => window.setTimeout(callback);

async function readPdfBytes({ readChunk }: WebViewActions): Promise<Uint8Array> {
  const chunks: Uint8Array<ArrayBuffer>[] = [];
  for (let chunk = await readChunk(0); chunk; chunk = await readChunk(chunks.length)) {
    chunks.push(decodeBase64(chunk));
  }
  return new Uint8Array(await new Blob(chunks).arrayBuffer());
}

async function serveRequests(actions: WebViewActions): Promise<never> {
  const pdf = new BrowserPdf(await readPdfBytes(actions));
  for (;;) {
    const images = await pdf.renderImages(await actions.waitForRequest());
    for (const { path, base64 } of images) await actions.saveImage(path, base64);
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
