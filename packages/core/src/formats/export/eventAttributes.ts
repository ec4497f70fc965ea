import { formatDegreesMinutes } from '../../coordinates/degreesMinutes';
import { getAreaM2, getLengthM } from '../../geo/measurements';
import type { FeatureFields } from '../../model/feature';
import { findFeatureSymbol, getSymbolKind } from '../../symbols/symbolCatalog';
import { METERS_PER_FOOT, SQUARE_METERS_PER_ACRE } from '../../units/quantities';
import type { ExportDocument, ExportedFeature } from './exportDocument';

type EventAttributes = Record<string, string | number | boolean | null>;

// An imported attribute with one of these keys would be read back in place of an edited field.
const RESERVED_KEY_PATTERN =
  /^(name|notes|description|color|created|wkt|geom(etry)?|lat(itude)?|long?|lng|longitude|datum.*)$/i;

const MAP_METHODS: Record<FeatureFields['captureMethod'], string> = {
  drawn: 'Hand Sketch',
  gps: 'Phone/Tablet',
  track: 'GPS-Unknown Travel Method',
  typed: 'Other',
  projected: 'Other',
  imported: 'Other',
};

export function formatTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** The source attributes of `feature`, with those that describe its symbol brought up to date. */
export function getSymbolAttributes(feature: ExportedFeature): FeatureFields['attributes'] {
  const attributes: FeatureFields['attributes'] = {};
  for (const [key, value] of Object.entries(feature.attributes)) {
    attributes[RESERVED_KEY_PATTERN.test(key) ? `source_${key}` : key] = value;
  }
  const symbol = findFeatureSymbol(feature);
  if (symbol) attributes.FeatureCategory = symbol.name;
  if (symbol && feature.rotationDeg !== 0) attributes.Angle = feature.rotationDeg;
  return attributes;
}

/** Reorders "N 37° 44.212′" into the schema's "37° 44.212' N". */
function toEventDegreesMinutes(angle: string): string {
  return angle.replace(/^(\w) (.*)′$/, "$2' $1");
}

function getGeometryAttributes({
  geometry,
  createdAt,
  rotationDeg,
}: ExportedFeature): EventAttributes {
  const time = formatTime(createdAt);
  if (getSymbolKind(geometry) === 'line') {
    return { LineDateTime: time, LengthFeet: Math.round(getLengthM(geometry) / METERS_PER_FOOT) };
  }
  if (getSymbolKind(geometry) === 'polygon') {
    const acres = getAreaM2(geometry) / SQUARE_METERS_PER_ACRE;
    return { PolygonDateTime: time, GISAcres: Number(acres.toFixed(2)) };
  }
  if (geometry.type !== 'Point') return { PointDateTime: time };

  const [latitude, longitude] = formatDegreesMinutes(geometry.coordinates);
  const elevationM = geometry.coordinates[2];
  return {
    PointDateTime: time,
    Angle: rotationDeg,
    LatWGS84_DDM: toEventDegreesMinutes(latitude),
    LongWGS84_DDM: toEventDegreesMinutes(longitude),
    ...(elevationM !== undefined && { ElevationFeet: Math.round(elevationM / METERS_PER_FOOT) }),
  };
}

/** The attributes of `feature` in the NWCG Event schema (PMS 936). */
export function getEventAttributes(
  feature: ExportedFeature,
  incident: ExportDocument['incident'],
): EventAttributes {
  return {
    IncidentName: incident?.name ?? null,
    FeatureCategory: 'Other',
    MapMethod: MAP_METHODS[feature.captureMethod],
    ...getSymbolAttributes(feature),
    Label: feature.name || null,
    Comments: feature.notes || null,
    DeleteThis: 'No',
    // A polygon that is Public and Approved is published nationally, which is not a crew's call.
    FeatureAccess: feature.attributes.FeatureAccess === 'Restricted' ? 'Restricted' : 'Incident',
    FeatureStatus: 'Proposed',
    IsVisible: 'Yes',
    CreateDate: formatTime(feature.createdAt),
    DateCurrent: formatTime(feature.updatedAt),
    ...getGeometryAttributes(feature),
  };
}
