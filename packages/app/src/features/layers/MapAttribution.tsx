import { TILE_SETS } from '@wildland/core/tiles/baseMaps';
import type { ReactNode } from 'react';
import { joinDetails } from '../../ui/joinDetails';
import { MapCaption } from '../map/MapCaption';
import { useMapContent } from '../map/useMapContent';
import { useMapView } from './useMapView';
import { useTilePlan } from './useTilePlan';

export function MapAttribution(): ReactNode {
  const { baseSources, overlaySources } = useTilePlan(useMapContent().incidentId, useMapView());
  const credits = [...baseSources, ...overlaySources].map(
    ({ tileSetId }) => TILE_SETS[tileSetId].attribution,
  );
  return <MapCaption text={joinDetails(...new Set(credits))} fontSize={11} />;
}
