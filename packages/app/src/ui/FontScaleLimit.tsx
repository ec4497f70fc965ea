import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { MaxFontScaleContext } from './useFontScale';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 600;
const MAX_FONT_SCALES = { smallWindow: 1.15, regularWindow: 1.3 };

/** Limits the enlargement of text that cannot scroll, such as controls that float on the map. */
export function FontScaleLimit({ children }: { children: ReactNode }): ReactNode {
  const { width, height } = useWindowDimensions();
  const isSmall = width < MIN_REGULAR_WIDTH || height < MIN_REGULAR_HEIGHT;
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALES[isSmall ? 'smallWindow' : 'regularWindow']}>
      {children}
    </MaxFontScaleContext>
  );
}
