import { getLengthM } from '../geo/measurements';
import type { NewFeature } from '../model/feature';
import { findFeatureSymbol, SYMBOLS } from '../symbols/symbolCatalog';

/** The length of one type of control line, such as "Hand Line". */
interface LineTotal {
  typeName: string;
  completedM: number;
  plannedM: number;
}

/** A total for each type of line that can be planned and completed, and that `features` contain. */
export function getLineTotals(features: NewFeature[]): LineTotal[] {
  const lengthsByCode = new Map<string, number>();
  for (const feature of features) {
    const symbol = findFeatureSymbol(feature);
    if (symbol?.kind !== 'line') continue;
    lengthsByCode.set(
      symbol.code,
      (lengthsByCode.get(symbol.code) ?? 0) + getLengthM(feature.geometry),
    );
  }

  return SYMBOLS.flatMap(({ code, completedCode, namePrefix }) => {
    if (completedCode === undefined) return [];
    const completedM = lengthsByCode.get(completedCode) ?? 0;
    const plannedM = lengthsByCode.get(code) ?? 0;
    return completedM + plannedM > 0 ? [{ typeName: namePrefix.trim(), completedM, plannedM }] : [];
  });
}
