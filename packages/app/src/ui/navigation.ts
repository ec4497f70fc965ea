import { router } from 'expo-router';

/** Returns to the previous screen, or to the map when a link opened this one directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes every screen above the tabs and shows the Map tab. */
export function navigateToMap(): void {
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}
