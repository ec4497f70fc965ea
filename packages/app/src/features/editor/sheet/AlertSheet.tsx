import { convertToAlertRadiusM } from '@wildland/core/editing/featureForm';
import { getFeatureKind, type Feature } from '@wildland/core/model/feature';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useRuntime } from '../../../runtime/useRuntime';
import { useSettingValue } from '../../../runtime/useSetting';
import { ChoiceRow } from '../../../ui/ChoiceRow';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import { ModalSheet } from '../../../ui/ModalSheet';
import { useBackgroundExplainer } from '../../location/useBackgroundExplainer';
import { unitSystemSetting } from '../../settings/displaySettings';
import { listAlertPresets } from '../alertPresets';

interface AlertSheetProps {
  feature: Feature;
  onClose: () => void;
}

/** Saves an alert radius in one tap. */
export function AlertSheet({ feature, onClose }: AlertSheetProps): ReactNode {
  const { features } = useRuntime();
  const { runSave } = useFeedback();
  const unitSystem = useSettingValue(unitSystemSetting);
  const explainBackgroundLocation = useBackgroundExplainer();

  function saveRadius(alertRadiusM: number | null): void {
    onClose();
    runSave(async () => {
      await features.updateFeature(feature, { alertRadiusM });
      if (alertRadiusM !== null) explainBackgroundLocation();
    });
  }

  function openEditor(): void {
    onClose();
    router.push(`/feature/${feature.id}`);
  }

  const presets = listAlertPresets(unitSystem, getFeatureKind(feature) === 'polygon');
  return (
    <ModalSheet title="Alert radius" subtitle="Applies to everyone on this map" onClose={onClose}>
      <ListGroup>
        {presets.map(({ label, radius }) => {
          const radiusM = radius === null ? null : convertToAlertRadiusM(radius, unitSystem);
          return (
            <ChoiceRow
              key={label}
              role="radio"
              title={label}
              isChecked={radiusM === feature.alertRadiusM}
              onPress={() => saveRadius(radiusM)}
            />
          );
        })}
        <ListRow title="Another distance" onPress={openEditor} />
      </ListGroup>
    </ModalSheet>
  );
}
