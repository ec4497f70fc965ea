import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import type { ColorName } from './themes';
import { SPACING, TARGET_SIZE } from './tokens';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Muted text at the end of the row. */
  value?: string;
  /** Replaces the chevron of a row that has `onPress`; null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function ListRow({
  title,
  titleColor = 'text',
  subtitle,
  subtitleColor = 'textMuted',
  icon,
  leading,
  value,
  trailing,
  onPress,
  disabled,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon icon={icon} color={titleColor} />}
      {leading}
      <Column grow>
        <Text variant="rowTitle" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color={subtitleColor}>
            {subtitle}
          </Text>
        )}
      </Column>
      {value !== undefined && (
        <Text color="textMuted" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} disabled={disabled} style={styles.row}>
      {content}
      {trailing === undefined && <Icon icon={ChevronRight} color="textMuted" size={20} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET_SIZE.primary,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  value: { maxWidth: '50%' },
});
