import type { Page } from '@playwright/test';

const CAMERA_SIZE = 640;

/** Replaces the page's camera, and returns a function that puts a PNG image in front of it. */
export async function installFakeCamera(page: Page) {
  await page.context().grantPermissions(['camera']);
  const camera = await page.evaluateHandle((size) => {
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
  }, CAMERA_SIZE);

  return (png: Buffer) =>
    camera.evaluate((image, base64) => {
      image.src = `data:image/png;base64,${base64}`;
    }, png.toString('base64'));
}
