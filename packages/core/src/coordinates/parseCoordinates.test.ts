import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getDistanceM } from '../geo/sphere';
import type { Position } from '../model/geometry';
import { COORDINATE_FORMATS, formatCoordinates } from './formatCoordinates';
import { parseCoordinates, parseSingleAngle } from './parseCoordinates';
import type { ParsedCoordinates } from './parsedCoordinates';

const HALF_DOME: Position = [-119.5332, 37.7459];

function parseValidText(text: string): ParsedCoordinates {
  const result = parseCoordinates(text);
  if (!result.ok) throw new Error(`${text}: ${result.error}`);
  return result.value;
}

test.each([
  ['dd', '37.7459, -119.5332'],
  ['dd', '37.7459,-119.5332'],
  ['dd', '37.7459-119.5332'],
  ['dd', ' (37.7459°,\t−119.5332°) '],
  ['dd', '37.7459n 119.5332w'],
  ['dd', 'N37.7459 W-119.5332'],
  ['dd', '37,7459 -119,5332'],
  ['dd', '-119.5332, 37.7459'],
  ['dd', 'Long: -119.5332 Lat: 37.7459'],
  ['dd', 'Lat/Long: 37.7459 / -119.5332 (WGS 84).'],
  ['dd', 'geo:37.7459,-119.5332?z=14'],
  ['ddm', '37 44.754 119 31.992'],
  ['ddm', '37 44.754 x -119 31.992'],
  ['ddm', 'N 37° 44.754′ W 119° 31.992′'],
  ['ddm', '37º44.754’n, 119º31.992’w'],
  ['ddm', '37 44.754 N 119 31.992'],
  ['ddm', '37 44.754 W 119 31.992'],
  ['ddm', 'W119 31.992 N37 44.754'],
  ['ddm', '37-44.754 -119-31.992'],
  ['ddm', '37 44,754 119 31,992'],
  ['ddm', '37 degrees 44.754 minutes north by 119 deg 31.992 min west'],
  ['ddm', '3744.754N 11931.992W'],
  ['dms', `37°44'45.2"N 119°31'59.5"W`],
  ['dms', '37° 44’ 45.2” -119° 31’ 59.5’’'],
  ['dms', '37 44 45.2 119 31 59.5'],
  ['dms', '37:44:45.2N 119:31:59.5W'],
  ['dms', '37d44m45.2s N 119d31m59.5s W'],
  ['dms', '374445.2N/1193159.5W'],
  ['utm', '11S 276808E 4180644N'],
  ['utm', '11 s 0276808 4180644'],
  ['utm', 'UTM Zone 11N 276808.2mE, 4180644.2mN'],
  ['utm', '11 276808 4180644'],
  ['utm', '11S E 276808 N 4180644'],
  ['usng', '11S KB 76808 80644'],
  ['usng', '11skb7680880644'],
])('reads %s from %j', (expectedFormat, text) => {
  const { position, format } = parseValidText(text);

  expect(format).toBe(expectedFormat);
  expect(getDistanceM(position, HALF_DOME)).toBeLessThan(1.5);
});

test.each([
  ['37 44.212', 'both the latitude and the longitude'],
  ['37 44.212 119', 'same format'],
  ['Pine Flat', 'same format'],
  ['', 'same format'],
  ['37 64.2 119 30.8', 'Minutes must be under 60, not 64.2'],
  ['37 44 212 119 30 871', 'Seconds must be under 60, not 212'],
  ['37.44.212 119.30.871', 'two decimal points'],
  ['97.1, -119.5', 'Latitude must be 90° or less'],
  ['37.1, -190.5', 'Longitude must be 180° or less'],
  ['37.1N 80.5N', 'one latitude'],
  ['N-37.1 W119.5', 'disagree'],
  ['61S 276808 4180644', 'zone must be from 1 to 60'],
  ['11O 276808 4180644', 'O is not a zone letter'],
  ['11N 276808 418064', 'northing needs 7 digits'],
  ['11S 276808 5180644', 'Northing 5180644 is not in zone 11S'],
  ['11S 976808 4180644', 'easting must be'],
  ['11S KB 7680 806440', 'same number of digits'],
  ['11S AB 76808 80644', 'no square AB'],
  ['11S KK 76808 80644', 'no square KK'],
  ['37.7 -119.5 NAD27', 'NAD 27'],
  ['1'.repeat(201), 'at most 200 characters'],
])('refuses %j and names the cause', (text, expectedMessage) => {
  expect(parseCoordinates(text)).toEqual({
    ok: false,
    error: expect.stringContaining(expectedMessage),
  });
});

test('reports that an unsigned longitude was read as west', () => {
  expect(parseValidText('37.5 119.5')).toMatchObject({
    position: [-119.5, 37.5],
    isWestAssumed: true,
  });
});

test.each([
  ['a plus sign', '37.5 +119.5', 119.5],
  ['the letter E', '37.5N 119.5E', 119.5],
  ['a position in Australia', '-33.9, 151.2', 151.2],
  ['a position in the western Aleutians', '52.9, 173.1', 173.1],
])('keeps the longitude east for %s', (_description, text, expectedLon) => {
  expect(parseValidText(text).position[0]).toBe(expectedLon);
});

test('reads a short USNG reference as the center of its cell', () => {
  const { position } = parseValidText('11S KB 768 806');

  expect(formatCoordinates(position, 'utm')).toBe('11S 276850E 4180650N');
});

test.each(COORDINATE_FORMATS)('reads back any western position formatted as %s', (format) => {
  const positions = fc.tuple(
    fc.double({ min: -180, max: -1, noNaN: true }),
    fc.double({ min: -79.9, max: 83.9, noNaN: true }),
  );

  fc.assert(
    fc.property(positions, (position) => {
      const parsed = parseValidText(formatCoordinates(position, format));
      expect(getDistanceM(parsed.position, position)).toBeLessThan(1.4);
    }),
  );
});

test.each([
  ["119° 18.750' W", { angleDeg: -119.3125, hemisphere: 'W' }],
  ['37,25°', { angleDeg: 37.25, hemisphere: undefined }],
  ['37 75', undefined],
  ['n/a', undefined],
])('parses %j as a single angle', (text, expected) => {
  expect(parseSingleAngle(text)).toEqual(expected);
});
