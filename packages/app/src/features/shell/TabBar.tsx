import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsWideLayout } from '../../ui/useIsWideLayout';
import { createStyles } from '../../ui/useTheme';
import { useMapState } from '../map/useMap';
import { MAP_ROUTE_NAME, TAB_BAR_HEIGHT, TABS } from './tabs';

interface TabBarProps {
  selectedRouteName: string | undefined;
  onSelect: (routeName: string) => void;
}

export function TabBar({ selectedRouteName, onSelect }: TabBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isRail = useIsWideLayout();
  const isPanelOpen = useMapState((state) => state.panel !== null);
  // The bar covers the map instead of shortening it, so the map holds still when the bar hides.
  const isOverMap = !isRail && selectedRouteName === MAP_ROUTE_NAME;
  if (isOverMap && isPanelOpen) return null;

  const containerStyle = isRail
    ? [styles.rail, { paddingLeft: insets.left, paddingTop: insets.top + SPACING.sm }]
    : [styles.bar, isOverMap && styles.overMap, { paddingBottom: insets.bottom }];
  return (
    <View role="tablist" style={containerStyle}>
      {TABS.map(({ routeName, label, icon }, index) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            shortcut={String(index + 1)}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => onSelect(routeName)}
            style={[styles.tab, isRail ? styles.railTab : styles.barTab]}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon icon={icon} color={color} />
            </View>
            <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  rail: { borderRightWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  overMap: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  tab: { height: TAB_BAR_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 2 },
  barTab: { flex: 1 },
  railTab: { width: 80, flexShrink: 1 },
  indicator: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
