import type { Geometry, Position } from '@wildland/core/model/geometry';
import {
  sampleElevationProfile,
  type ElevationProfile,
} from '@wildland/core/terrain/elevationProfile';
import { ElevationSampler } from '@wildland/core/terrain/ElevationSampler';
import { samplePointTerrain, type PointTerrain } from '@wildland/core/terrain/pointTerrain';
import { useEffect, useMemo, useState } from 'react';
import { memoizePerRuntime } from '../../runtime/runtime';
import { useRuntime } from '../../runtime/useRuntime';
import { loadTile } from '../offline/offlineRuntime';
import { useRegionSelector } from '../offline/useRegions';
import { useIsOffline } from '../sync/useIsOffline';

/** The previous input's result stays this long, so that figures do not flicker as a point moves. */
const STALE_RESULT_LIFETIME_MS = 200;

const getElevationSampler = memoizePerRuntime(
  (runtime) => new ElevationSampler((tile) => loadTile(runtime, 'elevation', tile)),
);

function useTerrainLookup<Input, Output>(
  input: Input | null,
  sampleTerrain: (sampler: ElevationSampler, input: Input) => Promise<Output | null>,
): Output | null | undefined {
  const runtime = useRuntime();
  const [output, setOutput] = useState<Output | null>();
  // A connection or a finished download can supply a tile that was missing.
  const isOffline = useIsOffline();
  const readyCount = useRegionSelector(
    (regions) => regions.filter(({ state }) => state === 'ready').length,
  );

  useEffect(() => {
    if (input === null) {
      setOutput(undefined);
      return;
    }
    let isCurrent = true;
    const cancelExpiry = runtime.clock.setTimer(
      () => setOutput(undefined),
      STALE_RESULT_LIFETIME_MS,
    );
    void sampleTerrain(getElevationSampler(runtime), input).then((result) => {
      cancelExpiry();
      if (isCurrent) setOutput(result);
    });
    return () => {
      isCurrent = false;
      cancelExpiry();
    };
  }, [runtime, input, sampleTerrain, isOffline, readyCount]);

  return input === null ? undefined : output;
}

/** Null where the device has no elevation data; undefined while loading or without a position. */
export function usePointTerrain(position: Position | null): PointTerrain | null | undefined {
  const [lon, lat] = position ?? [];
  const stablePosition = useMemo(
    (): Position | null => (lon === undefined || lat === undefined ? null : [lon, lat]),
    [lon, lat],
  );
  return useTerrainLookup(stablePosition, samplePointTerrain);
}

/** Like `usePointTerrain`, for a line. `geometry` must be memoized. */
export function useElevationProfile(
  geometry: Geometry | null,
): ElevationProfile | null | undefined {
  return useTerrainLookup(geometry, sampleElevationProfile);
}
