import { useWindowDimensions } from 'react-native';

// The header, a footer of one button, and the system's bars in landscape.
const RESERVED_HEIGHT = 160;

/** The largest square, up to `maxSize`, that a `Screen` shows whole without scrolling. */
export function useMaxSquareSize(maxSize: number): number {
  return Math.min(maxSize, useWindowDimensions().height - RESERVED_HEIGHT);
}
