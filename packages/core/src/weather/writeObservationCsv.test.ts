import { expect, test } from 'vitest';
import { buildObservation } from '../testing/weatherFactories';
import { writeObservationCsv } from './writeObservationCsv';

test('the CSV keeps negative numbers numeric and leaves unknown cells empty', () => {
  const csv = writeObservationCsv([buildObservation({ dewPointF: -4, windMph: null })]);
  expect(csv).toContain(',85,56,17,-4,,SW,3,90,6940,S,40,unshaded,L,8,14,37.7369,-119.5145\r\n');
});
