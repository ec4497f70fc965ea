import { randomUUID } from 'node:crypto';
import { crc32, deflateRawSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { createFailure, createSuccess } from '../result';
import { buildPoint } from '../testing/factories';
import { buildTransfer, buildTransferBytes, buildUnsentItem } from '../testing/transferFactories';
import { decodeTransfer } from './transferCodec';

test('decodes what it encoded, including any text', () => {
  const notes = 'Ñandú 🔥 \u0000 \ud83d';
  const transfer = buildTransfer({ items: [buildUnsentItem({ geometry: buildPoint(), notes })] });

  expect(decodeTransfer(buildTransferBytes(transfer))).toEqual(createSuccess(transfer));
});

test('keeps coordinates to 7 decimal places', () => {
  const items = [buildUnsentItem({ geometry: buildPoint([-119.123456789, 37.987654321]) })];

  expect(decodeTransfer(buildTransferBytes(buildTransfer({ items })))).toMatchObject({
    value: { items: [{ feature: { geometry: buildPoint([-119.1234568, 37.9876543]) } }] },
  });
});

test('refuses a payload with any one byte changed', () => {
  const bytes = buildTransferBytes();

  const results = [...bytes.keys()].map((changedIndex) =>
    decodeTransfer(bytes.map((byte, index) => (index === changedIndex ? byte ^ 1 : byte))),
  );

  expect(results.filter((result) => result.ok)).toEqual([]);
});

test.each([0, 5, 100])('refuses a payload cut to %i bytes', (length) => {
  expect(decodeTransfer(buildTransferBytes().slice(0, length))).toEqual(createFailure('corrupt'));
});

test('reports a payload from a newer version of the format', () => {
  const bytes = buildTransferBytes();
  bytes[3] = 2;

  expect(decodeTransfer(bytes)).toEqual(createFailure('newer_version'));
});

test('refuses a payload that inflates past 50 MB', () => {
  const body = deflateRawSync(Buffer.alloc(51 * 1024 * 1024), { level: 1 });
  const header = Buffer.from('WFT\u0001....');
  header.writeUInt32BE(crc32(body), 4);

  expect(decodeTransfer(Buffer.concat([header, body]))).toEqual(createFailure('too_large'));
});

const item = buildUnsentItem();

test.each([
  ['a position off the globe', [buildUnsentItem({ geometry: buildPoint([0, 91]) })]],
  ['a change to another feature', [{ ...item, feature: { ...item.feature, id: randomUUID() } }]],
  ['the same feature twice', [item, item]],
])('refuses %s', (_description, items) => {
  const bytes = buildTransferBytes(buildTransfer({ items }));

  expect(decodeTransfer(bytes)).toEqual(createFailure('corrupt'));
});
