import type { ReactNode } from 'react';
import { Column } from '../../ui/layout';
import { ThemedStatusBar } from '../../ui/Screen';
import { AttachmentBanners } from '../attachments/AttachmentBanners';
import { LongPressHandler } from '../coordinates/LongPressHandler';
import { PositionReadout } from '../coordinates/PositionReadout';
import { FeatureLayers } from '../editor/FeatureLayers';
import { HiddenFeaturesBanner } from '../editor/HiddenFeaturesBanner';
import { useCurrentIncident } from '../incidents/useIncidents';
import { LayersButton } from '../layers/LayersButton';
import { MapAttribution } from '../layers/MapAttribution';
import { MapLayers } from '../layers/MapLayers';
import { SlopeLegendCard } from '../layers/SlopeLegendCard';
import { TileErrorBanner } from '../layers/TileErrorBanner';
import { LiveFireAgeBadges } from '../liveFire/LiveFireAgeBadges';
import { LiveFireLayers } from '../liveFire/LiveFireLayers';
import { WeatherAlertBanner } from '../liveFire/WeatherAlertBanner';
import { LocationProblemBanner } from '../location/LocationProblemBanner';
import { MapCompass } from '../location/MapCompass';
import { LocationBanners, LocationButtons, LocationLayers } from '../location/mapParts';
import { DownloadBanner } from '../offline/DownloadBanner';
import { SearchButton } from '../search/SearchButton';
import { OfflineBanner } from '../sync/OfflineBanner';
import { CameraMemory } from './CameraMemory';
import { IncidentHeader } from './IncidentHeader';
import { MapCanvas } from './MapCanvas';
import { MapLayout } from './MapLayout';
import { MapToolbar } from './MapToolbar';
import { NoticeBanner } from './notices/NoticeBanner';
import { ScaleBar } from './ScaleBar';

export function MapScreen(): ReactNode {
  const incident = useCurrentIncident();
  if (incident === undefined) return null;

  return (
    <Column grow>
      <ThemedStatusBar />
      <MapCanvas />
      <LongPressHandler />
      <CameraMemory key={incident?.id} incidentId={incident?.id ?? null} />
      <MapLayers />
      <LiveFireLayers />
      <FeatureLayers />
      <LocationLayers />
      {/* Of notices that appear together, the last one is shown first. */}
      <DownloadBanner />
      <AttachmentBanners />
      <HiddenFeaturesBanner />
      <OfflineBanner />
      <TileErrorBanner />
      <LocationProblemBanner />
      <MapLayout
        header={
          <>
            <IncidentHeader />
            <SearchButton />
          </>
        }
        banners={
          <>
            <WeatherAlertBanner />
            <LocationBanners />
            <NoticeBanner />
            <LiveFireAgeBadges />
            <SlopeLegendCard />
            <MapCompass />
          </>
        }
        captions={
          <>
            <ScaleBar />
            <MapAttribution />
          </>
        }
        readout={<PositionReadout />}
        edgeButtons={
          <>
            <LayersButton />
            <LocationButtons />
          </>
        }
        toolbar={<MapToolbar />}
      />
    </Column>
  );
}
