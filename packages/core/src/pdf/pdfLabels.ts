import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';
import { singleLineTextSchema } from '../model/primitives';
import { DAY_MS, HOUR_MS } from '../time/durations';
import { parseMapFileName } from './mapFileName';

const MAX_NAME_LENGTH = 80;
/** A night shift, or a 24-hour one, has ended by 08:00 on the day after its date. */
const OVERNIGHT_SHIFT_END_MS = DAY_MS + 8 * HOUR_MS;

export const mapTitleSchema = v.pipe(
  singleLineTextSchema,
  v.nonEmpty('Enter a name for the map.'),
  v.maxLength(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
);

export function getDefaultPdfName(fileName: string): string {
  const { mapType, incidentName } = parseMapFileName(fileName) ?? {};
  const name =
    mapType && incidentName
      ? `${incidentName} ${mapType}`
      : fileName.replace(/\.pdf$/i, '').replaceAll('_', ' ');
  return name.trim().slice(0, MAX_NAME_LENGTH) || 'PDF map';
}

/** Such as "Aug 13 day shift" or "Made Aug 12"; null unless `fileName` is a standard one. */
export function formatPdfShift(fileName: string): string | null {
  const parsedName = parseMapFileName(fileName);
  if (!parsedName) return null;
  const { shift, createdDate } = parsedName;
  const date = format(parseISO(shift?.date ?? createdDate), 'MMM d');
  return shift ? [date, shift.period, 'shift'].filter(Boolean).join(' ') : `Made ${date}`;
}

/** Such as "2 days old", once the map's shift has ended or, with no shift, after a day. */
export function formatOutdatedAge(fileName: string, nowMs: number): string | null {
  const parsedName = parseMapFileName(fileName);
  if (!parsedName) return null;
  const { shift, createdDate, createdTime } = parsedName;
  const createdAtMs = parseISO(`${createdDate}T${createdTime ?? '12:00'}`).getTime();
  const expiresAtMs = shift
    ? parseISO(shift.date).getTime() + (shift.period === 'day' ? DAY_MS : OVERNIGHT_SHIFT_END_MS)
    : createdAtMs + DAY_MS;
  return nowMs > expiresAtMs ? `${formatDistanceStrict(nowMs, createdAtMs)} old` : null;
}
