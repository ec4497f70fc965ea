import {
  migrate,
  validateStyleMin,
  type StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { vectorStyleLayerSchema, type VectorStyle } from '@wildland/core/tiles/vectorStyle';
import sharp from 'sharp';
import * as v from 'valibot';

const styleSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({
    version: v.literal(8),
    sources: v.looseObject({}),
    layers: v.array(v.unknown()),
  }),
);

const spriteIndexSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.record(
    v.string(),
    v.object({
      x: v.number(),
      y: v.number(),
      width: v.number(),
      height: v.number(),
      pixelRatio: v.number(),
    }),
  ),
);

export interface ArcgisStyleFiles {
  style: Uint8Array;
  spriteIndex: Uint8Array;
  spriteImage: Uint8Array;
}

function convertLayers(styleJson: string): VectorStyle['layers'] {
  // ArcGIS writes the filter and function syntax that preceded expressions.
  const style = migrate(v.parse(styleSchema, styleJson) as StyleSpecification);
  return style.layers.flatMap((layer) => {
    // The phone's map library throws for a property that it does not know.
    const errors = validateStyleMin({ ...style, layers: [layer] });
    if (errors.some(({ message }) => message.startsWith('layers'))) return [];
    const result = v.safeParse(vectorStyleLayerSchema, layer);
    return result.success && result.output.layout.visibility !== 'none' ? [result.output] : [];
  });
}

async function sliceSprite(indexJson: string, png: Uint8Array): Promise<VectorStyle['images']> {
  const { data, info } = await sharp(png).raw().toBuffer({ resolveWithObject: true });
  const images: VectorStyle['images'] = [];
  for (const [name, entry] of Object.entries(v.parse(spriteIndexSchema, indexJson))) {
    const { x: left, y: top, width, height, pixelRatio } = entry;
    const image = await sharp(data, { raw: info })
      .extract({ left, top, width, height })
      .png()
      .toBuffer();
    images.push({ name, pixelRatio, dataUrl: `data:image/png;base64,${image.toString('base64')}` });
  }
  return images;
}

/** Throws if a file is not what it should be, such as an ArcGIS error body. */
export async function convertArcgisStyle(files: ArcgisStyleFiles): Promise<VectorStyle> {
  const decoder = new TextDecoder();
  return {
    layers: convertLayers(decoder.decode(files.style)),
    images: await sliceSprite(decoder.decode(files.spriteIndex), files.spriteImage),
  };
}
