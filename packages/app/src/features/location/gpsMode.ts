import { SECOND_MS } from '@wildland/core/time/durations';
import type { BackgroundOptions, LocationAccess } from '../../services/LocationSource';
import { joinDetails } from '../../ui/joinDetails';

const ALERT_INTERVAL_MS = 5 * SECOND_MS;
const NAVIGATION_INTERVAL_MS = 3 * SECOND_MS;

export interface GpsDemand {
  isForeground: boolean;
  isPositionOnScreen: boolean;
  /** Null while sharing is off. */
  sharingIntervalMs: number | null;
  hasAlertZones: boolean;
  isGuiding: boolean;
  isRecording: boolean;
}

export interface GpsMode {
  watchesFixes: boolean;
  watchesCompass: boolean;
  background: BackgroundOptions | null;
}

interface Activity extends BackgroundOptions {
  /** Both systems let a session that the user starts in the app continue under "while using". */
  needsAlways: boolean;
}

function listActivities(demand: GpsDemand): Activity[] {
  const { sharingIntervalMs, hasAlertZones, isGuiding, isRecording } = demand;
  const activities = [
    sharingIntervalMs !== null && {
      description: 'Sharing your location',
      intervalMs: sharingIntervalMs,
      needsAlways: true,
    },
    hasAlertZones && {
      description: 'Proximity alerts',
      intervalMs: ALERT_INTERVAL_MS,
      needsAlways: true,
    },
    isGuiding && {
      description: 'Guide me',
      intervalMs: NAVIGATION_INTERVAL_MS,
      needsAlways: false,
    },
    isRecording && {
      description: 'Recording a track',
      intervalMs: NAVIGATION_INTERVAL_MS,
      needsAlways: false,
    },
  ];
  return activities.filter((activity) => activity !== false);
}

function mergeActivities(activities: Activity[]): BackgroundOptions | null {
  if (activities.length === 0) return null;
  return {
    intervalMs: Math.min(...activities.map(({ intervalMs }) => intervalMs)),
    description: joinDetails(...activities.map(({ description }) => description)),
  };
}

/** The least GPS use that serves `demand` within `access`. */
export function selectGpsMode(demand: GpsDemand, access: LocationAccess): GpsMode {
  if (access.foreground !== 'granted') {
    return { watchesFixes: false, watchesCompass: false, background: null };
  }
  const activities = listActivities(demand);
  const canWatch = demand.isForeground && access.isServiceEnabled;
  // Updates cannot be restarted in the background, so there they outlast an outage of the service.
  const canRunTask = access.isServiceEnabled || !demand.isForeground;
  const permittedActivities = activities.filter(
    ({ needsAlways }) => !needsAlways || access.background === 'granted',
  );
  return {
    watchesFixes: canWatch && (demand.isPositionOnScreen || activities.length > 0),
    watchesCompass: canWatch && demand.isPositionOnScreen,
    background: canRunTask ? mergeActivities(permittedActivities) : null,
  };
}
