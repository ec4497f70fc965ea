import { memoizeByText } from '../memoizeByText';
import type { GeometryParts } from '../sourceRecord';
import { findChild, findDescendants, getChildText, type XmlElement } from '../xml/xmlElement';
import { readColor } from './kmlColor';

// Ends the lookup when style maps refer to each other in a cycle.
const MAX_REFERENCE_DEPTH = 4;

type StylesById = Map<string | undefined, XmlElement>;

export interface StyleReference {
  inlineStyle?: XmlElement;
  styleUrl: string;
}

type StyleColors = Record<'icon' | 'line' | 'fill', string | undefined>;

function isStyleSelector({ name }: XmlElement): boolean {
  return name === 'Style' || name === 'StyleMap' || name === 'CascadingStyle';
}

export function readStyleReference(owner: XmlElement): StyleReference {
  return {
    inlineStyle: owner.children.find(isStyleSelector),
    styleUrl: getChildText(owner, 'styleUrl'),
  };
}

function indexStyles(root: XmlElement): StylesById {
  return new Map(
    findDescendants(root, isStyleSelector).map((style) => [
      style.attributes.id ?? style.attributes['kml:id'],
      style,
    ]),
  );
}

/** The `Style` elements that apply, inline before shared. */
function resolveStyles(
  { inlineStyle, styleUrl }: StyleReference,
  stylesById: StylesById,
  depth = 0,
): XmlElement[] {
  const sharedStyle = stylesById.get(styleUrl.slice(styleUrl.indexOf('#') + 1));
  return [inlineStyle, sharedStyle].flatMap((selector) => {
    if (!selector || depth === MAX_REFERENCE_DEPTH) return [];
    if (selector.name === 'Style') return [selector];
    const normalPair = selector.children.find((pair) => getChildText(pair, 'key') === 'normal');
    return resolveStyles(readStyleReference(normalPair ?? selector), stylesById, depth + 1);
  });
}

function resolveColors(reference: StyleReference, stylesById: StylesById): StyleColors {
  const styles = resolveStyles(reference, stylesById);
  const findColor = (name: string): string | undefined =>
    styles
      .flatMap((style) => findChild(style, name) ?? [])
      .map(readColor)
      .find(Boolean);
  return {
    icon: findColor('IconStyle'),
    line: findColor('LineStyle'),
    fill: findColor('PolyStyle'),
  };
}

/** Returns a function that gives the color of a placemark of the document `root`. */
export function createColorLookup(
  root: XmlElement,
): (reference: StyleReference, parts: GeometryParts) => string | undefined {
  const stylesById = indexStyles(root);
  const getSharedColors = memoizeByText((styleUrl) => resolveColors({ styleUrl }, stylesById));
  return (reference, { lines, polygons }) => {
    const colors = reference.inlineStyle
      ? resolveColors(reference, stylesById)
      : getSharedColors(reference.styleUrl);
    if (polygons.length > 0) return colors.line ?? colors.fill;
    return lines.length > 0 ? colors.line : colors.icon;
  };
}
