import type { TrackPoint } from '@wildland/core/location/track';
import type { Collection } from '../../data/database/collection';

/** The one track that has been started and not yet saved or discarded. */
export interface Recording {
  /** The map that was open at the start; null for the personal map. */
  incidentId: string | null;
  /** When recording last started or resumed; null while paused. */
  resumedAt: number | null;
  /** The time spent recording before `resumedAt`. */
  earlierDurationMs: number;
  pauseCount: number;
  pointCount: number;
  /** A copy, so that the background task can filter fixes without reading the whole track. */
  lastPoint?: TrackPoint;
}

export const recordingCollection: Collection<Recording> = {
  name: 'recording',
  getId: () => 'current',
};

export const trackPointCollection: Collection<TrackPoint & { index: number }> = {
  name: 'trackPoints',
  getId: (point) => String(point.index),
};

export function getRecordedDurationMs(recording: Recording, nowMs: number): number {
  return recording.earlierDurationMs + nowMs - (recording.resumedAt ?? nowMs);
}
