import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { useMap } from '../map/useMap';
import { TAB_BAR_HEIGHT } from './tabs';

function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const map = useMap();

  function retryScreen(): void {
    // An open panel would be rendered again, and may be what failed.
    map.closePanel();
    resetErrorBoundary();
  }

  return (
    <Screen title="Something went wrong">
      <EmptyState
        icon={LifeBuoy}
        title="This screen couldn’t be shown"
        message="Everything you saved is still on this device."
        action={{ label: 'Try again', onPress: retryScreen }}
      />
      <Row gap="sm" wrap style={{ marginBottom: TAB_BAR_HEIGHT }}>
        <Button
          label="Pocket guide"
          icon={BookOpen}
          variant="secondary"
          grow
          onPress={() => router.navigate('/guide')}
        />
        <Button
          label="Export map"
          icon={Share}
          variant="secondary"
          grow
          onPress={() => router.push('/export')}
        />
      </Row>
    </Screen>
  );
}

/** A navigator's `screenLayout`. It confines a rendering error to one screen, so the others work. */
export function renderInErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={RecoveryScreen}>{children}</ErrorBoundary>;
}
