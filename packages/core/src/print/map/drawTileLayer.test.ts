import { createCanvas } from '@napi-rs/canvas';
import Pbf from 'pbf';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { projectPosition } from '../../geo/mercator';
import { CONTOUR_SOURCE_LAYER } from '../../terrain/contourIntervals';
import { getTileAt, type Tile } from '../../tiles/tileCoordinates';
import { TILE_LAYERS, type TileLayerId } from '../../tiles/tileLayers';
import type { PrintLayer } from '../printJob';
import {
  BLUE,
  CENTER,
  composeJob,
  NORTHEAST,
  readTexts,
  renderJob,
  WHITE,
} from '../testing/composeJob';

function buildLayer(id: TileLayerId, getBytes: (tile: Tile) => Uint8Array | null): PrintLayer {
  return {
    name: 'Slope',
    tileSet: TILE_LAYERS[id],
    opacity: 1,
    readStoredTile: async (tile) => getBytes(tile),
  };
}

function buildBlueLayer(isStored: (tile: Tile) => boolean): PrintLayer {
  const canvas = createCanvas(4, 4);
  Object.assign(canvas.getContext('2d'), { fillStyle: 'blue' }).fillRect(0, 0, 4, 4);
  const bytes = new Uint8Array(canvas.toBuffer('image/png'));
  return buildLayer('slope', (tile) => (isStored(tile) ? bytes : null));
}

/** A vector tile with one index contour of 5,000 ft across it. The numbers are protobuf fields. */
function buildContourTile() {
  const pbf = new Pbf();
  pbf.writeMessage(3, () => {
    pbf.writeStringField(1, CONTOUR_SOURCE_LAYER);
    pbf.writeMessage(2, () => {
      pbf.writePackedVarint(2, [0, 0, 1, 1]);
      pbf.writePackedVarint(4, [9, 0, 4096, 10, 8192, 0]);
    });
    pbf.writeStringField(3, 'label');
    pbf.writeStringField(3, 'isIndex');
    pbf.writeMessage(4, () => pbf.writeStringField(1, '5,000 ft'));
    pbf.writeMessage(4, () => pbf.writeBooleanField(7, true));
  });
  return pbf.finish();
}

function isCenterTile({ z, x, y }: Tile) {
  const centerTile = getTileAt(projectPosition(CENTER), 15);
  return z === 15 && x === centerTile.x && y === centerTile.y;
}

describe('tiles', () => {
  test('a tile is printed on its own ground', async () => {
    const getColor = await renderJob({ layers: [buildBlueLayer(isCenterTile)] });

    expect([getColor(CENTER), getColor(NORTHEAST)]).toEqual([BLUE, WHITE]);
  });

  test('a coarser stored tile replaces a missing one', async () => {
    const getColor = await renderJob({ layers: [buildBlueLayer(({ z }) => z === 13)] });

    expect(getColor(NORTHEAST)).toEqual(BLUE);
  });

  test.each([
    ['srgb', '#0000FF33', [204, 204, 255]],
    ['b-w', '#00000033', [204, 204, 204]],
  ])('a translucent %s PNG blends with the paper', async (colorSpace, background, expected) => {
    const bytes = await sharp({ create: { width: 8, height: 8, channels: 4, background } })
      .toColorspace(colorSpace)
      .png({ adaptiveFiltering: true })
      .toBuffer();
    const getColor = await renderJob({ layers: [buildLayer('slope', () => bytes)] });

    expect(getColor(NORTHEAST)).toEqual(expected);
  });

  test('index contours are labeled', async () => {
    expect(await readTexts({ layers: [buildLayer('contours-us', buildContourTile)] })).toContain(
      '5,000 ft',
    );
  });

  test('a gap is reported', async () => {
    const { warnings } = await composeJob({ layers: [buildBlueLayer(isCenterTile)] });

    expect(warnings).toEqual(['Slope is missing from part of this map.']);
  });

  test('an overlay that the scale rules out is reported', async () => {
    const { warnings } = await composeJob({ scale: 500_000, layers: [buildBlueLayer(() => true)] });

    expect(warnings).toEqual(['Slope isn’t shown at this scale.']);
  });
});
