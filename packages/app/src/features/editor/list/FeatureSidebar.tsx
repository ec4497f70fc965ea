import PanelLeftClose from 'lucide-react-native/icons/panel-left-close';
import PanelLeftOpen from 'lucide-react-native/icons/panel-left-open';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSetting } from '../../../runtime/useSetting';
import { EmptyState } from '../../../ui/EmptyState';
import { FontScaleLimit } from '../../../ui/FontScaleLimit';
import { IconButton } from '../../../ui/IconButton';
import { Column } from '../../../ui/layout';
import { LoadingState } from '../../../ui/LoadingState';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { createStyles } from '../../../ui/useTheme';
import { useDistanceOriginNear } from '../../coordinates/useDistanceOrigin';
import { useFeatures } from '../../map/useFeatures';
import { useIdleCamera } from '../../map/useIdleCamera';
import { useMapState } from '../../map/useMap';
import { useMapContent } from '../../map/useMapContent';
import { isSidebarOpenSetting } from '../editorSettings';
import { EMPTY_MAP_STATE, FeatureList } from './FeatureList';
import { useDelayedValue } from './useDelayedValue';

/** The open map's features, beside the map in a desktop layout. */
export function FeatureSidebar(): ReactNode {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + SPACING.xl;
  // The map draws an edit or an import first, and the list and its totals follow.
  const features = useDelayedValue(useFeatures(useMapContent().incidentId));
  const origin = useDistanceOriginNear(useIdleCamera().center);
  return (
    <Column grow gap="md" style={[styles.sidebar, { paddingTop }]}>
      <FontScaleLimit>
        <Text role="heading" variant="sheetTitle">
          On this map
        </Text>
        {!features && <LoadingState />}
        {features?.length === 0 && <EmptyState isCompact {...EMPTY_MAP_STATE} />}
        {features && features.length > 0 && <FeatureList features={features} origin={origin} />}
      </FontScaleLimit>
    </Column>
  );
}

/** Absent while a panel is open, because that covers the sidebar. */
export function SidebarButton(): ReactNode {
  const [isOpen, setIsOpen] = useSetting(isSidebarOpenSetting);
  const hasPanel = useMapState(({ panel }) => panel !== null);
  if (hasPanel) return null;
  return (
    <IconButton
      label={isOpen ? 'Hide the list' : 'Show the list'}
      shortcut="F"
      icon={isOpen ? PanelLeftClose : PanelLeftOpen}
      variant="floating"
      onPress={() => setIsOpen(!isOpen)}
    />
  );
}

const useStyles = createStyles((colors) => ({
  sidebar: {
    paddingHorizontal: SPACING.lg,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
