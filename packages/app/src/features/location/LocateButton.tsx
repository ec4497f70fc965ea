import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import type { ReactNode } from 'react';
import { useRuntime } from '../../runtime/useRuntime';
import { useFeedback } from '../../ui/feedback/useFeedback';
import type { IconComponent } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { getLocationStore, type FollowMode } from './locationStore';
import { useEnsureLocation } from './useEnsureLocation';
import { useLocationState } from './useOwnFix';

const STATES: Record<FollowMode, { icon: IconComponent; label: string; nextMode: FollowMode }> = {
  off: { icon: Locate, label: 'Locate me', nextMode: 'northUp' },
  northUp: { icon: LocateFixed, label: 'Turn the map with me', nextMode: 'headingUp' },
  headingUp: { icon: Navigation2, label: 'Keep north up', nextMode: 'northUp' },
};

export function LocateButton(): ReactNode {
  const hasFix = useLocationState(({ fix }) => fix !== null);
  const ensureLocation = useEnsureLocation();
  const { showSnackbar } = useFeedback();
  const store = getLocationStore(useRuntime());
  const mode = useLocationState((state) => state.followMode);
  const { icon, label, nextMode } = STATES[mode];

  async function advanceMode(): Promise<void> {
    if (!(await ensureLocation())) return;
    store.setState({ followMode: hasFix ? nextMode : 'northUp' });
    if (!hasFix) showSnackbar({ icon: Locate, message: 'Waiting for a GPS fix.' });
  }

  return (
    <IconButton
      label={label}
      variant="floating"
      icon={hasFix ? icon : LocateOff}
      color={hasFix ? 'ownLocation' : 'textMuted'}
      isSelected={mode !== 'off'}
      onPress={() => void advanceMode()}
    />
  );
}
