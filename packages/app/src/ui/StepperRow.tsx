import { formatNumber } from '@wildland/core/units/quantities';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { Text } from './Text';
import { TextInput } from './TextInput';
import { SPACING, TARGET_SIZE } from './tokens';
import { useIsNarrowLayout } from './useWindowClass';

const INPUT_WIDTH = 72;

interface StepperRowProps {
  label: string;
  unit: string;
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
  value,
  min,
  max,
  step = 1,
  initialValue,
  onChange,
}: StepperRowProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  const [typedText, setTypedText] = useState('');

  function parseValue(text: string): number | null {
    const number = Number(text);
    return /^\d+$/.test(text) && number >= min && number <= max ? number : null;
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
    <Column gap="xs" style={styles.row}>
      <Row gap="xs" justify="flex-end" wrap={isNarrow}>
        <Column grow style={isNarrow && styles.narrowLabel}>
          <Text variant="rowTitle">{label}</Text>
          <Text variant="secondary" color="textMuted">
            {unit}
          </Text>
        </Column>
        <Row style={styles.controls}>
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
            maxFontSizeMultiplier={1.2}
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
          {`Enter a whole number from ${formatNumber(min)} to ${formatNumber(max)}.`}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingVertical: SPACING.sm },
  narrowLabel: { minWidth: '100%' },
  controls: { width: 2 * TARGET_SIZE.primary + INPUT_WIDTH },
  input: { paddingHorizontal: 0, textAlign: 'center' },
});
