import { buildDecimalSchema } from '@wildland/core/units/decimalSchema';
import { formatNumber } from '@wildland/core/units/quantities';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { Text } from './Text';
import { TextInput } from './TextInput';
import { SPACING, TARGET_SIZE } from './tokens';
import { MAX_LABEL_FONT_SCALE } from './useFontScale';
import { useIsNarrowLayout } from './useWindowClass';

const INPUT_WIDTH = 72;

interface StepperRowProps {
  label: string;
  unit: string;
  /** Follows the unit, in parentheses. */
  detail?: string;
  value: number | null;
  min: number;
  max: number;
  step?: number;
  /** What either button enters while `value` is null. */
  initialValue: number;
  /** Receives null while the text is empty or invalid. */
  onChange: (value: number | null) => void;
}

/** A whole number that can be stepped in gloves, or typed. */
export function StepperRow({
  label,
  unit,
  detail,
  value,
  min,
  max,
  step = 1,
  initialValue,
  onChange,
}: StepperRowProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  const [typedText, setTypedText] = useState('');
  const errorMessage = `Enter a whole number from ${formatNumber(min)} to ${formatNumber(max)}.`;
  const schema = v.pipe(
    buildDecimalSchema(errorMessage),
    v.integer(),
    v.minValue(min),
    v.maxValue(max),
  );

  function parseValue(text: string): number | null {
    const result = v.safeParse(schema, text);
    return result.success ? result.output : null;
  }

  function changeText(newText: string): void {
    setTypedText(newText);
    onChange(parseValue(newText));
  }

  function stepValue(change: number): void {
    const newValue = value === null ? initialValue : value + change;
    changeText(String(Math.min(max, Math.max(min, newValue))));
  }

  // The parent can replace `value` after the user has typed.
  const text = parseValue(typedText) === value ? typedText : String(value ?? '');
  return (
    <Column gap="xs" style={[styles.row, isNarrow && styles.narrowRow]}>
      <Row gap="xs" wrap={isNarrow}>
        <Column grow wrap={isNarrow} style={isNarrow && styles.narrowLabel}>
          <Text variant="rowTitle">{label}</Text>
          <Text variant="secondary" color="textMuted">
            {detail === undefined ? unit : `${unit} (${detail})`}
          </Text>
        </Column>
        <Row style={isNarrow ? styles.narrowControls : styles.controls}>
          <IconButton
            label={`Decrease ${label.toLowerCase()}`}
            icon={Minus}
            variant="square"
            disabled={value !== null && value <= min}
            onPress={() => stepValue(-step)}
          />
          <TextInput
            aria-label={`${label}, ${unit}`}
            variant={text === '' ? 'body' : 'sheetTitle'}
            value={text}
            placeholder="Enter"
            keyboardType="number-pad"
            returnKeyType="done"
            selectTextOnFocus
            maxFontSizeMultiplier={isNarrow ? MAX_LABEL_FONT_SCALE : 1.2}
            onChangeText={changeText}
            style={styles.input}
          />
          <IconButton
            label={`Increase ${label.toLowerCase()}`}
            icon={Plus}
            variant="square"
            disabled={value !== null && value >= max}
            onPress={() => stepValue(step)}
          />
        </Row>
      </Row>
      {value === null && text !== '' && (
        <Text role="alert" variant="secondary" color="danger">
          {errorMessage}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingVertical: SPACING.sm },
  narrowRow: { paddingLeft: SPACING.md, paddingRight: SPACING.md },
  narrowLabel: {
    minWidth: '100%',
    flexDirection: 'row',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  narrowControls: { width: '100%' },
  controls: { width: 2 * TARGET_SIZE.primary + INPUT_WIDTH },
  input: { paddingHorizontal: 0, textAlign: 'center' },
});
