import { normalizeEncoding } from '@exodus/bytes/encoding-browser.js';
import { decodeText } from '../../../text/decodeText';
import type { Task } from '../../../time/task';
import { createMalformedError } from '../ImportError';
import { assertFeatureCount } from '../limits';
import { parseNumber, type Attributes } from '../sourceRecord';

// Offsets and markers are those of the dBASE III table format.
const HEADER_SIZE = 32;
const FIELD_DESCRIPTOR_SIZE = 32;
const FIELD_LIST_TERMINATOR = 0x0d;
const DELETED_ROW_MARKER = 0x2a;

interface Field {
  name: string;
  type: string;
  size: number;
}

/** A .cpg file holds an encoding label or a bare code page number, such as `ANSI 1252`. */
function getEncoding(codePage: string): string | undefined {
  return normalizeEncoding(codePage.replace(/^(?:ANSI )?(\d+)/i, 'windows-$1')) ?? undefined;
}

function readText(bytes: Uint8Array, encoding: string | undefined): string {
  const nullIndex = bytes.indexOf(0);
  return decodeText(nullIndex === -1 ? bytes : bytes.subarray(0, nullIndex), encoding).trim();
}

function readFields(header: Uint8Array, encoding: string | undefined): Field[] {
  const fields: Field[] = [];
  let descriptor = header.subarray(HEADER_SIZE);
  while (descriptor.length >= FIELD_DESCRIPTOR_SIZE && descriptor[0] !== FIELD_LIST_TERMINATOR) {
    fields.push({
      name: readText(descriptor.subarray(0, 11), encoding),
      type: readText(descriptor.subarray(11, 12), encoding),
      size: descriptor[16] ?? 0,
    });
    descriptor = descriptor.subarray(FIELD_DESCRIPTOR_SIZE);
  }
  return fields;
}

/** Returns an empty string for a null value, which writers pad with spaces, zeros or asterisks. */
function parseValue(text: string, fieldType: string): Attributes[string] {
  switch (fieldType) {
    case 'N':
    case 'F':
      return Number.isFinite(parseNumber(text)) ? Number(text) : '';
    case 'L':
      return /^[TYFN]/i.test(text) ? /^[TY]/i.test(text) : '';
    case 'D':
      return Number(text) > 0 ? text.replace(/^(\d{4})(\d\d)/, '$1-$2-') : '';
    default:
      return text;
  }
}

function readRow(row: Uint8Array, fields: Field[], encoding: string | undefined): Attributes {
  const attributes: Attributes = {};
  let offset = 1;
  for (const { name, type, size } of fields) {
    attributes[name] = parseValue(readText(row.subarray(offset, offset + size), encoding), type);
    offset += size;
  }
  return attributes;
}

/** Reads the rows of a .dbf file. A row that is marked as deleted is null. */
export function* readDbf(bytes: Uint8Array, codePage: string): Task<(Attributes | null)[]> {
  if (bytes.length < HEADER_SIZE) throw createMalformedError('.dbf file');
  const header = new DataView(bytes.buffer, bytes.byteOffset, HEADER_SIZE);
  const start = header.getUint16(8, true);
  const rowSize = header.getUint16(10, true);
  const rowCount = header.getUint32(4, true);
  const end = start + rowCount * rowSize;
  if (end > bytes.length) throw createMalformedError('.dbf file');
  assertFeatureCount(rowCount);

  const encoding = getEncoding(codePage);
  const fields = readFields(bytes.subarray(0, start), encoding);
  const rows: (Attributes | null)[] = [];
  for (let offset = start; offset < end; offset += rowSize) {
    const row = bytes.subarray(offset, offset + rowSize);
    rows.push(row[0] === DELETED_ROW_MARKER ? null : readRow(row, fields, encoding));
    yield offset / end;
  }
  return rows;
}
