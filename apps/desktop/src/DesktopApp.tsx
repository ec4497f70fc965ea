import { App } from '@wildland/app/src/App';
import { StandaloneScreen } from '@wildland/app/src/features/shell/StandaloneScreen';
import type { Services } from '@wildland/app/src/services/Services';
import { EmptyState } from '@wildland/app/src/ui/EmptyState';
import { FONT_ASSETS } from '@wildland/app/src/ui/fonts';
import { useFonts } from 'expo-font';
import AppWindow from 'lucide-react-native/icons/app-window';
import type { ReactNode } from 'react';
import { getLastThemeName } from './chrome/documentTheme';
import { installQrDetector } from './QrDetector';
import { useTabLock } from './useTabLock';

installQrDetector();

function OtherTabScreen({ takeOver }: { takeOver: () => void }): ReactNode {
  useFonts(FONT_ASSETS);
  return (
    <StandaloneScreen themeName={getLastThemeName()}>
      <EmptyState
        icon={AppWindow}
        title="Your maps are open in another tab"
        message="The app works in one tab at a time, so that no edit is overwritten."
        action={{ label: 'Use this tab', onPress: takeOver }}
      />
    </StandaloneScreen>
  );
}

interface DesktopAppProps {
  services: Services;
  storageName: string;
}

export function DesktopApp({ services, storageName }: DesktopAppProps): ReactNode {
  const { status, takeOver } = useTabLock(storageName);

  if (status === 'requesting') return null;
  if (status === 'heldElsewhere') return <OtherTabScreen takeOver={takeOver} />;
  return <App services={services} />;
}
