import type { ReactNode } from 'react';
import { AlertZoneLayer } from '../alerts/AlertZoneLayer';
import { GuideBanner } from '../guideMe/GuideBanner';
import { MemberMarkers } from '../sharing/MemberMarkers';
import { ShareButton } from '../sharing/ShareButton';
import { TrackBanner } from '../tracks/TrackBanner';
import { LocateButton } from './LocateButton';
import { OwnLocationPuck } from './OwnLocationPuck';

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
