import { expect, test } from 'vitest';
import { getDestination } from '../geo/sphere';
import { buildLine } from '../testing/factories';
import { getLineTotals } from './lineTotals';

function buildControlLine(symbolCode: string, lengthM: number) {
  return { symbolCode, geometry: buildLine([0, 0], getDestination([0, 0], 0, lengthM)) };
}

test('totals completed and planned line by type', () => {
  const totals = getLineTotals([
    buildControlLine('completed-hand-line', 100),
    buildControlLine('completed-hand-line', 250),
    buildControlLine('planned-hand-line', 400),
    buildControlLine('planned-dozer-line', 900),
  ]);

  expect(totals).toEqual([
    { typeName: 'Hand Line', completedM: expect.closeTo(350), plannedM: expect.closeTo(400) },
    { typeName: 'Dozer Line', completedM: 0, plannedM: expect.closeTo(900) },
  ]);
});

test('leaves out lines that are not control line', () => {
  expect(getLineTotals([buildControlLine('escape-route', 100)])).toEqual([]);
});
