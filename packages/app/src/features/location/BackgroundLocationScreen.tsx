import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Radio from 'lucide-react-native/icons/radio';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useRuntime } from '../../runtime/useRuntime';
import { useSetting } from '../../runtime/useSetting';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import { Introduction } from '../../ui/Introduction';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { navigateBack } from '../../ui/navigation';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { getLocationController, type PermissionName } from './LocationController';
import { backgroundChoiceSetting } from './locationSettings';
import { getLocationStore } from './locationStore';
import { getAppSettingsAction } from './systemSettings';
import { useLocationState } from './useOwnFix';

/** Both systems offer "always" only after "while using" is granted. */
const REQUEST_ORDER: PermissionName[] = ['foreground', 'background', 'notifications'];

/** Says why the app wants "always", and what it costs in battery, before the system asks. */
export function BackgroundLocationScreen(): ReactNode {
  const runtime = useRuntime();
  const [choice, setChoice] = useSetting(backgroundChoiceSetting);
  const isRequesting = useLocationState((state) => state.isRequestingPermission);
  const needsSettings = useLocationState(({ permissions }) =>
    REQUEST_ORDER.some((name) => permissions?.[name] === 'denied'),
  );
  const alwaysLabel = Platform.OS === 'android' ? 'Allow all the time' : 'Always';

  function isGranted(name: PermissionName): boolean {
    return getLocationStore(runtime).getState().permissions?.[name] === 'granted';
  }

  function closeScreen(isAccepted: boolean): void {
    setChoice(isAccepted ? 'accepted' : 'declined');
    navigateBack();
  }

  async function requestPermissions(): Promise<void> {
    for (const name of REQUEST_ORDER) {
      if (!isGranted(name)) await getLocationController(runtime).requestPermission(name);
      if (!isGranted('foreground')) break;
    }
    if (needsSettings) getAppSettingsAction()?.onPress();
    const isAccepted = needsSettings || REQUEST_ORDER.every(isGranted);
    // iOS refuses a repeated request without a dialog, so the screen stays and offers the settings.
    if (isAccepted || choice === 'unasked') closeScreen(isAccepted);
  }

  return (
    <Screen
      title="Keep working in your pocket"
      footer={
        <>
          <Button
            label={needsSettings ? 'Open settings' : 'Continue'}
            isLoading={isRequesting}
            onPress={() => void requestPermissions()}
          />
          <Button
            label="Only while the app is open"
            variant="link"
            onPress={() => closeScreen(false)}
          />
        </>
      }
    >
      <Introduction
        icon={Smartphone}
        message={`To work with the screen off, set location to “${alwaysLabel}” and allow notifications.`}
      />
      <Notice
        tone="warning"
        icon={BatteryWarning}
        message="GPS in the background drains the battery. Carry a power bank for a full shift."
      />
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Radio} />}
          title="Location sharing"
          subtitle="While it’s on, your crew keeps seeing where you are."
        />
        <ListRow
          leading={<IconTile icon={BellRing} />}
          title="Proximity alerts"
          subtitle="You’re warned near a hazard, with or without signal."
        />
      </ListGroup>
    </Screen>
  );
}
