import { LINE_STYLES } from '../../symbols/drawings/lineStyles';
import { POLYGON_STYLES } from '../../symbols/drawings/polygonStyles';
import { WHITE } from '../../symbols/drawings/symbolColors';
import { findFeatureSymbol, getSymbolKind, type IncidentSymbol } from '../../symbols/symbolCatalog';
import type { ExportedFeature } from './exportDocument';

const FILL_ALPHA = '40';
const LINE_WIDTH_PX = 3;

/** The path of each icon inside a KMZ file, by symbol code. */
export type IconPaths = ReadonlyMap<string, string>;

/** Converts `#RRGGBB` to KML's `aabbggrr`. */
function writeColor(color: string, alpha = 'ff'): string {
  return `<color>${color.toLowerCase().replace(/#(..)(..)(..)/, `${alpha}$3$2$1`)}</color>`;
}

/** KML cannot draw patterned lines or hatching, so a symbol keeps only its main color. */
function getSymbolColor(symbol: IncidentSymbol | undefined): string | undefined {
  if (symbol?.kind === 'polygon') return POLYGON_STYLES[symbol.code].outlineColor;
  if (symbol?.kind !== 'line') return undefined;
  const { strokes, marker } = LINE_STYLES[symbol.code];
  const stroke = strokes.findLast(({ color }) => color !== WHITE);
  return (
    stroke?.color ?? marker?.drawing.shapes.at(-1)?.stroke ?? marker?.drawing.shapes.at(-1)?.fill
  );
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
  const color = getSymbolColor(symbol) ?? feature.color;
  return (
    `<LineStyle>${writeColor(color)}<width>${LINE_WIDTH_PX}</width></LineStyle>` +
    `<PolyStyle>${writeColor(color, FILL_ALPHA)}</PolyStyle>`
  );
}
