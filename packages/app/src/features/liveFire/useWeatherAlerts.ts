import { getBoundsCenter, getCombinedBounds } from '@wildland/core/geo/bounds';
import { getDistanceM } from '@wildland/core/geo/sphere';
import { weatherAlertFeed } from '@wildland/core/liveFire/liveFeeds';
import { listOpenAlerts, type WeatherAlert } from '@wildland/core/liveFire/liveFireItems';
import type { Position } from '@wildland/core/model/geometry';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { useMemo } from 'react';
import { useNowMs } from '../../runtime/useNowMs';
import { useOwnFix } from '../location/useOwnFix';
import { useFeatures } from '../map/useFeatures';
import { useMapContent } from '../map/useMapContent';
import { useLiveFeed, type FeedState } from './useLiveFeed';

const MAX_INCIDENT_DISTANCE_M = 80_000;

/** The user's position, or the center of the open incident when they are not at it. */
function useAlertPosition(): Position | null {
  const { incidentId } = useMapContent();
  const features = useFeatures(incidentId);
  const bounds = useMemo(() => getCombinedBounds(features ?? []), [features]);
  const ownPosition = useOwnFix()?.position ?? null;
  if (incidentId === null || !bounds) return ownPosition;

  const center = getBoundsCenter(bounds);
  const isAtIncident = ownPosition && getDistanceM(ownPosition, center) <= MAX_INCIDENT_DISTANCE_M;
  return isAtIncident ? ownPosition : center;
}

export function useWeatherAlerts(): FeedState & { alerts: WeatherAlert[]; nowMs: number } {
  const nowMs = useNowMs(MINUTE_MS);
  const state = useLiveFeed(weatherAlertFeed, useAlertPosition());
  return { ...state, alerts: listOpenAlerts(state.copy?.items ?? [], nowMs), nowMs };
}
