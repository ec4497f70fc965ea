import Monitor from 'lucide-react-native/icons/monitor';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { DevDevice } from '../devDevice';
import { closeSecondPhone, isFirstPhone } from '../phoneFrames';

const ICON_SIZE = 16;

export function PhoneBar({ device: { network, user } }: { device: DevDevice }): ReactNode {
  const { isOnline } = useStore(network.state);
  const [isDesktopSize, setIsDesktopSize] = useState(false);
  return (
    <div className="phone-bar">
      <strong>{user?.displayName ?? 'Fresh install'}</strong>
      <button role="switch" aria-checked={isOnline} onClick={() => network.setIsOnline(!isOnline)}>
        {isOnline ? <Wifi size={ICON_SIZE} /> : <WifiOff size={ICON_SIZE} />}
        {isOnline ? 'Signal on' : 'No signal'}
      </button>
      <button
        name="desktop-size"
        title="Desktop size"
        aria-pressed={isDesktopSize}
        onClick={() => setIsDesktopSize(!isDesktopSize)}
      >
        <Monitor size={ICON_SIZE} />
      </button>
      <button title="Restart app" onClick={() => location.reload()}>
        <RotateCw size={ICON_SIZE} />
      </button>
      {!isFirstPhone() && (
        <button title="Close this phone" onClick={closeSecondPhone}>
          <X size={ICON_SIZE} />
        </button>
      )}
    </div>
  );
}
