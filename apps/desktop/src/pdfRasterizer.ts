import type { PdfRasterizer, PdfSession } from '@wildland/app/src/services/PdfRasterizer';
import { fileStore } from './fileStore';

async function loadSession(pdfPath: string): Promise<PdfSession> {
  const { BrowserPdf, decodeBase64 } =
    await import('@wildland/app/src/features/pdfMaps/browser/BrowserPdf');
  const bytes = await fileStore.readFile(pdfPath);
  if (!bytes) throw new Error(`No PDF is stored at ${pdfPath}`);

  const pdf = new BrowserPdf(bytes);
  return {
    renderImages: (request) =>
      pdf.renderImages(request, (path, base64) => fileStore.writeFile(path, decodeBase64(base64))),
    closePdf: () => void pdf.closePdf(),
  };
}

export const pdfRasterizer: PdfRasterizer = {
  openPdf(path) {
    let session: PdfSession | undefined;
    return {
      async renderImages(request) {
        session ??= await loadSession(path);
        await session.renderImages(request);
      },
      closePdf: () => session?.closePdf(),
    };
  },
};
