import { extractTerms } from '@wildland/core/guide/terms';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSettingValue } from '../../../runtime/useSetting';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../ui/tokens';
import { useFontScale } from '../../../ui/useFontScale';
import { fontStepSetting } from '../guideSettings';
import { getTypography, type Typography } from '../typography';

/** The system's font scale adds to the font step up to this size: twice the default step. */
const MAX_BODY_FONT_SIZE = 36;

interface Reader {
  typography: Typography;
  fontScale: number;
  maxFontScale: number;
  contentWidth: number;
  highlightedTerms: ReadonlySet<string>;
}

const ReaderContext = createContext<Reader | null>(null);

export function useReader(): Reader {
  const reader = use(ReaderContext);
  if (!reader) throw new Error('useReader was called outside ReaderProvider');
  return reader;
}

interface ReaderProviderProps {
  highlightedText?: string;
  children: ReactNode;
}

/** Computes once what every block needs, since a section can have over a thousand table cells. */
export function ReaderProvider({ highlightedText = '', children }: ReaderProviderProps): ReactNode {
  const fontStep = useSettingValue(fontStepSetting);
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const { left, right } = useSafeAreaInsets();
  const contentWidth = Math.min(width - left - right, MAX_CONTENT_WIDTH) - 2 * SPACING.lg;
  const reader = useMemo((): Reader => {
    const typography = getTypography(fontStep);
    const maxFontScale = MAX_BODY_FONT_SIZE / typography.body.fontSize;
    return {
      typography,
      fontScale: Math.min(fontScale, maxFontScale),
      maxFontScale,
      contentWidth,
      highlightedTerms: new Set(extractTerms(highlightedText)),
    };
  }, [fontStep, fontScale, contentWidth, highlightedText]);
  return <ReaderContext value={reader}>{children}</ReaderContext>;
}
