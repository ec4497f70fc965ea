import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useServices } from '../../runtime/useRuntime';
import { Badge } from '../../ui/Badge';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { getAppSettingsAction, getServiceSettingsAction } from './systemSettings';
import { useLocationController } from './useLocationController';
import { useLocationState } from './useOwnFix';

interface PermissionRowProps {
  title: string;
  subtitle: string;
  isOn: boolean;
  /** Undefined when only the browser's own site settings can turn it on. */
  onTurnOn: (() => void) | undefined;
}

function PermissionRow({ isOn, onTurnOn, ...text }: PermissionRowProps): ReactNode {
  if (isOn)
    return <ListRow {...text} trailing={<Badge tone="primary" icon={Check} label="On" />} />;
  const badge = <Badge tone="warning" label={onTurnOn ? 'Turn on' : 'Blocked'} />;
  return <ListRow {...text} trailing={badge} onPress={onTurnOn} />;
}

export function PermissionRows(): ReactNode {
  const controller = useLocationController();
  const isPhone = useServices().locationSource.background !== null;
  const permissions = useLocationState((state) => state.permissions);
  if (!permissions) return null;

  const openAppSettings = getAppSettingsAction()?.onPress;
  const getRequest = (name: 'foreground' | 'notifications'): (() => void) | undefined =>
    permissions[name] === 'denied'
      ? openAppSettings
      : () => void controller.requestPermission(name);
  const hasLocation = permissions.isServiceEnabled && permissions.foreground === 'granted';

  return (
    <ListGroup>
      <PermissionRow
        title="Location"
        subtitle="For the map, Guide me and tracks"
        isOn={hasLocation}
        onTurnOn={
          permissions.isServiceEnabled
            ? getRequest('foreground')
            : getServiceSettingsAction()?.onPress
        }
      />
      {isPhone && hasLocation && (
        <PermissionRow
          title="Precise location"
          subtitle="To within feet instead of miles"
          isOn={permissions.isPrecise}
          onTurnOn={openAppSettings}
        />
      )}
      {isPhone && (
        <PermissionRow
          title="Location in your pocket"
          subtitle="For sharing and alerts"
          isOn={permissions.background === 'granted'}
          onTurnOn={() => router.push('/location/background')}
        />
      )}
      <PermissionRow
        title="Notifications"
        subtitle="For alerts outside the app"
        isOn={permissions.notifications === 'granted'}
        onTurnOn={getRequest('notifications')}
      />
    </ListGroup>
  );
}
