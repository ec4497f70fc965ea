import proj4, { type Converter } from 'proj4';
import type { Position } from '../model/geometry';

export interface UtmZone {
  zone: number;
  hemisphere: 'N' | 'S';
}

export interface UtmPosition extends UtmZone {
  eastingM: number;
  northingM: number;
}

const convertersByCrs = new Map<string, Converter>();

function getConverter({ zone, hemisphere }: UtmZone): Converter {
  const crs = `EPSG:${(hemisphere === 'N' ? 32600 : 32700) + zone}`;
  const converter = convertersByCrs.get(crs) ?? proj4('EPSG:4326', crs);
  convertersByCrs.set(crs, converter);
  return converter;
}

/** The zone that contains a position. The irregular zones of Norway are not applied. */
export function getUtmZone([lon, lat]: Position): UtmZone {
  const zone = Math.min(60, Math.floor((lon + 180) / 6) + 1);
  return { zone, hemisphere: lat < 0 ? 'S' : 'N' };
}

/** Converts on WGS 84. Pass `utmZone` to continue one zone's grid past its edge. */
export function convertToUtm(position: Position, utmZone = getUtmZone(position)): UtmPosition {
  const { x, y } = getConverter(utmZone).forward({ x: position[0], y: position[1] });
  return { zone: utmZone.zone, hemisphere: utmZone.hemisphere, eastingM: x, northingM: y };
}

export function convertFromUtm(utm: UtmPosition): Position {
  const { x, y } = getConverter(utm).inverse({ x: utm.eastingM, y: utm.northingM });
  return [x, y];
}
