import proj4, { type Converter } from 'proj4';
import { getDatumName, type Projection } from './crsDefinition';
import { getNad27Shift } from './nad27';

type DatumShiftLookup = (lon: number, lat: number) => Converter;

/** proj4 skips the datum shift when either side has no datum. */
export const LON_LAT_WITHOUT_DATUM = new proj4.Proj('+proj=longlat');

const WGS84_SEMI_MAJOR_AXIS_M = 6_378_137;

/** Qornoq 1927 is a datum of Greenland. */
const NAD27_PATTERN = /^(?!.*Qornoq).*(1927|NAD.?27|Hawaiian|Puerto.Rico)/i;
/** Some county systems put NAD83 on an ellipsoid that is enlarged to the height of the ground. */
const NAD83_PATTERN = /NAD.?(19)?83/i;
/** These have the ellipsoid of WGS 84, but lie up to 324 m from it. */
const OFF_CENTER_PATTERN = /GGRS|Greek|IG05|Israel|Kuwait|Vietnam|Xrail/i;
/** proj4 bundles shifts for many more datums, some of them superseded or meant for another region. */
const VERIFIED_SHIFT_PATTERN =
  /Amersfoort|CH1903|MGI$|Militar-Geographische|New.Zealand.*1949|OSGB.?(19)?36|Great.Britain.1936|TM65/i;

/** A datum with no reliable shift can be over a kilometer from WGS 84. */
export function isDatumSupported(definition: string, { datum }: Projection): boolean {
  const name = getDatumName(definition);
  if (NAD27_PATTERN.test(name) || NAD83_PATTERN.test(name)) return true;

  const hasShift = datum.datum_type !== LON_LAT_WITHOUT_DATUM.datum.datum_type;
  const declaresShift = /TOWGS84|X-axis.translation/i.test(definition);
  if (hasShift && (declaresShift || VERIFIED_SHIFT_PATTERN.test(name))) return true;

  const isSphere = datum.es === 0;
  return isSphere || (datum.a === WGS84_SEMI_MAJOR_AXIS_M && !OFF_CENTER_PATTERN.test(name));
}

export function createDatumShiftLookup(
  definition: string,
  { datum }: Projection,
): DatumShiftLookup {
  if (NAD27_PATTERN.test(getDatumName(definition))) return getNad27Shift;
  const shift = proj4(new proj4.Proj({ title: '', projName: 'longlat', datum }), 'WGS84');
  return () => shift;
}
