import type { BaseMapId } from '@wildland/core/tiles/baseMaps';
import canadaToporama from '../../../../assets/base-maps/canada-toporama.jpg';
import forestService from '../../../../assets/base-maps/forest-service.jpg';
import mapboxOutdoors from '../../../../assets/base-maps/mapbox-outdoors.jpg';
import mapboxSatellite from '../../../../assets/base-maps/mapbox-satellite.jpg';
import mapboxStreets from '../../../../assets/base-maps/mapbox-streets.jpg';
import maptilerTopo from '../../../../assets/base-maps/maptiler-topo.jpg';
import nationalMap from '../../../../assets/base-maps/national-map.jpg';
import terrain from '../../../../assets/base-maps/terrain.jpg';
import thunderforestOutdoors from '../../../../assets/base-maps/thunderforest-outdoors.jpg';
import usgsImagery from '../../../../assets/base-maps/usgs-imagery.jpg';
import usgsImageryTopo from '../../../../assets/base-maps/usgs-imagery-topo.jpg';
import usgsTopo from '../../../../assets/base-maps/usgs-topo.jpg';

export const BASE_MAP_THUMBNAILS: Record<BaseMapId, number> = {
  'canada-toporama': canadaToporama,
  'forest-service': forestService,
  'mapbox-outdoors': mapboxOutdoors,
  'mapbox-satellite': mapboxSatellite,
  'mapbox-streets': mapboxStreets,
  'maptiler-topo': maptilerTopo,
  'national-map': nationalMap,
  terrain,
  'thunderforest-outdoors': thunderforestOutdoors,
  'usgs-imagery': usgsImagery,
  'usgs-imagery-topo': usgsImageryTopo,
  'usgs-topo': usgsTopo,
};
