import { findLineStatus } from '@wildland/core/editing/lineStatus';
import type { Feature } from '@wildland/core/model/feature';
import { getFeatureCategory } from '@wildland/core/model/featureCategory';
import { getFeatureTitle } from '@wildland/core/model/featureNames';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { FontScaleLimit } from '../../ui/FontScaleLimit';
import { joinDetails } from '../../ui/joinDetails';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useIsDesktopLayout } from '../../ui/useIsWideLayout';
import { PhotosChip } from '../attachments/photos/PhotosChip';
import { useMap, useMapScene } from '../map/useMap';
import { useMapContent } from '../map/useMapContent';
import { FeatureIcon } from '../symbols/FeatureIcon';
import { FeatureConflictNotice } from '../sync/FeatureConflictNotice';
import { FeatureSyncBadge } from '../sync/FeatureSyncBadge';
import { ReadOnlyNotice } from '../sync/ReadOnlyNotice';
import { buildHighlightScene } from './scene/highlightScene';
import { AlertChip } from './sheet/AlertChip';
import { FeatureActions } from './sheet/FeatureActions';
import { FeatureStats } from './sheet/FeatureStats';
import { SymbolShortcuts } from './sheet/SymbolShortcuts';
import { useKeepInView } from './sheet/useKeepInView';
import { SplitPanel } from './split/SplitPanel';
import { useAuthorName } from './useAuthorName';
import { useFeature } from './useFeature';
import { useFormatTime } from './useFormatTime';
import { useClosePanelWhen } from './usePanelGuards';

const MAX_NOTES_LINE_COUNT = 3;
const MIN_TALL_WINDOW_HEIGHT = 750;

interface FeatureSheetProps {
  featureId: string;
  /** Fits the whole feature above the sheet, instead of moving the map as little as possible. */
  isFramed?: boolean;
}

function FeatureSummary({ feature, isFramed }: { feature: Feature; isFramed: boolean }): ReactNode {
  const map = useMap();
  const { readOnlyReason } = useMapContent();
  const isDesktop = useIsDesktopLayout();
  const authorName = useAuthorName(feature);
  const formatTime = useFormatTime();
  const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  // Control line needs the room for its status buttons. The editor always has the chart.
  const hasChart = isTallWindow && !findLineStatus(feature);
  useMapScene(
    'zones',
    useMemo(() => buildHighlightScene(feature.geometry), [feature.geometry]),
  );
  useKeepInView(feature.geometry, isFramed);

  const openFeature = (featureId: string): void =>
    map.openPanel(<FeatureSheet featureId={featureId} />);
  const startSplit = (): void =>
    map.openPanel(<SplitPanel featureId={feature.id} openFeature={openFeature} />);
  const actions = <FeatureActions feature={feature} isExpanded={isDesktop} onSplit={startSplit} />;

  return (
    <Sheet
      title={getFeatureTitle(feature)}
      subtitle={joinDetails(
        getFeatureCategory(feature).shortName,
        authorName,
        formatTime(feature.updatedAt),
      )}
      leading={<FeatureIcon feature={feature} />}
      maxHeightFraction={isTallWindow ? undefined : 0.5}
      onClose={map.closePanel}
      footer={!isDesktop && actions}
    >
      <FeatureConflictNotice feature={feature} />
      <FontScaleLimit>
        <FeatureStats feature={feature} hasChart={hasChart} />
      </FontScaleLimit>
      {!readOnlyReason && <SymbolShortcuts feature={feature} onSplit={startSplit} />}
      {feature.notes !== '' && <Text numberOfLines={MAX_NOTES_LINE_COUNT}>{feature.notes}</Text>}
      <Row gap="xs" wrap>
        <FeatureSyncBadge feature={feature} />
        <AlertChip feature={feature} />
        <PhotosChip featureId={feature.id} />
      </Row>
      {readOnlyReason && <ReadOnlyNotice reason={readOnlyReason} />}
      {isDesktop && actions}
    </Sheet>
  );
}

/** The selected feature of the open map. It closes when the feature is deleted. */
export function FeatureSheet({ featureId, isFramed = false }: FeatureSheetProps): ReactNode {
  const feature = useFeature(featureId);
  useClosePanelWhen(feature === null);
  return feature && <FeatureSummary feature={feature} isFramed={isFramed} />;
}
