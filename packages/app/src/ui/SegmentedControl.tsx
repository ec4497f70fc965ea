import type { ReactNode } from 'react';
import { Row } from './layout';
import { Text } from './Text';
import { RADIUS, SPACING, TARGET_SIZE } from './tokens';
import { Touchable } from './Touchable';
import { MAX_LABEL_FONT_SCALE } from './useFontScale';
import { createStyles } from './useTheme';
import { useIsNarrowLayout } from './useWindowClass';

const LONG_WORD_PATTERN = /\S{4}/;

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  /** Sets the options in a grid of equal columns, unless the text is too large for one. */
  columnCount?: number;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  columnCount,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isTextTooWide =
    useIsNarrowLayout() && options.some((option) => LONG_WORD_PATTERN.test(option.label));
  const isGrid = columnCount !== undefined && !isTextTooWide;
  // With the gaps, one more option of this width does not fit in the row.
  const gridStyle = isGrid && ({ width: `${100 / (columnCount + 1)}%` } as const);
  return (
    <Row role="radiogroup" aria-label={label} gap="sm" align="stretch" wrap>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, gridStyle, isSelected && styles.selected]}
          >
            <Text
              variant="rowTitle"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              color={isSelected ? 'onPrimary' : 'text'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  segment: {
    flexGrow: 1,
    minWidth: TARGET_SIZE.minimum,
    maxWidth: '100%',
    minHeight: TARGET_SIZE.primary,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.primary },
}));
