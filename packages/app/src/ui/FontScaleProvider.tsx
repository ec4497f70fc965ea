import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppFontScaleContext, MAX_FONT_SCALE, MaxFontScaleContext } from './useFontScale';

// A narrower phone stops at a proportionally smaller scale, so that words do not break.
const MIN_WIDTH_FOR_MAX_FONT_SCALE = 375;

interface FontScaleProviderProps {
  appFontScale: number;
  children: ReactNode;
}

export function FontScaleProvider({ appFontScale, children }: FontScaleProviderProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const widthRatio = Math.min(1, Math.min(width, height) / MIN_WIDTH_FOR_MAX_FONT_SCALE);
  return (
    <AppFontScaleContext value={appFontScale}>
      <MaxFontScaleContext value={Math.max(1, MAX_FONT_SCALE * widthRatio)}>
        {children}
      </MaxFontScaleContext>
    </AppFontScaleContext>
  );
}
