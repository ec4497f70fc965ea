import crc32 from 'crc-32';
import { deflateSync, Inflate, strFromU8, strToU8 } from 'fflate';
import * as v from 'valibot';
import { concatenateBytes } from '../files/concatenateBytes';
import { pushChunks } from '../files/pushChunks';
import { createFailure, createSuccess, type Result } from '../result';
import { transferSchema, type Transfer } from './transfer';

// Layout: "WFT", a version byte, the CRC-32 of the body, and the body, which is deflated JSON.
const MAGIC_BYTES = [0x57, 0x46, 0x54];
const FORMAT_VERSION = 1;
const VERSION_OFFSET = 3;
const CHECKSUM_OFFSET = 4;
const BODY_OFFSET = 8;

const COORDINATE_DECIMAL_COUNT = 7;
/** The limit on a transfer's JSON, before compression. */
export const MAX_TRANSFER_BYTES = 50 * 1024 * 1024;

export const TRANSFER_FILE_EXTENSION = 'wildland';

export type TransferError = 'corrupt' | 'newer_version' | 'too_large';

export function isTransferFile(bytes: Uint8Array): boolean {
  return MAGIC_BYTES.every((byte, index) => bytes[index] === byte);
}

/** Digits beyond about 1 cm are noise from touch and GPS, and would double the number of frames. */
function roundCoordinates(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(roundCoordinates);
  return Number((value as number).toFixed(COORDINATE_DECIMAL_COUNT));
}

function replaceCoordinates(key: string, value: unknown): unknown {
  return key === 'coordinates' && Array.isArray(value) ? roundCoordinates(value) : value;
}

export function encodeTransfer(transfer: Transfer): Result<Uint8Array, 'too_large'> {
  const json = strToU8(JSON.stringify(transfer, replaceCoordinates));
  if (json.length > MAX_TRANSFER_BYTES) return createFailure('too_large');
  const body = deflateSync(json);
  const bytes = new Uint8Array(BODY_OFFSET + body.length);
  bytes.set([...MAGIC_BYTES, FORMAT_VERSION]);
  new DataView(bytes.buffer).setInt32(CHECKSUM_OFFSET, crc32.buf(body));
  bytes.set(body, BODY_OFFSET);
  return createSuccess(bytes);
}

/** Returns null as soon as the output exceeds `MAX_TRANSFER_BYTES`. */
function inflateJson(body: Uint8Array): string | null {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const inflater = new Inflate((chunk) => {
    chunks.push(chunk);
    byteCount += chunk.length;
  });
  const task = pushChunks(inflater, body);
  while (!task.next().done) {
    if (byteCount > MAX_TRANSFER_BYTES) return null;
  }
  return strFromU8(concatenateBytes(chunks));
}

export function decodeTransfer(bytes: Uint8Array): Result<Transfer, TransferError> {
  if (!isTransferFile(bytes) || bytes.length <= BODY_OFFSET) return createFailure('corrupt');
  const header = new DataView(bytes.buffer, bytes.byteOffset);
  const version = header.getUint8(VERSION_OFFSET);
  if (version > FORMAT_VERSION) return createFailure('newer_version');
  const body = bytes.subarray(BODY_OFFSET);
  if (version < FORMAT_VERSION || header.getInt32(CHECKSUM_OFFSET) !== crc32.buf(body)) {
    return createFailure('corrupt');
  }

  try {
    const json = inflateJson(body);
    if (json === null) return createFailure('too_large');
    return createSuccess(v.parse(transferSchema, JSON.parse(json), { abortEarly: true }));
  } catch {
    return createFailure('corrupt');
  }
}
