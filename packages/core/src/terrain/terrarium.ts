export const ELEVATION_TILE_SIZE_PX = 256;

const TERRARIUM_OFFSET_M = 32_768;

/** Converts the pixels of a Terrarium image, whose first three channels are RGB, to meters. */
export function decodeTerrarium(pixels: ArrayLike<number>, channelCount: number): Float32Array {
  const elevationsM = new Float32Array(pixels.length / channelCount);
  for (let index = 0, offset = 0; index < elevationsM.length; index++, offset += channelCount) {
    const red = pixels[offset] ?? 0;
    const green = pixels[offset + 1] ?? 0;
    const blue = pixels[offset + 2] ?? 0;
    elevationsM[index] = red * 256 + green + blue / 256 - TERRARIUM_OFFSET_M;
  }
  return elevationsM;
}

/** Converts meters to the RGB pixels of a Terrarium image. */
export function encodeTerrarium(elevationsM: Float32Array): Uint8Array {
  const pixels = new Uint8Array(elevationsM.length * 3);
  for (let index = 0; index < elevationsM.length; index++) {
    const value = Math.round(((elevationsM[index] ?? 0) + TERRARIUM_OFFSET_M) * 256);
    pixels[index * 3] = value >> 16;
    pixels[index * 3 + 1] = value >> 8;
    pixels[index * 3 + 2] = value;
  }
  return pixels;
}
