import type { GeometryParts } from '../sourceRecord';
import { findChild, findDescendants, getChildText, type XmlElement } from '../xml/xmlElement';
import { readColor } from './kmlColor';

// Ends the lookup when style maps refer to each other in a cycle.
const MAX_REFERENCE_DEPTH = 4;

export type StylesById = Map<string | undefined, XmlElement>;

function isStyleSelector({ name }: XmlElement): boolean {
  return name === 'Style' || name === 'StyleMap' || name === 'CascadingStyle';
}

export function isStyleReference(element: XmlElement): boolean {
  return element.name === 'styleUrl' || isStyleSelector(element);
}

export function indexStyles(root: XmlElement): StylesById {
  return new Map(
    findDescendants(root, isStyleSelector).map((style) => [
      style.attributes.id ?? style.attributes['kml:id'],
      style,
    ]),
  );
}

/** The `Style` elements that apply to `element`, inline before shared. */
function resolveStyles(
  element: XmlElement | undefined,
  stylesById: StylesById,
  depth = 0,
): XmlElement[] {
  if (!element || depth > MAX_REFERENCE_DEPTH) return [];
  if (element.name === 'Style') return [element];

  const owner = element.children.find((pair) => getChildText(pair, 'key') === 'normal') ?? element;
  const styleUrl = getChildText(owner, 'styleUrl');
  const sharedStyle = stylesById.get(styleUrl.slice(styleUrl.indexOf('#') + 1));
  const inlineStyles = resolveStyles(owner.children.find(isStyleSelector), stylesById, depth + 1);
  return inlineStyles.concat(resolveStyles(sharedStyle, stylesById, depth + 1));
}

function getSubstyleNames({ lines, polygons }: GeometryParts): string[] {
  if (polygons.length > 0) return ['LineStyle', 'PolyStyle'];
  return lines.length > 0 ? ['LineStyle'] : ['IconStyle'];
}

export function getPlacemarkColor(
  placemark: XmlElement,
  parts: GeometryParts,
  stylesById: StylesById,
): string | undefined {
  const styles = resolveStyles(placemark, stylesById);
  for (const name of getSubstyleNames(parts)) {
    const color = styles.map((style) => readColor(findChild(style, name))).find(Boolean);
    if (color) return color;
  }
  return undefined;
}
