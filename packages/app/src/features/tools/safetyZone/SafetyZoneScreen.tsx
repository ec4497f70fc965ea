import { getFeatureTitle } from '@wildland/core/model/featureNames';
import { findMaxClearancePosition } from '@wildland/core/safety/clearance';
import {
  computeSeparation,
  separationInputSchema,
  type Separation,
  type SeparationInput,
} from '@wildland/core/safety/separation';
import MapIcon from 'lucide-react-native/icons/map';
import Pentagon from 'lucide-react-native/icons/pentagon';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import { navigateToMap } from '../../../ui/navigation';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { useFeatures } from '../../map/useFeatures';
import { useMap } from '../../map/useMap';
import { useMapContent } from '../../map/useMapContent';
import { GuideButton } from '../GuideButton';
import { PolygonPicker } from '../PolygonPicker';
import { TOOLS } from '../tools';
import { useCurrentFix } from '../useCurrentFix';
import { defineDraftSetting, useToolDraft } from '../useToolDraft';
import { ClearanceNotice } from './ClearanceNotice';
import { SeparationFields } from './SeparationFields';
import { SeparationPanel } from './SeparationPanel';
import { SeparationResults } from './SeparationResults';
import { buildLargestDisk } from './separationScene';

const safetyZoneDraftSetting = defineDraftSetting<SeparationInput & { polygonId: string | null }>(
  'safetyZoneDraft',
  v.object({ ...separationInputSchema.entries, polygonId: v.nullish(v.string()) }),
);

export function SafetyZoneScreen(): ReactNode {
  const map = useMap();
  const fix = useCurrentFix();
  const { values, updateValues } = useToolDraft(safetyZoneDraftSetting);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const polygon = useFeatures(useMapContent().incidentId)?.find(
    ({ id }) => id === values.polygonId,
  );
  const polygonCenter = useMemo(
    () => polygon && findMaxClearancePosition(polygon.geometry),
    [polygon],
  );
  const separation = computeSeparation(values);

  function showOnMap(shownSeparation: Separation): void {
    const center = polygonCenter ?? fix?.position ?? map.state.getState().camera.center;
    map.openPanel(
      <SeparationPanel
        separation={shownSeparation}
        initialCenter={center}
        polygonId={polygon?.id}
      />,
    );
    map.showGeometry(buildLargestDisk(center, shownSeparation));
    navigateToMap();
  }

  return (
    <Screen
      title={TOOLS.safetyZone.title}
      headerActions={<GuideButton tool={TOOLS.safetyZone} />}
      footer={
        <Button
          label="Show on map"
          icon={MapIcon}
          disabled={!separation}
          onPress={() => separation && showOnMap(separation)}
        />
      }
    >
      <SeparationResults input={values} separation={separation} />
      <SeparationFields input={values} onChange={updateValues} />
      <Section title="Compare with">
        <ListGroup>
          {polygon ? (
            <ListRow
              icon={Pentagon}
              title={getFeatureTitle(polygon)}
              trailing={
                <IconButton
                  label="Stop comparing"
                  icon={X}
                  onPress={() => updateValues({ polygonId: null })}
                />
              }
            />
          ) : (
            <ListRow
              icon={Pentagon}
              title="Choose a polygon"
              onPress={() => setIsPickerOpen(true)}
            />
          )}
        </ListGroup>
        {separation && polygon && polygonCenter && (
          <ClearanceNotice separation={separation} polygon={polygon} center={polygonCenter} />
        )}
      </Section>
      {isPickerOpen && (
        <PolygonPicker
          onPick={({ id }) => updateValues({ polygonId: id })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
