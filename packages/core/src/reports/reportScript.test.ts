import { expect, test } from 'vitest';
import { buildReport } from './report';
import { buildReportScript } from './reportScript';

function buildMedicalLine(lineNumber: number, values: Record<string, string>) {
  return buildReportScript({ ...buildReport('report', 'medical', 0), values })[lineNumber - 1];
}

test('a half-filled line names its blank fields', () => {
  expect(buildMedicalLine(4, { evacuationLocation: 'H-3' }).blankLabels).toEqual([
    'Patient’s ETA to evacuation location',
    'Helispot or extraction site size and hazards',
  ]);
});

test('a field that holds only white space is blank', () => {
  expect(buildMedicalLine(1, { callSign: ' \n' }).blankLabels).toEqual(['Your callsign']);
});

test('blank frequencies and tones are not named', () => {
  expect(buildMedicalLine(6, {}).blankLabels.join()).not.toMatch(/RX|TX/);
});
