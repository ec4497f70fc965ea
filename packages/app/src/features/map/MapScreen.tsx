import type { ReactNode } from 'react';
import { Column } from '../../ui/layout';
import { ThemedStatusBar } from '../../ui/Screen';
import { AttachmentBanners } from '../attachments/AttachmentBanners';
import { LongPressHandler } from '../coordinates/LongPressHandler';
import { PositionReadout } from '../coordinates/PositionReadout';
import { FeatureLayers } from '../editor/FeatureLayers';
import { HiddenFeaturesBanner } from '../editor/HiddenFeaturesBanner';
import { useCurrentIncident } from '../incidents/useIncidents';
import { LayerBanners } from '../layers/LayerBanners';
import { LayersButton } from '../layers/LayersButton';
import { MapAttribution } from '../layers/MapAttribution';
import { MapLayers } from '../layers/MapLayers';
import { LiveFireBanners } from '../liveFire/LiveFireBanners';
import { LiveFireLayers } from '../liveFire/LiveFireLayers';
import { LocationBanners, LocationButtons, LocationLayers } from '../location/mapParts';
import { SearchButton } from '../search/SearchButton';
import { OfflineBanner } from '../sync/OfflineBanner';
import { CameraMemory } from './CameraMemory';
import { IncidentHeader } from './IncidentHeader';
import { MapCanvas } from './MapCanvas';
import { MapLayout } from './MapLayout';
import { MapToolbar } from './MapToolbar';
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
      <MapLayout
        header={
          <>
            <IncidentHeader />
            <SearchButton />
          </>
        }
        banners={
          <>
            <OfflineBanner />
            <HiddenFeaturesBanner />
            <LocationBanners />
            <LayerBanners />
            <AttachmentBanners />
            <LiveFireBanners />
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
