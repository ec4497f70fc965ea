import type { ReactNode } from 'react';
import { AlertZoneLayer } from '../alerts/AlertZoneLayer';
import { GuideBanner } from '../guideMe/GuideBanner';
import { MemberMarkers } from '../sharing/MemberMarkers';
import { ShareButton } from '../sharing/ShareButton';
import { TrackBanner } from '../tracks/TrackBanner';
import { LocateButton } from './LocateButton';
import { OwnLocationPuck } from './OwnLocationPuck';
import { useLocationState } from './useOwnFix';

export function LocationLayers(): ReactNode {
  return (
    <>
      <AlertZoneLayer />
      <MemberMarkers />
      <OwnLocationPuck />
    </>
  );
}

export function LocationBanners(): ReactNode {
  // Each fix measures and redraws a whole track, which would cost battery in the background.
  const isForeground = useLocationState((state) => state.isForeground);
  if (!isForeground) return null;
  return (
    <>
      <GuideBanner />
      <TrackBanner />
    </>
  );
}

export function LocationButtons(): ReactNode {
  return (
    <>
      <ShareButton />
      <LocateButton />
    </>
  );
}
