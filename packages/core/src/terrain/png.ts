import { unzlibSync } from 'fflate';

const HEADER_CHUNK_OFFSET = 8;
const CHUNK_OVERHEAD_BYTES = 12;
const IDAT_CHUNK_TYPE = 0x49444154;
const TRNS_CHUNK_TYPE = 0x74524e53;
const CHANNEL_COUNTS_BY_COLOR_TYPE: Partial<Record<number, number>> = { 2: 3, 6: 4 };
const FILTER = { sub: 1, up: 2, average: 3, paeth: 4 };

interface PngImage {
  width: number;
  height: number;
  channelCount: number;
  pixels: Uint8Array;
}

interface PngFile {
  width: number;
  height: number;
  bitDepth: number;
  colorType: number;
  interlace: number;
  hasTransparentColor: boolean;
  /** The filtered rows, compressed. */
  data: Uint8Array;
}

function joinChunks(bytes: Uint8Array, view: DataView, chunkType: number): Uint8Array {
  const data = new Uint8Array(bytes.length);
  let dataLength = 0;
  for (let offset = HEADER_CHUNK_OFFSET; offset < bytes.length;) {
    const chunkLength = view.getUint32(offset);
    if (view.getUint32(offset + 4) === chunkType) {
      data.set(bytes.subarray(offset + 8, offset + 8 + chunkLength), dataLength);
      dataLength += chunkLength;
    }
    offset += chunkLength + CHUNK_OVERHEAD_BYTES;
  }
  return data.subarray(0, dataLength);
}

export function parsePng(bytes: Uint8Array): PngFile {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return {
    width: view.getUint32(16),
    height: view.getUint32(20),
    bitDepth: view.getUint8(24),
    colorType: view.getUint8(25),
    interlace: view.getUint8(28),
    hasTransparentColor: joinChunks(bytes, view, TRNS_CHUNK_TYPE).length > 0,
    data: joinChunks(bytes, view, IDAT_CHUNK_TYPE),
  };
}

function predictByte(filter: number, left: number, above: number, aboveLeft: number): number {
  if (filter === FILTER.paeth) {
    const leftError = Math.abs(above - aboveLeft);
    const aboveError = Math.abs(left - aboveLeft);
    const aboveLeftError = Math.abs(left + above - 2 * aboveLeft);
    if (leftError <= aboveError && leftError <= aboveLeftError) return left;
    return aboveError <= aboveLeftError ? above : aboveLeft;
  }
  if (filter === FILTER.sub) return left;
  if (filter === FILTER.up) return above;
  return filter === FILTER.average ? (left + above) >> 1 : 0;
}

function unfilterRows(
  filtered: Uint8Array,
  { width, height, channelCount, pixels }: PngImage,
): void {
  const rowLength = width * channelCount;
  for (let row = 0; row < height; row++) {
    const filter = filtered[row * (rowLength + 1)] ?? 0;
    for (let channel = 0; channel < channelCount; channel++) {
      let left = 0;
      let aboveLeft = 0;
      const rowEnd = (row + 1) * rowLength;
      for (let index = row * rowLength + channel; index < rowEnd; index += channelCount) {
        const above = row === 0 ? 0 : (pixels[index - rowLength] ?? 0);
        left =
          ((filtered[index + row + 1] ?? 0) + predictByte(filter, left, above, aboveLeft)) & 0xff;
        pixels[index] = left;
        aboveLeft = above;
      }
    }
  }
}

/**
 * Decodes an 8-bit RGB or RGBA PNG without interlacing, and throws for anything else. The PNG
 * libraries need Node's zlib or a Latin-1 `TextDecoder`, and the phone has neither.
 */
export function decodePng(bytes: Uint8Array): PngImage {
  const { width, height, bitDepth, colorType, interlace, data } = parsePng(bytes);
  const channelCount = CHANNEL_COUNTS_BY_COLOR_TYPE[colorType];
  if (!channelCount || bitDepth !== 8 || interlace !== 0) {
    throw new Error(
      `Unsupported PNG: colorType ${colorType}, bitDepth ${bitDepth}, interlace ${interlace}`,
    );
  }

  const filtered = unzlibSync(data);
  const expectedLength = height * (width * channelCount + 1);
  if (filtered.length !== expectedLength) {
    throw new Error(`PNG has ${filtered.length} bytes of pixel data, expected ${expectedLength}`);
  }
  const image = { width, height, channelCount, pixels: new Uint8Array(expectedLength - height) };
  unfilterRows(filtered, image);
  return image;
}
