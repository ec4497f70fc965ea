import { getBounds } from '@wildland/core/geo/bounds';
import { expandBounds } from '@wildland/core/geo/rectangles';
import type { Position } from '@wildland/core/model/geometry';
import {
  addRadius,
  formatRadius,
  getRadiusM,
  MAX_RING_COUNT,
} from '@wildland/core/overlays/ringRadius';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Chip } from '../../../ui/Chip';
import { Row } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Section } from '../../../ui/Section';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Sheet } from '../../../ui/Sheet';
import { MAX_MAP_ZOOM } from '../../map/scene/mapScene';
import { useMap, useMapEvent, useMapState } from '../../map/useMap';
import { useMapContent } from '../../map/useMapContent';
import type { LayerSettings } from '../layerSettings';
import { useLayers } from '../useLayers';
import { CenterFeaturePicker } from './CenterFeaturePicker';
import { RadiusForm } from './RadiusForm';
import { useRings } from './useRings';

const CENTER_OPTIONS = [
  { value: 'me', label: 'Me' },
  { value: 'feature', label: 'Feature' },
  { value: 'point', label: 'Point' },
] as const;

export function RingsSheet(): ReactNode {
  const map = useMap();
  const { settings, updateSettings } = useLayers(useMapContent().incidentId);
  const { center, radii } = useRings();
  const [isPickingFeature, setIsPickingFeature] = useState(false);
  const { ringCenter } = settings;

  function centerOnPoint(position: Position): void {
    updateSettings({ ringCenter: { type: 'point', position } });
  }

  function chooseCenterType(type: LayerSettings['ringCenter']['type']): void {
    if (type === 'me') updateSettings({ ringCenter: { type } });
    else if (type === 'feature') setIsPickingFeature(true);
    else centerOnPoint(center.position ?? map.state.getState().camera.center);
  }

  const showRings = useEffectEvent(() => {
    if (!center.position) return;
    const bounds = getBounds({ type: 'Point', coordinates: center.position });
    map.showBounds(expandBounds(bounds, Math.max(...radii.map(getRadiusM))), MAX_MAP_ZOOM);
  });
  const sheetInsets = useMapState((state) => state.sheetInsets);
  useEffect(() => showRings(), [sheetInsets, ringCenter, radii]);
  useMapEvent('press', centerOnPoint);

  return (
    <Sheet
      title="Distance rings"
      subtitle={ringCenter.type === 'point' ? 'Tap the map to move the center' : center.description}
      onClose={map.closePanel}
    >
      <SegmentedControl
        label="Center"
        options={CENTER_OPTIONS}
        value={ringCenter.type}
        onChange={chooseCenterType}
      />
      <Section title="Radii">
        <Row gap="sm" wrap>
          {radii.map((radius) => (
            <Chip
              key={formatRadius(radius)}
              label={formatRadius(radius)}
              icon={X}
              disabled={radii.length === 1}
              onPress={() =>
                updateSettings({ ringRadii: radii.filter((other) => other !== radius) })
              }
            />
          ))}
        </Row>
      </Section>
      {radii.length < MAX_RING_COUNT ? (
        <RadiusForm onAdd={(radius) => updateSettings({ ringRadii: addRadius(radii, radius) })} />
      ) : (
        <Notice message="Remove a ring to add another." />
      )}
      {isPickingFeature && (
        <CenterFeaturePicker
          onClose={() => setIsPickingFeature(false)}
          onPick={({ id }) => {
            updateSettings({ ringCenter: { type: 'feature', featureId: id } });
            setIsPickingFeature(false);
          }}
        />
      )}
    </Sheet>
  );
}
