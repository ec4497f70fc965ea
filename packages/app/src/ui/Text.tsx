import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from './themes';
import { TEXT_STYLES, type TextVariant } from './tokens';
import { MAX_FONT_SCALE, useScaledTextProps } from './useFontScale';
import { useColors } from './useTheme';

// Headings and figures start large, so they scale less, as the system's own do.
const MAX_LARGE_FONT_SCALE = 1.4;
const MIN_LARGE_FONT_SIZE = 24;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  allowFontScaling,
  maxFontSizeMultiplier,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const isLarge = TEXT_STYLES[variant].fontSize >= MIN_LARGE_FONT_SIZE;
  const scaledProps = useScaledTextProps({
    style: [TEXT_STYLES[variant], { color: colors[color], textAlign: align, flexShrink: 1 }, style],
    allowFontScaling,
    maxFontSizeMultiplier:
      maxFontSizeMultiplier ?? (isLarge ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE),
  });
  return <NativeText {...scaledProps} {...props} />;
}
