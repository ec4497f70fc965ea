import type { Position } from '../../model/geometry';

function packIntegers(...values: number[]) {
  return Buffer.from(Int32Array.from(values).buffer);
}

function packDoubles(values: number[]) {
  return Buffer.from(Float64Array.from(values).buffer);
}

export function buildPointShape(position: Position) {
  return Buffer.concat([packIntegers(1), packDoubles(position)]);
}

export function buildPathShape(type: 'polyline' | 'polygon', paths: Position[][]) {
  const startIndexes = paths.map((_path, index) => paths.slice(0, index).flat().length);
  return Buffer.concat([
    packIntegers(type === 'polyline' ? 3 : 5),
    Buffer.alloc(32),
    packIntegers(paths.length, paths.flat().length, ...startIndexes),
    packDoubles(paths.flat(2)),
  ]);
}

export function buildShp(shapes: Buffer[]) {
  const records = shapes.flatMap((shape, index) => [
    packIntegers(index + 1, shape.length / 2).swap32(),
    shape,
  ]);
  const file = Buffer.concat([Buffer.alloc(100), ...records]);
  file.writeInt32BE(9994, 0);
  file.writeInt32BE(file.length / 2, 24);
  return file;
}

/** A table with the single text field NAME. Each character of `names` is written as one byte. */
export function buildDbf(names: string[]) {
  const fieldSize = 20;
  const header = Buffer.alloc(65);
  header.writeUInt32LE(names.length, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(fieldSize + 1, 10);
  header.write('NAME', 32);
  header.write('C', 43);
  header[48] = fieldSize;
  header[64] = 0x0d;
  const rows = names.map((name) => Buffer.from(` ${name.padEnd(fieldSize)}`, 'latin1'));
  return Buffer.concat([header, ...rows]);
}
