import { findFeatureSymbol, getSymbolKind } from '../../symbols/symbolCatalog';
import type { ExportedFeature } from './exportDocument';

const FILL_ALPHA = '40';
const LINE_WIDTH_PX = 3;

/** The path of each icon inside a KMZ file, by symbol code. */
export type IconPaths = ReadonlyMap<string, string>;

/** Converts `#RRGGBB` to KML's `aabbggrr`. */
function writeColor(color: string, alpha = 'ff'): string {
  return `<color>${color.toLowerCase().replace(/#(..)(..)(..)/, `${alpha}$3$2$1`)}</color>`;
}

/** The content of the `Style` element of `feature`. */
export function writeKmlStyle(feature: ExportedFeature, iconPaths: IconPaths): string {
  const symbol = findFeatureSymbol(feature);
  if (getSymbolKind(feature.geometry) === 'point') {
    const iconPath = symbol && iconPaths.get(symbol.code);
    return iconPath
      ? `<IconStyle><heading>${feature.rotationDeg}</heading><Icon><href>${iconPath}</href></Icon></IconStyle>`
      : `<IconStyle>${writeColor(feature.color)}</IconStyle>`;
  }
  const color = feature.color;
  return (
    `<LineStyle>${writeColor(color)}<width>${LINE_WIDTH_PX}</width></LineStyle>` +
    `<PolyStyle>${writeColor(color, FILL_ALPHA)}</PolyStyle>`
  );
}
