import proj4, { type ProjectionDefinition } from 'proj4';
import { findEpsgDefinition } from './epsgDefinitions';

export type Projection = InstanceType<typeof proj4.Proj> & Omit<ProjectionDefinition, 'datum'>;

const PARAMETER_PATTERN = /(\bPARAMETER\s*[[(]\s*")([^"]+)/gi;
const DATUM_PATTERN = /(?:\bDATUM\s*[[(]\s*"|\+datum=)([^"+]+)/i;
const WEB_MERCATOR_NAME_PATTERN = /(Pseudo|Web|Google[^"]*).Mercator/i;
/** Esri appends the vertical system to the horizontal one, which is then not valid WKT. */
const VERTICAL_SYSTEM_PATTERN = /,\s*VERTCS\s*\[[^]*/i;

function removeVerticalSystem(definition: string): string {
  return definition.trim().replace(VERTICAL_SYSTEM_PATTERN, '');
}

/** WKT parameter names are case-insensitive, but proj4 ignores those that it spells otherwise. */
function normalizeParameterNames(definition: string): string {
  return definition.replace(
    PARAMETER_PATTERN,
    (_match, keyword: string, name: string) => keyword + name.toLowerCase().replaceAll(' ', '_'),
  );
}

/** Older GDAL and QGIS write Web Mercator as an ellipsoidal Mercator that differs only in name. */
function isWebMercator(definition: string): boolean {
  const projection = WEB_MERCATOR_NAME_PATTERN.test(definition) && parseProjection(definition);
  if (!projection) return false;
  const { names, long0, lat0, x0, y0 } = projection;
  return names.includes('merc') && [long0, lat0, x0, y0].every((value) => value === 0);
}

/** Rewrites the forms that proj4 would misread. */
export function normalizeDefinition(text: string): string {
  const definition = normalizeParameterNames(text);
  return isWebMercator(definition) ? 'EPSG:3857' : definition;
}

/** The parameters of the projection, without those of a vertical system or a datum shift. */
export function listParameterNames(definition: string): string[] {
  const projectionText = removeVerticalSystem(definition).replace(/TARGETCRS[^]*/i, '');
  return Array.from(projectionText.matchAll(PARAMETER_PATTERN), ([, , name = '']) => name);
}

/** Empty if `definition` names no datum. */
export function getDatumName(definition: string): string {
  return DATUM_PATTERN.exec(expandEpsgCode(definition))?.[1]?.trim() ?? '';
}

function expandEpsgCode(definition: string): string {
  const code = /^EPSG:(\d+)$/i.exec(definition.trim())?.[1];
  return code ? (findEpsgDefinition(Number(code)) ?? `EPSG:${code}`) : definition;
}

/** Returns null when proj4 cannot parse `definition` or lacks its projection method. */
export function parseProjection(definition: string): Projection | null {
  try {
    return new proj4.Proj(expandEpsgCode(removeVerticalSystem(definition)));
  } catch {
    return null;
  }
}
