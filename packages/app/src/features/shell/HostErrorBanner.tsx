import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../ui/Banner';
import { SPACING } from '../../ui/tokens';

const HEADER_CLEARANCE = 76;

/** Stays on screen after an error in a component that runs behind every screen. */
export function HostErrorBanner({ resetErrorBoundary }: FallbackProps): ReactNode {
  const top = useSafeAreaInsets().top + HEADER_CLEARANCE;
  return (
    <View style={{ position: 'absolute', top, left: SPACING.md, right: SPACING.md }}>
      <Banner
        icon={CircleAlert}
        message="Something went wrong. Alerts and sharing may have stopped."
        action={{ label: 'Restart', onPress: resetErrorBoundary }}
      />
    </View>
  );
}
