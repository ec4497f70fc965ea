import { useWindowDimensions } from 'react-native';

const MIN_WIDE_LAYOUT_WIDTH = 900;

/** Whether the tabs are a rail and sheets are a side panel: on a large screen, or in landscape. */
export function useIsWideLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MIN_WIDE_LAYOUT_WIDTH || width > height;
}
