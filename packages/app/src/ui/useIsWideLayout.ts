import { useWindowDimensions } from 'react-native';

const MIN_WIDE_LAYOUT_WIDTH = 900;
const MIN_DESKTOP_SIZE = { width: 1000, height: 560 };

/** Whether the tabs are a rail and sheets are a side panel: on a large screen, or in landscape. */
export function useIsWideLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MIN_WIDE_LAYOUT_WIDTH || width > height;
}

/** Whether the map's controls fit beside a side panel: on a computer or a large tablet. */
export function useIsDesktopLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MIN_DESKTOP_SIZE.width && height >= MIN_DESKTOP_SIZE.height;
}
