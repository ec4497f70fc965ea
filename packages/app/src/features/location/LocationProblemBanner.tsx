import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../runtime/useRuntime';
import { useSettingValue } from '../../runtime/useSetting';
import { useAlertZones } from '../alerts/useAlertZones';
import { MapNotice } from '../map/notices/MapNotice';
import { useMapState } from '../map/useMap';
import { sharedIncidentIdsSetting } from '../sharing/sharingSettings';
import { SharingSheet } from '../sharing/SharingSheet';
import { TrackSheet } from '../tracks/TrackSheet';
import {
  BACKGROUND_SETUP_ACTION,
  FOREGROUND_ONLY_MESSAGES,
  type LocationProblem,
} from './locationProblems';
import { backgroundChoiceSetting } from './locationSettings';
import { useLocationController } from './useLocationController';
import {
  useAreAlertsForegroundOnly,
  useIsForegroundOnly,
  useLocationProblem,
} from './useLocationProblem';

function useActiveProblem(): LocationProblem | null {
  const { recorder } = useLocationController();
  const { background } = useServices().locationSource;
  const problem = useLocationProblem();
  const isForegroundOnly = useIsForegroundOnly();
  const areAlertsForegroundOnly = useAreAlertsForegroundOnly();
  const backgroundChoice = useSettingValue(backgroundChoiceSetting);
  const sharedIds = useSettingValue(sharedIncidentIdsSetting);
  const hasAlerts = useAlertZones().some(({ isMuted }) => !isMuted);
  const isRecording = useStore(recorder.state, () => recorder.isRecording());
  const isSharing = sharedIds.length > 0;

  if (!isSharing && !hasAlerts && !isRecording) return null;
  if (problem || !background) return problem;
  if (isSharing && isForegroundOnly) {
    return { message: FOREGROUND_ONLY_MESSAGES.sharing, action: BACKGROUND_SETUP_ACTION };
  }
  // A teammate can create an alert, so this reminder has to be one that the user can turn down.
  if (hasAlerts && areAlertsForegroundOnly && backgroundChoice !== 'declined') {
    return { message: FOREGROUND_ONLY_MESSAGES.alerts, action: BACKGROUND_SETUP_ACTION };
  }
  return null;
}

/** Warns on the map when something that the user relies on is on but cannot work. */
export function LocationProblemBanner(): ReactNode {
  const problem = useActiveProblem();
  const isShownInPanel = useMapState(
    ({ panel }) => panel?.element.type === SharingSheet || panel?.element.type === TrackSheet,
  );
  return problem && !isShownInPanel && <MapNotice icon={LocateOff} {...problem} />;
}
