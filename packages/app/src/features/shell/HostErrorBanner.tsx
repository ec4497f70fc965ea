import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../ui/Banner';
import { SPACING } from '../../ui/tokens';

/** Stays below every screen after an error in a component that runs behind them all. */
export function HostErrorBanner({ resetErrorBoundary }: FallbackProps): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.sm;
  return (
    <View style={{ padding: SPACING.sm, paddingBottom }}>
      <Banner
        icon={CircleAlert}
        message="Something went wrong. Alerts and sharing may have stopped."
        action={{ label: 'Restart', onPress: resetErrorBoundary }}
      />
    </View>
  );
}
