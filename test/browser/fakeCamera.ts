import type { Page } from '@playwright/test';

const FRAME_SIZE_PX = 640;

/** Replaces the page's camera, and returns a function that sets the PNG image that it captures. */
export async function installFakeCamera(page: Page) {
  await page.context().grantPermissions(['camera']);
  const imageHandle = await page.evaluateHandle((size) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: size, height: size });
    const context = canvas.getContext('2d');
    const image = new Image();
    // A canvas stream emits a frame only when the canvas is drawn on.
    setInterval(() => {
      context.fillStyle = 'gray';
      context.fillRect(0, 0, size, size);
      context.drawImage(image, size * 0.1, size * 0.1, size * 0.8, size * 0.8);
    }, 100);
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    return image;
  }, FRAME_SIZE_PX);

  return (png: Buffer) =>
    imageHandle.evaluate((image, base64) => {
      image.src = `data:image/png;base64,${base64}`;
    }, png.toString('base64'));
}
