import { escapeText } from 'entities/escape';
import { getPaths, getPolygons, type Geometry, type Position } from '../../model/geometry';
import { getSymbolKind } from '../../symbols/symbolCatalog';
import { mapItems, type Task } from '../../time/task';
import { formatTime, getSymbolAttributes } from './eventAttributes';
import { getDocumentTitle, type ExportDocument, type ExportedFeature } from './exportDocument';
import { writeKmlStyle, type IconPaths } from './writeKmlStyle';
import { escapeXml, formatDecimal, writeTextElement, XML_DECLARATION } from './xmlText';

function writeCoordinates(path: Position[]): string {
  const tuples = path.map((position) => position.map(formatDecimal).join(','));
  return `<coordinates>${tuples.join(' ')}</coordinates>`;
}

function writeBoundary(ring: Position[], ringIndex: number): string {
  const name = ringIndex === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs';
  return `<${name}><LinearRing>${writeCoordinates(ring)}</LinearRing></${name}>`;
}

function writeParts(geometry: Geometry): string[] {
  switch (getSymbolKind(geometry)) {
    case 'point':
      return getPaths(geometry).map((path) => `<Point>${writeCoordinates(path)}</Point>`);
    case 'line':
      return getPaths(geometry).map(
        (path) => `<LineString><tessellate>1</tessellate>${writeCoordinates(path)}</LineString>`,
      );
    case 'polygon':
      return getPolygons(geometry).map(
        (rings) => `<Polygon>${rings.map(writeBoundary).join('')}</Polygon>`,
      );
  }
}

/** The time is data rather than a `TimeStamp`, which Google Earth's time slider would filter on. */
function writeExtendedData(feature: ExportedFeature): string {
  const attributes = { ...getSymbolAttributes(feature), CreateDate: formatTime(feature.createdAt) };
  const elements = Object.entries<string | number | boolean>(attributes).map(
    ([key, value]) =>
      `<Data name="${escapeXml(key)}"><value>${escapeXml(String(value))}</value></Data>`,
  );
  return `<ExtendedData>${elements.join('')}</ExtendedData>`;
}

function writePlacemark(feature: ExportedFeature, styleId: string): string {
  const parts = writeParts(feature.geometry);
  return [
    '<Placemark>',
    writeTextElement('name', feature.name),
    // Viewers render a description as HTML, so the notes are escaped for HTML as well as for XML.
    writeTextElement('description', escapeText(feature.notes)),
    `<styleUrl>#${styleId}</styleUrl>`,
    writeExtendedData(feature),
    parts.length > 1 ? `<MultiGeometry>${parts.join('')}</MultiGeometry>` : parts.join(''),
    '</Placemark>',
  ].join('');
}

export function* writeKml(
  exportDocument: ExportDocument,
  iconPaths: IconPaths = new Map(),
): Task<string[]> {
  const styleIds = new Map<string, string>();
  const placemarks = yield* mapItems(exportDocument.features, (feature) => {
    const style = writeKmlStyle(feature, iconPaths);
    const styleId = styleIds.get(style) ?? `style${styleIds.size + 1}`;
    styleIds.set(style, styleId);
    return writePlacemark(feature, styleId);
  });
  return [
    XML_DECLARATION,
    '<kml xmlns="http://www.opengis.net/kml/2.2"><Document>',
    writeTextElement('name', getDocumentTitle(exportDocument)),
    ...[...styleIds].map(([style, styleId]) => `<Style id="${styleId}">${style}</Style>`),
    ...placemarks,
    '</Document></kml>',
  ].map((line) => `${line}\n`);
}
