import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import type { ColorName } from './themes';
import { SPACING, TARGET_SIZE } from './tokens';
import { Touchable } from './Touchable';
import { useIsNarrowLayout } from './useWindowClass';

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
  const isNarrow = useIsNarrowLayout();
  const rowStyle = [styles.row, isNarrow && styles.narrowRow];
  const content = (
    <>
      {icon && !isNarrow && <Icon icon={icon} color={titleColor} />}
      {leading}
      <Column grow style={isNarrow && styles.narrowText}>
        <Text variant="rowTitle" color={titleColor} numberOfLines={isNarrow ? 4 : 2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color={subtitleColor}>
            {subtitle}
          </Text>
        )}
        {value !== undefined && isNarrow && <Text color="textMuted">{value}</Text>}
      </Column>
      {value !== undefined && !isNarrow && (
        <Text color="textMuted" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} disabled={disabled} style={rowStyle}>
      {content}
      {trailing === undefined && !(isNarrow && leading) && (
        <Icon icon={ChevronRight} color="textMuted" size={20} />
      )}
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
  // A trailing control that does not fit beside the text moves below it.
  narrowRow: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    rowGap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  narrowText: { minWidth: '60%' },
  value: { maxWidth: '50%' },
});
