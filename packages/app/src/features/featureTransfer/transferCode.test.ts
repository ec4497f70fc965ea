import { randomUUID } from 'node:crypto';
import {
  addFrame,
  joinFrames,
  splitIntoFrames,
  type FrameProgress,
} from '@wildland/core/featureTransfer/transferFrames';
import { getDestination } from '@wildland/core/geo/sphere';
import type { NewFeature } from '@wildland/core/model/feature';
import type { Position } from '@wildland/core/model/geometry';
import { buildLine, buildPoint } from '@wildland/core/testing/factories';
import {
  buildTransfer,
  buildTransferBytes,
  buildUnsentItem,
} from '@wildland/core/testing/transferFactories';
import decodeQr from 'jsqr';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { buildQrPath } from '../../ui/qrPath';

const ORIGIN: Position = [-119.5145, 37.7369];
const PIXELS_PER_MODULE = 4;

/** Unsent features, which are the larger case because each travels with its change. */
function buildShiftTransfer() {
  const points = Array.from({ length: 20 }, (_, index): NewFeature => ({
    name: `Spot ${index + 1}`,
    symbolCode: 'spot-fire',
    geometry: buildPoint(getDestination(ORIGIN, index * 137.5, 200 + index * 91)),
  }));
  const vertices = [ORIGIN];
  while (vertices.length < 200) {
    vertices.push(getDestination(vertices.at(-1), 70 * Math.sin(vertices.length), 25));
  }
  const incidentId = randomUUID();
  const items = [...points, { name: 'Hand line', geometry: buildLine(...vertices) }].map(
    (feature, index) =>
      buildUnsentItem(feature, {
        incidentId,
        updatedAt: Date.UTC(2026, 7, 15) + index * 1_234_567,
      }),
  );
  return buildTransfer({ items, epoch: randomUUID() });
}

async function renderAndScan(text: string) {
  const { path, moduleCount } = buildQrPath(text);
  const size = moduleCount * PIXELS_PER_MODULE;
  const svg = `<svg width="${size}" height="${size}" viewBox="0 0 ${moduleCount} ${moduleCount}">
    <rect width="100%" height="100%" fill="white"/><path d="${path}"/></svg>`;
  const pixels = await sharp(Buffer.from(svg)).raw().toBuffer();
  return decodeQr(new Uint8ClampedArray(pixels), size, size);
}

test('20 points and a 200-vertex line scan from at most 6 frames of version 20 or lower', async () => {
  const bytes = buildTransferBytes(buildShiftTransfer());

  const scans = await Promise.all(splitIntoFrames(bytes).map(renderAndScan));

  const progress = scans.map((scan) => scan.data).reduce<FrameProgress | null>(addFrame, null);
  expect(joinFrames(progress)).toEqual(bytes);
  expect(scans.length).toBeLessThanOrEqual(6);
  expect(Math.max(...scans.map((scan) => scan.version))).toBeLessThanOrEqual(20);
});

test('the fullest frame still fits version 20', async () => {
  const frames = splitIntoFrames(new Uint8Array(60 * 765).map((_, index) => index * 31));

  expect((await renderAndScan(frames.at(-1))).version).toBe(20);
});
