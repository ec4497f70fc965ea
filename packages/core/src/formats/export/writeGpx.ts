import { getPaths, getPolygons, type Geometry, type Position } from '../../model/geometry';
import { findFeatureSymbol, getSymbolKind } from '../../symbols/symbolCatalog';
import { mapItems, type Task } from '../../time/task';
import { formatTime } from './eventAttributes';
import { getDocumentTitle, type ExportDocument, type ExportedFeature } from './exportDocument';
import { formatDecimal, writeTextElement, XML_DECLARATION } from './xmlText';

const ROOT_TAG =
  '<gpx version="1.1" creator="Wildland" xmlns="http://www.topografix.com/GPX/1/1" xmlns:wildland="urn:wildland:gpx:1">';

function isWaypoint({ geometry }: ExportedFeature): boolean {
  return getSymbolKind(geometry) === 'point';
}

function writePoint(name: string, [lon, lat, elevationM]: Position, content = ''): string {
  const elevation = elevationM === undefined ? '' : `<ele>${formatDecimal(elevationM)}</ele>`;
  return `<${name} lat="${formatDecimal(lat)}" lon="${formatDecimal(lon)}">${elevation}${content}</${name}>`;
}

/** GPS receivers show `cmt` and map apps show `desc`, so both hold the notes. */
function writeDetails(feature: ExportedFeature): string {
  return [
    writeTextElement('name', feature.name),
    writeTextElement('cmt', feature.notes),
    writeTextElement('desc', feature.notes),
    writeTextElement('type', findFeatureSymbol(feature)?.name ?? ''),
    '<extensions>',
    writeTextElement('wildland:color', feature.color),
    writeTextElement('wildland:angle', feature.rotationDeg ? String(feature.rotationDeg) : ''),
    '</extensions>',
  ].join('');
}

function writeSegment(path: Position[], ringRole?: 'outer' | 'inner'): string {
  const points = path.map((position) => writePoint('trkpt', position)).join('');
  const extensions = ringRole
    ? `<extensions>${writeTextElement('wildland:ring', ringRole)}</extensions>`
    : '';
  return `<trkseg>${points}${extensions}</trkseg>`;
}

/** GPX has no polygons, so each ring becomes a closed segment that is marked with its role. */
function writeSegments(geometry: Geometry): string[] {
  if (getSymbolKind(geometry) === 'line')
    return getPaths(geometry).map((path) => writeSegment(path));
  return getPolygons(geometry).flatMap((rings) =>
    rings.map((ring, index) => writeSegment(ring, index === 0 ? 'outer' : 'inner')),
  );
}

function writeFeature(feature: ExportedFeature): string {
  if (!isWaypoint(feature)) {
    return `<trk>${writeDetails(feature)}${writeSegments(feature.geometry).join('')}</trk>`;
  }
  const content = writeTextElement('time', formatTime(feature.createdAt)) + writeDetails(feature);
  return getPaths(feature.geometry)
    .flat()
    .map((position) => writePoint('wpt', position, content))
    .join('\n');
}

export function* writeGpx(exportDocument: ExportDocument): Task<string[]> {
  const { features } = exportDocument;
  // The GPX schema puts all waypoints before all tracks.
  const orderedFeatures = [
    ...features.filter(isWaypoint),
    ...features.filter((feature) => !isWaypoint(feature)),
  ];
  const elements = yield* mapItems(orderedFeatures, writeFeature);
  const metadata = `<metadata>${writeTextElement('name', getDocumentTitle(exportDocument))}</metadata>`;
  return [XML_DECLARATION, ROOT_TAG, metadata, ...elements, '</gpx>'].map((line) => `${line}\n`);
}
