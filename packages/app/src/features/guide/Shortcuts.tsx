import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useColors, useThemeName } from '../../ui/useTheme';
import { openGuideSection } from './guideNavigation';

const SHORTCUTS = [
  { sectionId: 'fire-orders', count: '10', label: 'Fire Orders', tone: 'primary' },
  { sectionId: 'watch-outs', count: '18', label: 'Watch Outs', tone: 'primary' },
  { sectionId: 'medical-incident-report', count: null, label: 'Medical', tone: 'danger' },
] as const;

const LIGHT_TILE_COLORS = {
  primary: { background: 'primary', figure: 'accent', label: 'onPrimary' },
  danger: { background: 'danger', figure: 'onDanger', label: 'onDanger' },
} as const;

// Solid tiles of this size would glare on a dark screen.
const DARK_TILE_COLORS = {
  primary: { background: 'primaryContainer', figure: 'accent', label: 'text' },
  danger: { background: 'dangerContainer', figure: 'danger', label: 'text' },
} as const;

/** The sections needed in a hurry. Each always opens at its top. */
export function Shortcuts(): ReactNode {
  const colors = useColors();
  const tileColors = useThemeName() === 'light' ? LIGHT_TILE_COLORS : DARK_TILE_COLORS;
  return (
    <Row gap="sm" align="stretch">
      {SHORTCUTS.map(({ sectionId, count, label, tone }) => (
        <Touchable
          key={sectionId}
          aria-label={count ? `${count} ${label}` : label}
          onPress={() => openGuideSection(sectionId, { blockIndex: 0 })}
          style={[styles.tile, { backgroundColor: colors[tileColors[tone].background] }]}
        >
          {count ? (
            <Text variant="screenTitle" color={tileColors[tone].figure}>
              {count}
            </Text>
          ) : (
            <Icon icon={HeartPulse} size={34} color={tileColors[tone].figure} />
          )}
          <Text variant="label" color={tileColors[tone].label} maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingLeft: '3%',
    borderRadius: RADIUS.card,
  },
});
