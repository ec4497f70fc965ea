export type Rgb = readonly [red: number, green: number, blue: number];

/** Colors at ascending values, with linear interpolation between them. */
export type ColorRamp = readonly [ColorStop, ...ColorStop[]];

type ColorStop = readonly [value: number, color: Rgb];

/** Paints `color` over one pixel of an RGB image. */
export function blendPixel(pixels: Uint8Array, index: number, color: Rgb, opacity: number): void {
  for (let channel = 0; channel < 3; channel++) {
    const value = pixels[index * 3 + channel] ?? 0;
    pixels[index * 3 + channel] = value + ((color[channel] ?? 0) - value) * opacity + 0.5;
  }
}

/** The RGB pixels of `ramp` at each integer from its first value to its last. */
export function buildColorTable(ramp: ColorRamp): Uint8Array {
  const [firstValue] = ramp[0];
  const table = new Uint8Array((Math.max(...ramp.map(([value]) => value)) - firstValue + 1) * 3);
  let [startValue, startColor] = ramp[0];
  for (const [endValue, endColor] of ramp.slice(1)) {
    for (let value = startValue; value <= endValue; value++) {
      table.set(startColor, (value - firstValue) * 3);
      blendPixel(
        table,
        value - firstValue,
        endColor,
        (value - startValue) / (endValue - startValue),
      );
    }
    [startValue, startColor] = [endValue, endColor];
  }
  return table;
}

/** Converts "#RRGGBB" to the 32-bit big-endian value of an opaque RGBA pixel. */
export function parseOpaqueColor(hexColor: string): number {
  return parseInt(`${hexColor.slice(1)}ff`, 16);
}
