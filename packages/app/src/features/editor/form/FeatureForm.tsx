import { valibotResolver } from '@hookform/resolvers/valibot';
import { buildFeatureFormSchema, getFeatureFormValues } from '@wildland/core/editing/featureForm';
import { getFeatureKind, type Feature } from '@wildland/core/model/feature';
import { getFeatureTitle, getNameAfterChange } from '@wildland/core/model/featureNames';
import { findFeatureSymbol } from '@wildland/core/symbols/symbolCatalog';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useRuntime } from '../../../runtime/useRuntime';
import { useSettingValue } from '../../../runtime/useSetting';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { useDiscardGuard } from '../../../ui/feedback/useDiscardGuard';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { FormTextField } from '../../../ui/FormTextField';
import { Row } from '../../../ui/layout';
import { navigateBack, navigateToMap } from '../../../ui/navigation';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { useIsNarrowLayout } from '../../../ui/useWindowClass';
import { useFeatures } from '../../map/useFeatures';
import { useMapContent } from '../../map/useMapContent';
import { unitSystemSetting } from '../../settings/displaySettings';
import { FeatureSyncBadge } from '../../sync/FeatureSyncBadge';
import { ReadOnlyNotice } from '../../sync/ReadOnlyNotice';
import { FeatureStats } from '../sheet/FeatureStats';
import { useDeleteFeatures } from '../useDeleteFeatures';
import { getGeometryEditorButton, useGeometryEditor } from '../useGeometryEditor';
import { AlertRadiusField } from './AlertRadiusField';
import { ColorField } from './ColorField';
import { FeatureRecord } from './FeatureRecord';
import { SymbolField } from './SymbolField';
import { useAlertExplainer } from './useAlertExplainer';

interface FeatureFormProps {
  original: Feature;
  /** Null once the feature has been deleted. */
  current: Feature | null;
}

export function FeatureForm({ original, current }: FeatureFormProps): ReactNode {
  const { features: repository } = useRuntime();
  const { runSave } = useFeedback();
  const { readOnlyReason } = useMapContent();
  const unitSystem = useSettingValue(unitSystemSetting);
  const mapFeatures = useFeatures(original.incidentId) ?? [];
  const deleteFeatures = useDeleteFeatures();
  const editGeometry = useGeometryEditor();
  const explainAlerts = useAlertExplainer();
  const isNarrow = useIsNarrowLayout();
  const isReadOnly = readOnlyReason !== null;

  const { control, formState, handleSubmit, getValues, setValue } = useForm({
    resolver: valibotResolver(buildFeatureFormSchema(original, unitSystem)),
    defaultValues: getFeatureFormValues(original, unitSystem),
  });
  const color = useController({ control, name: 'color' }).field;
  const symbolCode = useController({ control, name: 'symbolCode' }).field;
  const preview = { ...(current ?? original), color: color.value, symbolCode: symbolCode.value };
  const allowClose = useDiscardGuard(formState.isDirty);

  function closeForm(): void {
    allowClose();
    navigateBack();
  }

  function changeSymbol(newCode: string | null): void {
    const isNameTyped = getValues('name') !== getNameAfterChange(original, preview, mapFeatures);
    if (!isNameTyped)
      setValue(
        'name',
        getNameAfterChange(original, { ...preview, symbolCode: newCode }, mapFeatures),
      );
    symbolCode.onChange(newCode);
  }

  const submitForm = handleSubmit(async (fields) => {
    await repository.updateFeature(original, fields);
    if (fields.alertRadiusM !== null) explainAlerts();
    closeForm();
  });

  const submitAndEditGeometry = handleSubmit(async (fields) => {
    editGeometry(await repository.updateFeature(original, fields));
    allowClose();
    navigateToMap();
  });

  const syncBadge = current && <FeatureSyncBadge feature={current} />;
  return (
    <Screen
      title={getFeatureTitle(original)}
      headerActions={!isNarrow && syncBadge}
      footer={
        !isReadOnly && (
          <Button
            label="Save"
            isLoading={formState.isSubmitting}
            onPress={() => runSave(submitForm)}
          />
        )
      }
    >
      {readOnlyReason && <ReadOnlyNotice reason={readOnlyReason} />}
      {!current && (
        <Notice
          tone="warning"
          message="This feature was deleted. Saving a change puts it back on the map."
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label="Name"
        readOnly={isReadOnly}
        autoComplete="off"
        autoCorrect={false}
        selectTextOnFocus
        enterKeyHint="done"
      />
      <SymbolField feature={preview} disabled={isReadOnly} onChange={changeSymbol} />
      {!findFeatureSymbol(preview) && (
        <ColorField
          value={color.value}
          originalValue={original.color}
          disabled={isReadOnly}
          onChange={color.onChange}
        />
      )}
      <FormTextField control={control} name="notes" label="Notes" readOnly={isReadOnly} multiline />
      <Card>
        <FeatureStats feature={preview} hasChart />
        {isNarrow && <Row>{syncBadge}</Row>}
        <Button
          {...getGeometryEditorButton(preview)}
          variant="secondary"
          disabled={isReadOnly || !current}
          onPress={() => runSave(submitAndEditGeometry)}
        />
      </Card>
      <AlertRadiusField
        control={control}
        unitSystem={unitSystem}
        isPolygon={getFeatureKind(original) === 'polygon'}
        disabled={isReadOnly}
      />
      <FeatureRecord feature={current ?? original} />
      {current && !isReadOnly && (
        <Button
          label="Delete"
          icon={Trash}
          variant="dangerMuted"
          onPress={() => deleteFeatures([current], closeForm)}
        />
      )}
    </Screen>
  );
}
