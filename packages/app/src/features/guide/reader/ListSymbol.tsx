import type { GuideSymbol } from '@wildland/core/guide/model';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../../ui/useTheme';

const BOX = 'M3 3H21V21H3Z';
const SLASH = 'M3 21 21 3';
const BACKSLASH = 'M3 3 21 21';

const SYMBOLS: Record<GuideSymbol, { label: string; path: string; isFilled?: boolean }> = {
  box: { label: 'Empty box', path: BOX },
  'box-slash': { label: 'Box with one slash', path: BOX + SLASH },
  'box-cross': { label: 'Box with a cross', path: BOX + SLASH + BACKSLASH },
  arrow: { label: 'Arrow', path: 'M21 12H3M10 5 3 12 10 19' },
  slash: { label: 'One slash', path: BACKSLASH },
  cross: { label: 'Cross', path: SLASH + BACKSLASH },
  'no-water': { label: 'W with a line through it', path: 'M4 4 8 20 12 7 16 20 20 4M1 12H23' },
  radioactive: {
    label: 'Radiation trefoil',
    path: 'M8 12H2A10 10 0 0 1 7 3.3L10 8.5ZM16 12H22A10 10 0 0 0 17 3.3L14 8.5ZM10 15.5 7 20.7A10 10 0 0 0 17 20.7L14 15.5ZM12 12h.01',
    isFilled: true,
  },
};

export function ListSymbol({ symbol, size }: { symbol: GuideSymbol; size: number }): ReactNode {
  const { primary } = useColors();
  const { label, path, isFilled } = SYMBOLS[symbol];
  return (
    <View accessible role="img" aria-label={label}>
      <Svg viewBox="0 0 24 24" width={size} height={size}>
        <Path
          d={path}
          fill={isFilled ? primary : 'none'}
          stroke={primary}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
