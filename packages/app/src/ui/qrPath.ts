import { encode } from 'uqr';

// The quiet zone that ISO/IEC 18004 requires.
const BORDER_MODULE_COUNT = 4;

/** An SVG path of the dark modules for `text`, in a square of `moduleCount` units. */
export function buildQrPath(text: string): { path: string; moduleCount: number } {
  const { data, size } = encode(text, { border: BORDER_MODULE_COUNT, ecc: 'L', boostEcc: true });
  const rectangles = data.flatMap((row, y) =>
    Array.from(
      row.map(Number).join('').matchAll(/1+/g),
      ({ 0: run, index: x }) => `M${x} ${y}h${run.length}v1H${x}z`,
    ),
  );
  return { path: rectangles.join(''), moduleCount: size };
}
