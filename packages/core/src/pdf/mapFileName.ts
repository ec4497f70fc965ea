import { closestTo } from 'date-fns/closestTo';
import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';

/** Dates are `yyyy-MM-dd` and times `HH:mm`, local to the incident: the name has no time zone. */
interface MapFileName {
  /** Such as "Operations"; null for a code outside the standard. */
  mapType: string | null;
  incidentName: string | null;
  /** The unit identifier and local number, such as "CATNF001154". */
  incidentId: string | null;
  createdDate: string;
  createdTime: string | null;
  shift: Shift | null;
}

/** The operational period that the map is for. */
interface Shift {
  date: string;
  period: 'day' | 'night' | null;
}

const MAP_TYPES = new Map([
  ['airops', 'Air operations'],
  ['areasc', 'Areas of special concern'],
  ['brief', 'Briefing'],
  ['dam', 'Damage assessment'],
  ['facil', 'Facilities'],
  ['fhist', 'Fire history'],
  ['fuels', 'Fuels'],
  ['iap', 'IAP'],
  ['ir', 'Infrared'],
  ['ops', 'Operations'],
  ['owner', 'Ownership'],
  ['prog', 'Progression'],
  ['rehab', 'Rehabilitation'],
  ['sit', 'Situation'],
  ['struct', 'Structure protection'],
  ['trans', 'Transportation'],
  ['veg', 'Vegetation'],
  ['wfdss', 'WFDSS'],
]);

const PERIODS = ['day', 'night'] as const;
const DATE_FORMAT = 'yyyy-MM-dd';

// A second download of a file gets a suffix such as " (1)" or "-2".
const SUFFIX_PATTERN = /( ?\(\d+\)|[ -]\d)?\.pdf$/i;
const CREATED_PATTERN = /(?:^|_)(20\d\d)(\d\d)(\d\d)(?:_([01]\d|2[0-3])([0-5]\d))?(?=_|$)/;
const SHIFT_PATTERN = /_(?:20\d\d)?(\d\d)(\d\d)_?(day|night)?(?=_|$)/i;
const INCIDENT_ID_PATTERN = /_([A-Z]{2}[A-Z\d]{3,4}\d{6})(?=_|$)/i;

/** Parses an NWCG standard map file name; returns null when it has no valid creation date. */
export function parseMapFileName(fileName: string): MapFileName | null {
  const stem = fileName.replace(SUFFIX_PATTERN, '');
  const match = CREATED_PATTERN.exec(stem);
  if (!match) return null;
  const [createdText, year, month, day, hour, minute] = match;
  const createdDate = createDate(Number(year), Number(month), Number(day));
  if (!createdDate) return null;

  const [mapTypeCode = ''] = stem.toLowerCase().split('_');
  const remainder = stem.slice(match.index + createdText.length);
  const idMatch = INCIDENT_ID_PATTERN.exec(remainder);
  const nameLength = (idMatch ?? SHIFT_PATTERN.exec(remainder))?.index ?? remainder.length;
  return {
    mapType: MAP_TYPES.get(mapTypeCode) ?? null,
    incidentName: parseIncidentName(remainder.slice(0, nameLength)),
    incidentId: idMatch?.[1] ?? null,
    createdDate: lightFormat(createdDate, DATE_FORMAT),
    createdTime: hour && minute ? `${hour}:${minute}` : null,
    shift: parseShift(remainder.slice(nameLength), createdDate),
  };
}

function parseIncidentName(text: string): string | null {
  const words = text.replace(/([a-z])([A-Z])/g, '$1 $2');
  return words.replaceAll('_', ' ').trim() || null;
}

function parseShift(text: string, createdDate: Date): Shift | null {
  const [, month, day, periodText] = SHIFT_PATTERN.exec(text) ?? [];
  // The shift has no year, and a map made on December 31 can be for January 1.
  const candidateDates = [-1, 0, 1].flatMap(
    (yearOffset) =>
      createDate(createdDate.getFullYear() + yearOffset, Number(month), Number(day)) ?? [],
  );
  const date = closestTo(createdDate, candidateDates);
  if (!date) return null;
  return {
    date: lightFormat(date, DATE_FORMAT),
    period: PERIODS.find((period) => period === periodText?.toLowerCase()) ?? null,
  };
}

function createDate(year: number, month: number, day: number): Date | null {
  return isExists(year, month - 1, day) ? new Date(year, month - 1, day) : null;
}
