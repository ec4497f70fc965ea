import { useIsWideLayout } from '../../ui/useIsWideLayout';
import { useIsShortLayout } from '../../ui/useWindowClass';

export function useIsLandscapePhone(): boolean {
  const isWide = useIsWideLayout();
  const isShort = useIsShortLayout();
  return isWide && isShort;
}
