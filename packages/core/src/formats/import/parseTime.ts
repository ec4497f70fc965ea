// ISO 8601, or GDAL's form with slashes, a space and an offset in hours: 2026/08/15 14:30:00+00.
const YEAR_FIRST_PATTERN =
  /^(\d{4})[-/](\d\d)[-/](\d\d)(?:[T ](\d\d:[\d:.]+) ?(?:(Z|UTC)|([+-]\d\d):?(\d\d)?)?)?$/;
// The form of ArcGIS Hub downloads: Sat, 15 Aug 2026 14:30:00 GMT.
const HTTP_DATE_PATTERN = /^\w{3}, \d\d \w{3} \d{4} [\d:]{8} GMT$/;
// ArcGIS writes a null date as 1899-12-30, and Garmin as 0001-01-01.
const MIN_TIME_MS = Date.UTC(1900, 1);

function parseYearFirstMs(text: string): number {
  const match = YEAR_FIRST_PATTERN.exec(text);
  if (!match) return NaN;
  // A date alone means local midnight; `Date.parse` would read it as UTC.
  const [, year, month, day, time = '00:00', utcMarker, offsetHours, offsetMinutes = '00'] = match;
  const offset = offsetHours ? `${offsetHours}:${offsetMinutes}` : '';
  return Date.parse(`${[year, month, day].join('-')}T${time}${utcMarker ? 'Z' : offset}`);
}

/** Returns undefined for a form such as 08/09/2026, whose day and month are ambiguous. */
export function parseTimeMs(text: string): number | undefined {
  if (/^\d{12,13}$/.test(text)) return Number(text);
  const timeMs = HTTP_DATE_PATTERN.test(text) ? Date.parse(text) : parseYearFirstMs(text);
  return timeMs >= MIN_TIME_MS ? timeMs : undefined;
}
