import { COORDINATE_FORMAT_NAMES } from '@wildland/core/coordinates/formatCoordinates';
import {
  getPublicLandClasses,
  isInUnitedStates,
  PRIVATE_LAND_CLASS,
} from '@wildland/core/overlays/landOwnership';
import { formatRadius } from '@wildland/core/overlays/ringRadius';
import { getContourInterval } from '@wildland/core/terrain/contourIntervals';
import { isTileSetVisible, TILE_LAYERS } from '@wildland/core/tiles/tileLayers';
import { formatNumber } from '@wildland/core/units/quantities';
import type { ReactNode } from 'react';
import { useSettingValue } from '../../../runtime/useSetting';
import { joinDetails } from '../../../ui/joinDetails';
import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { useThemeName } from '../../../ui/useTheme';
import { useMap, useMapState } from '../../map/useMap';
import { coordinateFormatSetting, unitSystemSetting } from '../../settings/displaySettings';
import { useGrid } from '../GridLayer';
import { OverlayLegend, SlopeLegend } from '../legends';
import type { OverlayId } from '../overlays';
import { RingsSheet } from '../rings/RingsSheet';
import { useRings } from '../rings/useRings';

function ContourDetails(): ReactNode {
  const unitSystem = useSettingValue(unitSystemSetting);
  const zoom = useMapState(({ camera }) => Math.floor(camera.zoom));
  const interval = `${formatNumber(getContourInterval(zoom, unitSystem))} ${unitSystem === 'us' ? 'ft' : 'm'}`;
  const isVisible = isTileSetVisible(TILE_LAYERS[`contours-${unitSystem}`], zoom);
  return (
    <Text variant="caption" color="textMuted">
      {isVisible ? `Contours every ${interval}` : 'Zoom in to see contours'}
    </Text>
  );
}

function GridDetails(): ReactNode {
  const format = useSettingValue(coordinateFormatSetting);
  const { spacingLabel } = useGrid();
  return (
    <Text variant="caption" color="textMuted">
      {joinDetails(COORDINATE_FORMAT_NAMES[format], spacingLabel && `Lines every ${spacingLabel}`)}
    </Text>
  );
}

function RingDetails(): ReactNode {
  const map = useMap();
  const { center, radii } = useRings();
  return (
    <ListGroup>
      <ListRow
        title={center.description}
        subtitle={joinDetails(...radii.map(formatRadius))}
        onPress={() => map.openPanel(<RingsSheet />)}
      />
    </ListGroup>
  );
}

function PublicLandLegend(): ReactNode {
  const entries = useMapState(({ camera }) => getPublicLandClasses(camera.center));
  if (useThemeName() !== 'nightRed') return <OverlayLegend entries={entries} />;
  return (
    <Text variant="caption" color="textMuted">
      Public land is shaded. Night red can’t show which agency.
    </Text>
  );
}

function LandDetails({ legend }: { legend: ReactNode }): ReactNode {
  const isCovered = useMapState(({ camera }) => isInUnitedStates(camera.center));
  return isCovered ? legend : <Notice message="Land ownership covers the United States only." />;
}

/** The legend or the settings of an overlay that is on. */
export function OverlayDetails({ overlayId }: { overlayId: OverlayId }): ReactNode {
  switch (overlayId) {
    case 'hillshade':
      return null;
    case 'contours':
      return <ContourDetails />;
    case 'slope':
      return <SlopeLegend />;
    case 'grid':
      return <GridDetails />;
    case 'rings':
      return <RingDetails />;
    case 'public-land':
      return <LandDetails legend={<PublicLandLegend />} />;
    case 'private-land':
      return <LandDetails legend={<OverlayLegend entries={[PRIVATE_LAND_CLASS]} />} />;
  }
}
