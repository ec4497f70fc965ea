import type { NewFeature } from '../model/feature';
import { findFeatureSymbol, findPlannedSymbol } from '../symbols/symbolCatalog';

interface LineStatus {
  isCompleted: boolean;
  /** The symbol of the same type of line in the other status. */
  toggledCode: string;
}

/** Undefined for a feature that cannot be planned and completed. */
export function findLineStatus(feature: NewFeature): LineStatus | undefined {
  const symbol = findFeatureSymbol(feature);
  if (symbol?.completedCode) return { isCompleted: false, toggledCode: symbol.completedCode };
  const plannedSymbol = symbol && findPlannedSymbol(symbol.code);
  return plannedSymbol && { isCompleted: true, toggledCode: plannedSymbol.code };
}
