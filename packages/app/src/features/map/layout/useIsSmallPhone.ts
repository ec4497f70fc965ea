import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_PHONE_WIDTH = 360;

/** Whether the window is too narrow for the map's controls at their full size. */
export function useIsSmallPhone(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_PHONE_WIDTH;
}
