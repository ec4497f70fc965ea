// Runs in the worker. pdf.js decodes a JPEG natively only through the WebCodecs `ImageDecoder`,
// which WebKit lacks and which cannot scale. This replaces the part of it that pdf.js calls.

/** What `BrowserPdf` posts to the worker before it loads a page. */
export interface JpegScaleMessage {
  jpegScale: number;
}

let jpegScale = 1;
let queueTail: Promise<unknown> = Promise.resolve();

function decodeJpeg(data: Uint8Array<ArrayBuffer>): Promise<ImageBitmap> {
  // In a PDF, the image's dictionary gives the color space, and an embedded profile is ignored.
  return createImageBitmap(new Blob([data], { type: 'image/jpeg' }), {
    colorSpaceConversion: 'none',
  });
}

async function decodeScaledJpeg(data: Uint8Array<ArrayBuffer>): Promise<ImageBitmap> {
  const image = await decodeJpeg(data);
  const scaledImage = await createImageBitmap(image, {
    resizeWidth: Math.ceil(image.width * jpegScale),
    resizeHeight: Math.ceil(image.height * jpegScale),
    resizeQuality: 'medium',
  });
  image.close();
  return scaledImage;
}

class JpegDecoder {
  static isTypeSupported(type: string): Promise<boolean> {
    return Promise.resolve(type === 'image/jpeg');
  }

  constructor(private readonly source: { data: Uint8Array<ArrayBuffer> }) {}

  async decode(): Promise<{ image: ImageBitmap }> {
    const { data } = this.source;
    if (jpegScale === 1) return { image: await decodeJpeg(data) };

    // pdf.js requests all of a page's images at once, and only one may exist at full size.
    const image = queueTail.then(() => decodeScaledJpeg(data));
    queueTail = Promise.allSettled([image]);
    return { image: await image };
  }

  close(): void {
    // The image belongs to pdf.js, so there is nothing to release.
  }
}

Object.assign(self, { ImageDecoder: JpegDecoder });

self.addEventListener('message', ({ data }: MessageEvent<Partial<JpegScaleMessage>>) => {
  jpegScale = data.jpegScale ?? jpegScale;
});
