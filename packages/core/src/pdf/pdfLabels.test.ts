import { expect, test } from 'vitest';
import { formatOutdatedAge, formatPdfShift, getDefaultPdfName } from './pdfLabels';

const STEM = 'ops_arch_e_land_20260812_2105_BearCreek_ORDEF000412';

test.each([
  [`${STEM}_0813day.pdf`, 'Bear Creek Operations'],
  ['forest_visitor_map.PDF', 'forest visitor map'],
  ['.pdf', 'PDF map'],
])('names %s "%s"', (fileName, expected) => {
  expect(getDefaultPdfName(fileName)).toBe(expected);
});

test.each([
  [`${STEM}_0813night.pdf`, 'Aug 13 night shift'],
  [`${STEM}.pdf`, 'Made Aug 12'],
  ['map.pdf', null],
])('the shift of %s is %s', (fileName, expected) => {
  expect(formatPdfShift(fileName)).toBe(expected);
});

test.each([
  ['_0813day', '2026-08-13T22:00', null],
  ['_0813day', '2026-08-14T06:00', '1 day old'],
  ['_0813night', '2026-08-14T06:00', null],
  ['_0813night', '2026-08-14T18:00', '2 days old'],
  ['', '2026-08-13T22:00', '1 day old'],
])('a map with the suffix "%s" has, at %s, the warning %s', (suffix, time, expected) => {
  expect(formatOutdatedAge(`${STEM}${suffix}.pdf`, new Date(time).getTime())).toBe(expected);
});
