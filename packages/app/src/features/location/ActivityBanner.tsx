import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { SPACING, TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useMapState } from '../map/useMap';

interface ActivityBannerProps {
  icon: IconComponent;
  title: string;
  value: string;
  onPress: () => void;
  /** An `IconButton` at the end. */
  trailing: ReactNode;
}

/** Shows on the map that guide-me or a recording is running. It yields its space to a panel. */
export function ActivityBanner({
  icon,
  title,
  value,
  onPress,
  trailing,
}: ActivityBannerProps): ReactNode {
  const hasPanel = useMapState(({ panel }) => panel !== null);
  if (hasPanel) return null;
  return (
    <Card variant="floating" style={styles.banner}>
      <Touchable onPress={() => onPress()} style={styles.content}>
        <Icon icon={icon} color="ownLocation" size={22} />
        <Text variant="rowTitle" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Text variant="readout">{value}</Text>
      </Touchable>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
  content: {
    flex: 1,
    minHeight: TARGET_SIZE.primary,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  title: { flex: 1 },
});
