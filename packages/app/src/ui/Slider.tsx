import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TARGET_SIZE } from './tokens';
import { useColors } from './useTheme';

interface SliderProps {
  /** The accessible name. */
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

export function Slider({ label, value, min, max, step, onChange }: SliderProps): ReactNode {
  const colors = useColors();
  return (
    <NativeSlider
      aria-label={label}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={onChange}
      tapToSeek
      thumbSize={28}
      thumbTintColor={colors.primary}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.border}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: TARGET_SIZE.minimum } });
