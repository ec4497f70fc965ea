import { useIsWideLayout } from './useIsWideLayout';
import { useIsShortLayout } from './useWindowClass';

export function useIsLandscapePhone(): boolean {
  const isWide = useIsWideLayout();
  const isShort = useIsShortLayout();
  return isWide && isShort;
}
