import decodeQr from 'jsqr';

interface DetectedBarcode {
  format: 'qr_code';
  rawValue: string;
  boundingBox: DOMRectReadOnly;
  cornerPoints: { x: number; y: number }[];
}

/** The part of the Barcode Detection API that expo-camera calls. */
class QrDetector {
  detect(image: ImageBitmap): Promise<DetectedBarcode[]> {
    const { width, height } = image;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    if (!context) throw new Error('OffscreenCanvas has no 2d context');
    context.drawImage(image, 0, 0);
    const code = decodeQr(context.getImageData(0, 0, width, height).data, width, height);
    if (!code?.data) return Promise.resolve([]);

    const { topLeftCorner, topRightCorner, bottomRightCorner, bottomLeftCorner } = code.location;
    const cornerPoints = [topLeftCorner, topRightCorner, bottomRightCorner, bottomLeftCorner];
    const boundingBox = new DOMQuad(...cornerPoints).getBounds();
    return Promise.resolve([{ format: 'qr_code', rawValue: code.data, boundingBox, cornerPoints }]);
  }
}

/** Without a global `BarcodeDetector`, expo-camera downloads a decoder from a CDN. */
export function installQrDetector(): void {
  Object.assign(globalThis, { BarcodeDetector: QrDetector });
}
