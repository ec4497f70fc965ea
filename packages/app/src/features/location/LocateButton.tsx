import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useRuntime } from '../../runtime/useRuntime';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { IconButton } from '../../ui/IconButton';
import { useMap } from '../map/useMap';
import { getLocationStore, useOwnFix } from './useOwnFix';

export function LocateButton(): ReactNode {
  const runtime = useRuntime();
  const map = useMap();
  const fix = useOwnFix();
  const { showSnackbar } = useFeedback();

  async function requestAccess(): Promise<void> {
    const { locationSource } = runtime.services;
    await locationSource.requestPermission();
    const access = await locationSource.getAccess();
    getLocationStore(runtime).setState({ access });
    showSnackbar({
      message:
        access.foreground === 'granted'
          ? 'Waiting for a GPS fix.'
          : 'Location is off for this app. Turn it on in your settings.',
    });
  }

  return (
    <IconButton
      label="Locate me"
      variant="floating"
      icon={fix ? LocateFixed : LocateOff}
      color={fix ? 'ownLocation' : 'textMuted'}
      onPress={() => (fix ? map.showPosition(fix.position) : void requestAccess())}
    />
  );
}
