import { getBounds } from '@wildland/core/geo/bounds';
import { expandBounds } from '@wildland/core/geo/rectangles';
import { useKeepAwake } from 'expo-keep-awake';
import { Redirect } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSetting } from '../../runtime/useSetting';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { FontScaleLimit } from '../../ui/FontScaleLimit';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { navigateBack, navigateToMap } from '../../ui/navigation';
import { ThemedStatusBar } from '../../ui/Screen';
import { SPACING } from '../../ui/tokens';
import { createStyles, ThemeContext, useThemeName } from '../../ui/useTheme';
import { useOpenMap } from '../incidents/useIncidents';
import { useGpsWhileFocused } from '../location/useGpsWhileFocused';
import { useOwnFix } from '../location/useOwnFix';
import { useMap } from '../map/useMap';
import { GuideHeader } from './GuideHeader';
import { GuideInstruments } from './GuideInstruments';
import { guideSessionSetting, type GuideTarget } from './guideTarget';
import { openDrivingDirections } from './openDrivingDirections';
import { useGuidance } from './useGuidance';

const MAX_FRAMING_ZOOM = 17;

function GuideContent({ target, onStop }: { target: GuideTarget; onStop: () => void }): ReactNode {
  // Deactivating rejects if the system refused to keep the screen awake.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useGpsWhileFocused();
  const styles = useStyles();
  const map = useMap();
  const openMap = useOpenMap();
  const fix = useOwnFix();
  const { showError } = useFeedback();
  const view = useGuidance(target);
  const { guidance } = view;

  function showMap(): void {
    map.closePanel();
    if (fix && guidance) {
      const bounds = getBounds({
        type: 'LineString',
        coordinates: [fix.position, guidance.destination],
      });
      // The margin keeps both ends clear of the map's banners and edge buttons.
      map.showBounds(expandBounds(bounds, guidance.distanceM / 4), MAX_FRAMING_ZOOM);
    }
    if (target.type === 'position') navigateToMap();
    else openMap(target.incidentId);
  }

  function showDirections(): void {
    if (!guidance) return;
    openDrivingDirections(guidance.destination).catch(() => showError('Couldn’t open a maps app.'));
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ThemedStatusBar />
      <Column grow gap="lg" style={styles.content}>
        <GuideHeader view={view} onClose={onStop} />
        {view.resolvedTarget === null ? (
          <EmptyState
            icon={MapPinOff}
            title="This destination is gone"
            message={
              target.type === 'member'
                ? 'They stopped sharing their location.'
                : 'It was removed from the map.'
            }
          />
        ) : (
          <GuideInstruments guidance={guidance} />
        )}
        <Row gap="sm">
          <IconButton
            label="Driving directions"
            icon={Car}
            variant="square"
            disabled={!guidance}
            onPress={showDirections}
          />
          <Button label="Show map" icon={MapIcon} variant="secondary" grow onPress={showMap} />
          <Button
            label={guidance?.hasArrived ? 'Done' : 'Stop'}
            variant={guidance?.hasArrived ? 'primary' : 'secondary'}
            grow
            onPress={onStop}
          />
        </Row>
      </Column>
    </SafeAreaView>
  );
}

export function GuideMeScreen(): ReactNode {
  const [session, setSession] = useSetting(guideSessionSetting);
  // Keeps the content in place while the screen slides away after Stop.
  const [initialSession] = useState(session);
  const isNightRed = useThemeName() === 'nightRed';
  const target = (session ?? initialSession)?.target;
  if (!target) return <Redirect href="/" />;

  function stopGuiding(): void {
    setSession(null);
    navigateBack();
  }

  // The yellow arrow has the most contrast on a dark background, which also draws less power.
  return (
    <ThemeContext value={isNightRed ? 'nightRed' : 'dark'}>
      <FontScaleLimit>
        <GuideContent target={target} onStop={stopGuiding} />
      </FontScaleLimit>
    </ThemeContext>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { width: '100%', maxWidth: 960, alignSelf: 'center', padding: SPACING.lg },
}));
