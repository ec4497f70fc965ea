import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { convertToNightColor } from '@wildland/core/symbols/drawings/nightColors';
import { BLACK } from '@wildland/core/symbols/drawings/symbolColors';
import { NIGHT_IMAGE_SUFFIX } from '@wildland/core/symbols/mapImages';
import nightImages from '../../../../generated/nightSymbolImages.json';
import dayImages from '../../../../generated/symbolImages.json';
import type { ThemeName } from '../../../ui/themes';
import type { SceneImage } from '../../map/scene/mapScene';

/** What differs between the day and night renderings of features. */
export interface SymbolPalette {
  convertColor: (color: string) => string;
  /** The color of a feature that has no symbol. */
  featureColor: ExpressionSpecification | string;
  /** Multiplies a polygon's fill opacity. At night a full fill would hide the contours. */
  fillOpacityFactor: number;
  /** Written by scripts/symbols/buildSymbolImages.ts. */
  images: Record<string, SceneImage>;
  imageSuffix: string;
}

const DAY_PALETTE: SymbolPalette = {
  convertColor: (color) => color,
  featureColor: ['get', 'color'],
  fillOpacityFactor: 1,
  images: dayImages,
  imageSuffix: '',
};

const NIGHT_PALETTE: SymbolPalette = {
  convertColor: convertToNightColor,
  featureColor: convertToNightColor(BLACK),
  fillOpacityFactor: 0.5,
  images: nightImages,
  imageSuffix: NIGHT_IMAGE_SUFFIX,
};

export function getSymbolPalette(themeName: ThemeName): SymbolPalette {
  return themeName === 'nightRed' ? NIGHT_PALETTE : DAY_PALETTE;
}
