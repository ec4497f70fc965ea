import { expect, test } from 'vitest';
import { listMedicalSections } from './medicalForm';
import { buildReport } from './report';

function listSections(patientCount: string) {
  return listMedicalSections({ ...buildReport('report', 'medical', 0), values: { patientCount } });
}

test.each([
  ['', 1],
  ['0', 1],
  ['-2', 1],
  ['2', 2],
  ['2,', 2],
  ['500', 10],
])('a patient count of "%s" gives %d assessments', (patientCount, expectedCount) => {
  const assessments = listSections(patientCount).filter(({ title }) => title.startsWith('3.'));
  expect(assessments).toHaveLength(expectedCount);
});

test('no two fields share a key', () => {
  const keys = listSections('10').flatMap(({ fields }) => fields.map(({ key }) => key));
  expect(new Set(keys).size).toBe(keys.length);
});
