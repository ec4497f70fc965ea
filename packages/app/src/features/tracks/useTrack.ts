import { buildTrackPaths } from '@wildland/core/location/track';
import type { Position } from '@wildland/core/model/geometry';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useDocuments } from '../../runtime/useDocuments';
import type { Action } from '../../ui/Button';
import { useFeedback } from '../../ui/feedback/useFeedback';
import type { IconComponent } from '../../ui/Icon';
import { useLocationController } from '../location/useLocationController';
import { trackPointCollection, type Recording } from './trackCollections';

/** Null when no track is in progress. */
export function useRecording(): Recording | null {
  return useStore(useLocationController().recorder.state, (state) => state.recording);
}

/** The paths of the track in progress. */
export function useTrackPaths(): Position[][] {
  const points = useDocuments(trackPointCollection);
  return useMemo(
    () => buildTrackPaths([...(points ?? [])].sort((a, b) => a.index - b.index)),
    [points],
  );
}

/** Pause while recording, and Resume while paused. */
export function usePauseAction({ resumedAt }: Recording): Action & { icon: IconComponent } {
  const { recorder } = useLocationController();
  const { runSave } = useFeedback();
  return resumedAt === null
    ? { label: 'Resume', icon: Play, onPress: () => runSave(() => recorder.resumeRecording()) }
    : { label: 'Pause', icon: Pause, onPress: () => runSave(() => recorder.pauseRecording()) };
}
