import { useWindowDimensions } from 'react-native';
import { useIsWideLayout } from './useIsWideLayout';

const SIDE_PANEL = { minWidth: 320, maxWidth: 390, windowFraction: 0.42 };

/** The window's width or, in a wide layout, that of the side panel. */
export function useSheetWidth(): number {
  const { width } = useWindowDimensions();
  const { minWidth, maxWidth, windowFraction } = SIDE_PANEL;
  return useIsWideLayout()
    ? Math.min(maxWidth, Math.max(minWidth, Math.round(width * windowFraction)))
    : width;
}
