import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions, type TextProps } from 'react-native';

export const MAX_FONT_SCALE = 2;

/** The limit for the short label of a button, chip or badge, which has no room to wrap. */
export const MAX_LABEL_FONT_SCALE = 1.4;

/** The factor of the app's own Text size setting, which multiplies the system's font scale. */
export const AppFontScaleContext = createContext(1);

/** Limits the scale of all text inside it, such as controls that would otherwise cover the map. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** The factor by which body text is enlarged, for layouts that depend on it. */
export function useFontScale(): number {
  return Math.min(
    use(MaxFontScaleContext),
    useWindowDimensions().fontScale * use(AppFontScaleContext),
  );
}

type ScalingProps = Pick<TextProps, 'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'>;

/** Applies the app's font scale to `style`, and leaves the system the rest of the maximum. */
export function useScaledTextProps({
  style,
  allowFontScaling = true,
  maxFontSizeMultiplier,
}: ScalingProps): ScalingProps {
  const ownMaxScale = allowFontScaling ? (maxFontSizeMultiplier ?? MAX_FONT_SCALE) : 1;
  const maxScale = Math.min(use(MaxFontScaleContext), ownMaxScale);
  const scale = Math.min(use(AppFontScaleContext), maxScale);
  return {
    style: scale === 1 ? style : scaleFontSize(style, scale),
    allowFontScaling,
    maxFontSizeMultiplier: maxScale / scale,
  };
}

function scaleFontSize(style: TextProps['style'], scale: number): TextProps['style'] {
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale },
  ];
}
