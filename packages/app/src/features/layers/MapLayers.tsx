import type { ReactNode } from 'react';
import { useMapScene } from '../map/useMap';
import { useMapContent } from '../map/useMapContent';
import { CoverageLayer } from '../offline/CoverageLayer';
import { GridLayer } from './GridLayer';
import { RingsLayer } from './rings/RingsLayer';
import { useLayers } from './useLayers';
import { useMapView } from './useMapView';
import { useTilePlan } from './useTilePlan';
import { useTileScenes } from './useTileScenes';

/** Draws the base map and the overlays on the main map. */
export function MapLayers(): ReactNode {
  const { incidentId } = useMapContent();
  const { overlays } = useLayers(incidentId);
  const plan = useTilePlan(incidentId, useMapView());
  const { baseScene, overlayScene, contourScene } = useTileScenes(plan);
  useMapScene('base', baseScene);
  useMapScene('overlay', overlayScene);
  useMapScene('zones', contourScene);

  const grid = overlays.find(({ id }) => id === 'grid');
  const rings = overlays.find(({ id }) => id === 'rings');
  return (
    <>
      {plan.isBaseMapFailing && <CoverageLayer />}
      {grid && <GridLayer opacity={grid.opacity} />}
      {rings && <RingsLayer opacity={rings.opacity} />}
    </>
  );
}
