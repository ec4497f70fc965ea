import type { ReactNode } from 'react';
import { useSettingValue } from '../../runtime/useSetting';
import { Column } from '../../ui/layout';
import { ThemedStatusBar } from '../../ui/Screen';
import { useIsDesktopLayout } from '../../ui/useIsWideLayout';
import { MapAlertBanner } from '../alerts/AlertBanner';
import { AttachmentBanners } from '../attachments/AttachmentBanners';
import { CenterMarker } from '../coordinates/CenterMarker';
import { LongPressHandler } from '../coordinates/LongPressHandler';
import { PointerReadout } from '../coordinates/PointerReadout';
import { PositionReadout } from '../coordinates/PositionReadout';
import { isSidebarOpenSetting } from '../editor/editorSettings';
import { FeatureLayers } from '../editor/FeatureLayers';
import { HiddenFeaturesBanner } from '../editor/HiddenFeaturesBanner';
import { FeatureSidebar, SidebarButton } from '../editor/list/FeatureSidebar';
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
import { MapLayout } from './layout/MapLayout';
import { MapCanvas } from './MapCanvas';
import { MapToolbar } from './MapToolbar';
import { DismissedNotices } from './notices/DismissedNotices';
import { NoticeBanner } from './notices/NoticeBanner';
import { ScaleBar } from './ScaleBar';
import { ZoomButtons } from './ZoomButtons';

/** Of notices that appear at the same time, the last one here is shown first. */
function NoticeSources(): ReactNode {
  return (
    <>
      <DownloadBanner />
      <AttachmentBanners />
      <HiddenFeaturesBanner />
      <TileErrorBanner />
      <OfflineBanner />
      <LocationProblemBanner />
    </>
  );
}

export function MapScreen(): ReactNode {
  const incident = useCurrentIncident();
  const isDesktop = useIsDesktopLayout();
  const isSidebarOpen = useSettingValue(isSidebarOpenSetting);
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
      <CenterMarker />
      <NoticeSources />
      <MapLayout
        sidebar={isDesktop && isSidebarOpen ? <FeatureSidebar key={incident?.id} /> : null}
        header={
          <>
            {isDesktop && <SidebarButton />}
            <IncidentHeader />
            <SearchButton />
          </>
        }
        banners={
          <>
            <MapAlertBanner />
            <WeatherAlertBanner />
            <LocationBanners />
          </>
        }
        notice={<NoticeBanner />}
        indicators={
          <>
            <SlopeLegendCard />
            <DismissedNotices />
          </>
        }
        compass={<MapCompass />}
        pointerReadout={<PointerReadout />}
        badges={<LiveFireAgeBadges />}
        captions={
          <>
            <ScaleBar />
            <MapAttribution />
          </>
        }
        readout={<PositionReadout />}
        edgeButtons={
          <>
            {isDesktop && <ZoomButtons />}
            <LayersButton />
            <LocationButtons />
          </>
        }
        toolbar={<MapToolbar />}
      />
    </Column>
  );
}
