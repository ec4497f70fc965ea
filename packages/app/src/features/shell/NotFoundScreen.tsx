import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { navigateToMap } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Not found">
      <EmptyState
        icon={Signpost}
        title="There’s nothing here"
        message="The link may be old, or what it points to isn’t on this device."
        action={{ label: 'Go to the map', onPress: navigateToMap }}
      />
    </Screen>
  );
}
