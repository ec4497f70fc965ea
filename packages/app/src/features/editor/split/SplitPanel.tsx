import { splitLine } from '@wildland/core/editing/splitLine';
import { getLengthM } from '@wildland/core/geo/measurements';
import type { Feature } from '@wildland/core/model/feature';
import { getCopyName } from '@wildland/core/model/featureNames';
import Scissors from 'lucide-react-native/icons/scissors';
import { useMemo, useState, type ReactNode } from 'react';
import { useRuntime } from '../../../runtime/useRuntime';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Sheet } from '../../../ui/Sheet';
import { StatRow } from '../../../ui/StatRow';
import { useFeatures } from '../../map/useFeatures';
import { useMap, useMapEvent, useMapScene, useMapState } from '../../map/useMap';
import { FeatureIcon } from '../../symbols/FeatureIcon';
import { Crosshair } from '../crosshair/Crosshair';
import {
  useCrosshair,
  useIdleCrosshair,
  useInitialCrosshairPosition,
} from '../crosshair/useCrosshair';
import { buildHighlightScene } from '../scene/highlightScene';
import { useExclusiveSave } from '../useExclusiveSave';
import { useFeature } from '../useFeature';
import { useMeasurementFormat } from '../useMeasurementFormat';
import { useClosePanelWhen, useCloseWhenReadOnly } from '../usePanelGuards';
import { SplitResultSheet } from './SplitResultSheet';
import { getLineCenter, useSplitMarkers } from './useSplitMarkers';

type OpenFeature = (featureId: string) => void;

function LineSplitter({
  line,
  openFeature,
}: {
  line: Feature;
  openFeature: OpenFeature;
}): ReactNode {
  const { features: repository } = useRuntime();
  const map = useMap();
  const mapFeatures = useFeatures(line.incidentId) ?? [];
  const crosshair = useCrosshair();
  const { position } = useIdleCrosshair();
  const hasMouse = useMapState((state) => state.hasMouse);
  const { getLength } = useMeasurementFormat();
  const runSave = useExclusiveSave();
  const preview = useMemo(() => splitLine(line.geometry, position), [line.geometry, position]);

  useMapScene(
    'zones',
    useMemo(() => buildHighlightScene(line.geometry), [line.geometry]),
  );
  useSplitMarkers(preview);
  useMapEvent('press', (pressedPosition) => {
    // The preview already follows a mouse, so its click confirms the split.
    if (map.state.getState().mouseOffset) saveSplit();
    else crosshair.setPosition(pressedPosition);
  });
  useMapEvent('longPress', crosshair.setPosition);
  useCloseWhenReadOnly();

  const [initialPosition] = useState(() => preview?.position ?? getLineCenter(line.geometry));
  useInitialCrosshairPosition(initialPosition);

  function saveSplit(): void {
    const split = splitLine(line.geometry, crosshair.getPosition());
    if (!split) return;
    runSave(async () => {
      const parts = await repository.saveEdits([
        { type: 'update', original: line, fields: { geometry: split.head } },
        {
          type: 'create',
          incidentId: line.incidentId,
          feature: { ...line, geometry: split.tail, name: getCopyName(line, mapFeatures) },
        },
      ]);
      map.openPanel(
        <SplitResultSheet
          original={line}
          split={split}
          partIds={parts.map(({ id }) => id)}
          openFeature={openFeature}
        />,
      );
    });
  }

  return (
    <>
      <Crosshair neighbors={preview ? [preview.position] : []} />
      <Sheet
        title="Split line"
        subtitle={hasMouse ? 'Click where it splits' : 'Move the map, or tap the line'}
        leading={<FeatureIcon feature={line} />}
        onClose={() => openFeature(line.id)}
        footer={
          <Button
            label="Split here"
            icon={Scissors}
            variant="accent"
            disabled={!preview}
            onPress={saveSplit}
          />
        }
      >
        {preview ? (
          <StatRow
            stats={[
              { label: 'Part A', ...getLength(getLengthM(preview.head), line.symbolCode) },
              { label: 'Part B', ...getLength(getLengthM(preview.tail), line.symbolCode) },
            ]}
          />
        ) : (
          <Notice message="Aim between the two ends of the line." />
        )}
      </Sheet>
    </>
  );
}

export function SplitPanel({
  featureId,
  openFeature,
}: {
  featureId: string;
  openFeature: OpenFeature;
}): ReactNode {
  const line = useFeature(featureId);
  useClosePanelWhen(line === null);
  return line && <LineSplitter line={line} openFeature={openFeature} />;
}
