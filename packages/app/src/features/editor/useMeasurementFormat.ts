import { getBearingDeg, getDistanceM } from '@wildland/core/geo/sphere';
import { formatBearing, getBearingQuantity } from '@wildland/core/location/bearings';
import { convertTrueToMagnetic, getDeclinationDeg } from '@wildland/core/location/declination';
import type { Position } from '@wildland/core/model/geometry';
import { findSymbol } from '@wildland/core/symbols/symbolCatalog';
import type { SymbolGroup } from '@wildland/core/symbols/symbolGroups';
import {
  formatQuantity,
  getAreaQuantity,
  getChainsQuantity,
  getDistanceQuantity,
  getShortDistanceQuantity,
  type Quantity,
  type UnitSystem,
} from '@wildland/core/units/quantities';
import { useRuntime } from '../../runtime/useRuntime';
import { useSettingValue } from '../../runtime/useSetting';
import { joinDetails } from '../../ui/joinDetails';
import { northReferenceSetting, unitSystemSetting } from '../settings/displaySettings';

const FIRELINE_GROUPS = new Set<SymbolGroup | undefined>([
  'Fire edge',
  'Control line',
  'Planned line',
]);
/** A shorter segment has no meaningful bearing. */
const MIN_SEGMENT_LENGTH_M = 0.5;

export interface MeasurementFormat {
  unitSystem: UnitSystem;
  getArea: (areaM2: number) => Quantity;
  getHeight: (heightM: number) => Quantity;
  /** Chains, in US units. */
  getFirelineLength: (lengthM: number) => Quantity;
  /** A distance or, for the symbols of control line and fire edge, a fireline length. */
  getLength: (lengthM: number, symbolCode?: string | null) => Quantity;
  getBearing: (from: Position, to: Position) => Quantity;
  /** "21 ch · 035° T"; undefined when the positions coincide. */
  formatSegment: (from: Position, to: Position, symbolCode?: string | null) => string | undefined;
}

/** Formats measurements in the user's units and north reference. */
export function useMeasurementFormat(): MeasurementFormat {
  const { clock } = useRuntime();
  const unitSystem = useSettingValue(unitSystemSetting);
  const northReference = useSettingValue(northReferenceSetting);

  function getFirelineLength(lengthM: number): Quantity {
    return unitSystem === 'us'
      ? getChainsQuantity(lengthM)
      : getDistanceQuantity(lengthM, unitSystem);
  }

  function getLength(lengthM: number, symbolCode?: string | null): Quantity {
    return FIRELINE_GROUPS.has(findSymbol(symbolCode)?.group)
      ? getFirelineLength(lengthM)
      : getDistanceQuantity(lengthM, unitSystem);
  }

  function getDisplayedBearingDeg(from: Position, to: Position): number {
    const bearingDeg = getBearingDeg(from, to);
    return northReference === 'true'
      ? bearingDeg
      : convertTrueToMagnetic(bearingDeg, getDeclinationDeg(from, clock.getTimeMs()));
  }

  return {
    unitSystem,
    getFirelineLength,
    getLength,
    getArea: (areaM2) => getAreaQuantity(areaM2, unitSystem),
    getHeight: (heightM) => getShortDistanceQuantity(heightM, unitSystem),
    getBearing: (from, to) => getBearingQuantity(getDisplayedBearingDeg(from, to), northReference),
    formatSegment(from, to, symbolCode) {
      const lengthM = getDistanceM(from, to);
      if (lengthM < MIN_SEGMENT_LENGTH_M) return undefined;
      return joinDetails(
        formatQuantity(getLength(lengthM, symbolCode)),
        formatBearing(getDisplayedBearingDeg(from, to), northReference),
      );
    },
  };
}
