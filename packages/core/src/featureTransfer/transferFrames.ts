import crc32 from 'crc-32';
import { base32 } from 'rfc4648';
import { concatenateBytes } from '../files/concatenateBytes';

// Base32 stays within QR's alphanumeric mode, in which version 20-L holds 1,249 characters.
const MAX_FRAME_BYTES = 765;
const MAX_FRAME_COUNT = 60;

const FRAME_PATTERN = /^WFT:([\dA-Z]{1,7}):(\d{1,2})\/(\d{1,2}):([A-Z2-7]+)$/;

/** The frames of one transfer that a scanner has read so far. */
export interface FrameProgress {
  transferId: string;
  /** The content of each frame, or null until it is read. */
  chunks: (Uint8Array | null)[];
}

/** The text of each QR frame; null when `bytes` needs more frames than are practical to scan. */
export function splitIntoFrames(bytes: Uint8Array): string[] | null {
  const frameCount = Math.ceil(bytes.length / MAX_FRAME_BYTES);
  if (frameCount > MAX_FRAME_COUNT) return null;
  const transferId = (crc32.buf(bytes) >>> 0).toString(36).toUpperCase();
  const chunkLength = Math.ceil(bytes.length / frameCount);
  return Array.from({ length: frameCount }, (_, index) => {
    const chunk = bytes.subarray(index * chunkLength, (index + 1) * chunkLength);
    return `WFT:${transferId}:${index}/${frameCount}:${base32.stringify(chunk, { pad: false })}`;
  });
}

/**
 * Adds a scanned frame, in any order. A frame of another transfer starts over. Returns null when
 * `text` is not a frame, and `progress` itself for a frame that was already read.
 */
export function addFrame(progress: FrameProgress | null, text: string): FrameProgress | null {
  const [, transferId, indexText, countText, content] = FRAME_PATTERN.exec(text) ?? [];
  const frameIndex = Number(indexText);
  const frameCount = Number(countText);
  if (!transferId || !content || frameIndex >= frameCount) return null;

  const isSameTransfer =
    progress?.transferId === transferId && progress.chunks.length === frameCount;
  if (isSameTransfer && progress.chunks[frameIndex]) return progress;

  const chunks = isSameTransfer
    ? [...progress.chunks]
    : new Array<Uint8Array | null>(frameCount).fill(null);
  try {
    chunks[frameIndex] = base32.parse(content, { loose: true });
  } catch {
    return null;
  }
  return { transferId, chunks };
}

/** The transfer's bytes; null while a frame is missing. */
export function joinFrames({ chunks }: FrameProgress): Uint8Array | null {
  return chunks.every((chunk) => chunk !== null) ? concatenateBytes(chunks) : null;
}
