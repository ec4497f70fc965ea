import { useWindowDimensions } from 'react-native';
import { useFontScale } from './useFontScale';

const MIN_REGULAR_WIDTH = 260;
const MIN_REGULAR_HEIGHT = 450;

/** Whether text is so large for the window's width that a row must stack or drop its icons. */
export function useIsNarrowLayout(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_REGULAR_WIDTH;
}

/** Whether few lines of text fit the window: on a phone in landscape, or with large text. */
export function useIsShortLayout(): boolean {
  return useWindowDimensions().height / useFontScale() < MIN_REGULAR_HEIGHT;
}
