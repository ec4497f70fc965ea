import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useThemeName } from '../../ui/useTheme';

export const UNKNOWN_VALUE = '–';

interface LargeStatProps {
  label: string;
  /** Undefined when it is not known. */
  value?: string;
  unit: string;
  detail?: string;
  isHighlighted?: boolean;
}

/** A calculator's main result. */
export function LargeStat({
  label,
  value,
  unit,
  detail,
  isHighlighted,
}: LargeStatProps): ReactNode {
  // The accent color has too little contrast on a white card.
  const highlightColor = useThemeName() === 'light' ? 'warning' : 'accent';
  const valueColor = isHighlighted ? highlightColor : 'text';
  const isKnown = value !== undefined;
  const description = isKnown ? [label, value, unit, detail] : [label, 'unknown', detail];
  return (
    <Column
      accessible
      aria-label={description.join(' ').trim()}
      style={isKnown ? styles.known : styles.unknown}
    >
      <Text variant="sectionLabel" color="textMuted">
        {label}
      </Text>
      <Text variant="display" color={isKnown ? valueColor : 'textMuted'} allowFontScaling={false}>
        {value ?? UNKNOWN_VALUE}
        {isKnown && <Text variant="statValue" color="textMuted">{` ${unit}`}</Text>}
      </Text>
      {detail !== undefined && (
        <Text variant="readout" color={isKnown ? 'text' : 'textMuted'}>
          {detail}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  known: { minWidth: '47%', flexShrink: 1 },
  unknown: { width: '47%' },
});
