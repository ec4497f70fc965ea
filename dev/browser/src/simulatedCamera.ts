import { findOtherPhoneDocument } from './phoneFrames';

const IMAGE_SIZE_PX = 720;
const CODE_SIZE_PX = 480;
const FRAME_INTERVAL_MS = 100;

function findVisibleQrCode(): SVGSVGElement | undefined {
  const codes = findOtherPhoneDocument()?.querySelectorAll<SVGSVGElement>(
    '[role=img][aria-label*=code] svg',
  );
  return [...(codes ?? [])].find((code) => code.checkVisibility());
}

function drawFrame(context: CanvasRenderingContext2D): void {
  context.reset();
  context.fillStyle = '#303934';
  context.fillRect(0, 0, IMAGE_SIZE_PX, IMAGE_SIZE_PX);
  const code = findVisibleQrCode();
  if (!code) return;

  const moduleCount = code.viewBox.baseVal.width;
  const marginPx = (IMAGE_SIZE_PX - CODE_SIZE_PX) / 2;
  context.translate(marginPx, marginPx);
  context.scale(CODE_SIZE_PX / moduleCount, CODE_SIZE_PX / moduleCount);
  context.fillStyle = 'white';
  context.fillRect(0, 0, moduleCount, moduleCount);
  context.fillStyle = 'black';
  context.fill(new Path2D(code.querySelector('path')?.getAttribute('d') ?? ''));
}

function openSimulatedStream(): MediaStream {
  const canvas = document.createElement('canvas');
  canvas.width = canvas.height = IMAGE_SIZE_PX;
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2d context');

  const stream = canvas.captureStream();
  const timer = setInterval(() => {
    if (stream.active) drawFrame(context);
    else clearInterval(timer);
  }, FRAME_INTERVAL_MS);
  return stream;
}

/** While the page has two phones, this one's camera sees the QR code on the other's screen. */
export function installSimulatedCamera(): void {
  const { mediaDevices } = navigator;
  const openRealStream = mediaDevices.getUserMedia.bind(mediaDevices);
  mediaDevices.getUserMedia = (constraints) =>
    findOtherPhoneDocument() ? Promise.resolve(openSimulatedStream()) : openRealStream(constraints);
}
