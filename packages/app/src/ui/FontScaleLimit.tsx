import { use, type ReactNode } from 'react';
import { MaxFontScaleContext } from './useFontScale';

const DEFAULT_MAX_SCALE = 1.25;

interface FontScaleLimitProps {
  maxScale?: number;
  children: ReactNode;
}

/** Limits the enlargement of text that cannot scroll, such as controls that float on the map. */
export function FontScaleLimit({
  maxScale = DEFAULT_MAX_SCALE,
  children,
}: FontScaleLimitProps): ReactNode {
  const value = Math.min(maxScale, use(MaxFontScaleContext));
  return <MaxFontScaleContext value={value}>{children}</MaxFontScaleContext>;
}
