import Flame from 'lucide-react-native/icons/flame';
import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactNode } from 'react';
import type { IconComponent } from '../../ui/Icon';
import { OverlayToggle } from '../layers/sheet/OverlayToggle';
import { FIRE_OVERLAY, HEAT_OVERLAY, useLiveOverlay, type LiveOverlay } from './useLiveOverlay';

function LiveToggle({ overlay, icon }: { overlay: LiveOverlay; icon: IconComponent }): ReactNode {
  const { isOn, setIsOn } = useLiveOverlay(overlay);
  return (
    <OverlayToggle label={overlay.name} icon={icon} isOn={isOn} onToggle={() => setIsOn(!isOn)} />
  );
}

export function LiveFireToggles(): ReactNode {
  return (
    <>
      <LiveToggle overlay={FIRE_OVERLAY} icon={Flame} />
      <LiveToggle overlay={HEAT_OVERLAY} icon={Satellite} />
    </>
  );
}
