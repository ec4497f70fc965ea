import { containsPoint } from '@wildland/core/geo/rectangles';
import { findSizeError } from '@wildland/core/offline/downloadRegion';
import { REGION_MAX_ZOOMS, type RegionContent } from '@wildland/core/offline/offlineRegion';
import { estimateRegionBytes } from '@wildland/core/offline/regionTiles';
import { BASE_MAP_NAMES } from '@wildland/core/tiles/baseMaps';
import { getFileSizeQuantity } from '@wildland/core/units/fileSize';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { useSettingValue } from '../../runtime/useSetting';
import { Button } from '../../ui/Button';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { FontScaleLimit } from '../../ui/FontScaleLimit';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { StatRow } from '../../ui/StatRow';
import { Text } from '../../ui/Text';
import { useIsNarrowLayout } from '../../ui/useWindowClass';
import { useLayers } from '../layers/useLayers';
import { useMap } from '../map/useMap';
import { useMapContent } from '../map/useMapContent';
import { unitSystemSetting } from '../settings/displaySettings';
import { useIsOffline } from '../sync/useIsOffline';
import { AreaFrame } from './AreaFrame';
import {
  DETAIL_NAMES,
  DOWNLOAD_ERROR_MESSAGES,
  formatRegionLayers,
  getExtentQuantity,
} from './regionText';
import { useFramedBounds } from './useFramedBounds';
import { useFreeBytes } from './useFreeBytes';
import { useRegionPlanner } from './useRegionPlanner';

/** Larger text would make the sheet cover the area that is being framed. */
const MAX_FONT_SCALE = 1.15;
const DETAIL_OPTIONS = REGION_MAX_ZOOMS.map((value) => ({ value, label: DETAIL_NAMES[value] }));

export function DownloadSheet(): ReactNode {
  const map = useMap();
  const { incident, incidentId } = useMapContent();
  const { baseMapId } = useLayers(incidentId);
  const { planRegion, startDownload } = useRegionPlanner(incident);
  const { bounds, frameIncident } = useFramedBounds();
  const { showSnackbar } = useFeedback();
  const unitSystem = useSettingValue(unitSystemSetting);
  const [chosenMaxZoom, setChosenMaxZoom] = useState<RegionContent['maxZoom']>();
  const [initialCamera] = useState(map.state.getState().camera);
  const freeBytes = useFreeBytes();
  const isNarrow = useIsNarrowLayout();
  const isOffline = useIsOffline();

  const proposal = planRegion(bounds);
  const content = { ...proposal, maxZoom: chosenMaxZoom ?? proposal.maxZoom };
  const sizeError = findSizeError(content, freeBytes ?? Infinity);

  /** Framing the area zooms the map out, so a view that lay inside it is restored. */
  function closeSheet(): void {
    map.closePanel();
    const isZoomedOut = map.state.getState().camera.zoom < initialCamera.zoom;
    if (isZoomedOut && containsPoint(bounds, initialCamera.center)) map.moveCamera(initialCamera);
  }

  function confirmDownload(): void {
    startDownload(content);
    closeSheet();
    if (isOffline)
      showSnackbar({ icon: Download, message: 'The download starts when you have signal.' });
  }

  return (
    <FontScaleLimit maxScale={MAX_FONT_SCALE}>
      <AreaFrame bounds={bounds} />
      <Sheet
        title="Download this area"
        subtitle="Move the map to change it"
        onClose={closeSheet}
        footer={
          <Row gap="sm">
            {frameIncident && (
              <Button label="Fit features" variant="secondary" grow onPress={frameIncident} />
            )}
            <Button
              label="Download"
              icon={Download}
              grow
              disabled={sizeError !== null}
              onPress={confirmDownload}
            />
          </Row>
        }
      >
        <StatRow
          stats={[
            { label: 'Est. size', ...getFileSizeQuantity(estimateRegionBytes(content)) },
            { label: 'Area', ...getExtentQuantity(bounds, unitSystem) },
            ...(freeBytes === undefined || isNarrow
              ? []
              : [{ label: 'Free', ...getFileSizeQuantity(freeBytes) }]),
          ]}
        />
        {sizeError && <Notice tone="warning" message={DOWNLOAD_ERROR_MESSAGES[sizeError]} />}
        <Section title="Detail">
          <SegmentedControl
            label="Detail"
            options={DETAIL_OPTIONS}
            value={content.maxZoom}
            onChange={setChosenMaxZoom}
          />
          {!isNarrow && (
            <Text variant="secondary" color="textMuted">
              {formatRegionLayers(content)}
            </Text>
          )}
        </Section>
        {content.baseMapId !== baseMapId && (
          <Notice
            message={`${BASE_MAP_NAMES[baseMapId].name} is online only, so you’ll get ${BASE_MAP_NAMES[content.baseMapId].name} instead.`}
          />
        )}
      </Sheet>
    </FontScaleLimit>
  );
}
