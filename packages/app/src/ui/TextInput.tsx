import type { ReactNode, Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { SPACING, TEXT_STYLES, type TextVariant } from './tokens';
import { useScaledTextProps } from './useFontScale';
import { useColors, useThemeName } from './useTheme';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
  variant?: TextVariant;
}

/** A themed input with no outline. `TextField` and `SearchField` wrap it. */
export function TextInput({
  variant = 'body',
  style,
  maxFontSizeMultiplier,
  ...props
}: TextInputProps): ReactNode {
  const colors = useColors();
  // iOS misplaces the text of a single-line input that has a line height.
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  const scaledProps = useScaledTextProps({
    style: [
      styles.input,
      props.multiline && styles.multiline,
      { fontFamily, fontSize, color: colors.text },
      style,
    ],
    maxFontSizeMultiplier,
  });
  return (
    <NativeTextInput
      keyboardAppearance={useThemeName() === 'light' ? 'light' : 'dark'}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      // iOS uses this for the caret and a translucent highlight, and Android for an opaque one.
      selectionColor={Platform.OS === 'ios' ? colors.primary : colors.border}
      {...scaledProps}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The wrapper draws the focus indicator.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: SPACING.lg,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
