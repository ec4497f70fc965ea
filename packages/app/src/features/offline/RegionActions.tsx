import { isRegionPending, type OfflineRegion } from '@wildland/core/offline/offlineRegion';
import MapIcon from 'lucide-react-native/icons/map';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Button, type Action } from '../../ui/Button';
import { useFeedback } from '../../ui/feedback/useFeedback';
import type { IconComponent } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/layout';
import { navigateToMap } from '../../ui/navigation';
import { useMap } from '../map/useMap';
import { RenameRegionSheet } from './RenameRegionSheet';
import { useRegionManager } from './useRegions';

export function RegionActions({ region }: { region: OfflineRegion }): ReactNode {
  const map = useMap();
  const manager = useRegionManager();
  const { confirmAction, runSave } = useFeedback();
  const [isRenaming, setIsRenaming] = useState(false);
  const { id, name, state } = region;

  function showOnMap(): void {
    map.closePanel();
    map.showBounds(region.bounds);
    navigateToMap();
  }

  function getMainAction(): Action & { icon: IconComponent } {
    if (state === 'ready') return { label: 'Show', icon: MapIcon, onPress: showOnMap };
    if (isRegionPending(region)) {
      return { label: 'Pause', icon: Pause, onPress: () => runSave(() => manager.pauseRegion(id)) };
    }
    const onPress = (): void => runSave(() => manager.resumeRegion(id));
    return state === 'failed'
      ? { label: 'Retry', icon: RotateCw, onPress }
      : { label: 'Resume', icon: Play, onPress };
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${name}?`,
      message: 'You’ll need signal to see this area’s map again. Your features aren’t affected.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) runSave(() => manager.deleteRegion(id));
  }

  return (
    <Row gap="sm">
      <Button {...getMainAction()} variant="secondary" grow />
      <IconButton
        label={`Rename ${name}`}
        icon={Pencil}
        variant="square"
        onPress={() => setIsRenaming(true)}
      />
      <IconButton
        label={`Delete ${name}`}
        icon={Trash}
        variant="square"
        color="danger"
        onPress={() => void confirmDeletion()}
      />
      {isRenaming && <RenameRegionSheet region={region} onClose={() => setIsRenaming(false)} />}
    </Row>
  );
}
