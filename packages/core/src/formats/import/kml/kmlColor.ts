import { findChild, getChildText, type XmlElement } from '../xml/xmlElement';

/** Google Earth's pins, by the prefix of their file name. */
const PIN_COLORS = new Map([
  ['blu', 'blue'],
  ['blue', 'blue'],
  ['grn', 'green'],
  ['ltblu', 'cyan'],
  ['orange', 'orange'],
  ['pink', 'hotpink'],
  ['purple', 'purple'],
  ['red', 'red'],
  ['ylw', 'gold'],
]);

/** Converts KML's `aabbggrr`. Returns undefined where the color has no visible effect. */
function readColorElement(substyle: XmlElement): string | undefined {
  const [alpha, blue, green, red] =
    getChildText(substyle, 'color')
      .toLowerCase()
      .match(/[\da-f]{2}/g) ?? [];
  if (!blue || !green || !red || alpha === '00') return undefined;
  const color = `#${red}${green}${blue}`;
  return substyle.name === 'IconStyle' && color === '#ffffff' ? undefined : color;
}

/** CalTopo and Google Earth give the color of a marker in the address of its icon. */
function readIconColor(substyle: XmlElement): string | undefined {
  const url = getChildText(findChild(substyle, 'Icon'), 'href');
  const calTopoColor = /icon\.png\?cfg=.*?%2C([\da-f]{6})/i.exec(url)?.[1];
  return calTopoColor ?? PIN_COLORS.get(/\/(?:pushpin|paddle)\/(\w+)-/.exec(url)?.[1] ?? '');
}

/** The color of an `IconStyle`, `LineStyle` or `PolyStyle`, in hexadecimal or as a CSS name. */
export function readColor(substyle: XmlElement): string | undefined {
  return readColorElement(substyle) ?? readIconColor(substyle);
}
