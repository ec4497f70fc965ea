import { canEditFeature } from '@wildland/core/access/roles';
import type { ImportedFeatures } from '@wildland/core/formats/import/importFeatures';
import { formatCount } from '@wildland/core/units/quantities';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useSettingValue } from '../../runtime/useSetting';
import { Button } from '../../ui/Button';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { ListGroup } from '../../ui/ListGroup';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SwitchRow } from '../../ui/SwitchRow';
import { currentIncidentIdSetting, useIncident } from '../incidents/useIncidents';
import { CsvOptions } from './CsvOptions';
import { FeatureChoiceRow } from './FeatureChoiceRow';
import { FeatureSummaryCard } from './FeatureSummaryCard';
import { formatFileName } from './formatFileName';
import type { LoadedFile } from './ImportController';
import { MapChoiceRow } from './MapChoiceRow';
import { SKIP_DETAILS } from './skipReasons';
import { SymbolGroupRow } from './SymbolGroupRow';
import { TaskProgress } from './TaskProgress';
import { useCancelableTask } from './useCancelableTask';
import { useImportSelection } from './useImportSelection';
import { useImportSymbols } from './useImportSymbols';
import { useSaveImport } from './useSaveImport';

export function PreviewStep({
  file,
  imported,
}: {
  file: LoadedFile;
  imported: ImportedFeatures;
}): ReactNode {
  const currentIncidentId = useSettingValue(currentIncidentIdSetting);
  const [chosenIncidentId, setChosenIncidentId] = useState(currentIncidentId);
  const chosenIncident = useIncident(chosenIncidentId);
  const incident = chosenIncident && canEditFeature(chosenIncident) ? chosenIncident : null;
  const incidentId = incident?.id ?? null;
  const { isReady, features, selectedFeatures, skipGroups, skipReasons, setSelected } =
    useImportSelection(imported.candidates, incidentId);
  const { styledFeatures, symbolGroups, setSymbolCode } = useImportSymbols(selectedFeatures);
  const { progress, startTask, cancelTask } = useCancelableTask();
  const saveImport = useSaveImport();
  const { showSaveError } = useFeedback();

  const request = { fileName: file.fileName, incidentId, features: styledFeatures };
  const footer =
    progress === null ? (
      <Button
        label={
          selectedFeatures.length > 0
            ? `Add ${formatCount(selectedFeatures.length, 'feature')}`
            : 'Nothing to add'
        }
        icon={selectedFeatures.length > 0 ? Plus : undefined}
        disabled={!isReady || chosenIncident === undefined || selectedFeatures.length === 0}
        onPress={() => startTask((options) => saveImport(request, options), showSaveError)}
      />
    ) : (
      <TaskProgress label="Adding" progress={progress} onCancel={cancelTask} />
    );

  return (
    <Screen title="Import" subtitle={formatFileName(file.fileName)} footer={footer}>
      <FeatureSummaryCard
        features={styledFeatures.length > 0 ? styledFeatures : features}
        incidentId={incidentId}
      />
      {imported.warnings.length > 0 && (
        <Notice tone="warning" message={imported.warnings.join('\n')} />
      )}
      {chosenIncident && !incident && (
        <Notice
          icon={Lock}
          message={`${chosenIncident.name} is read-only, so this goes to your own map.`}
        />
      )}
      <ListGroup>
        <MapChoiceRow
          label="Add to"
          incident={incident}
          isEditAccessRequired
          onChange={setChosenIncidentId}
        />
        {features.length > 1 && (
          <FeatureChoiceRow
            features={features}
            selectedFeatures={selectedFeatures}
            getSkipText={(feature) => {
              const reason = skipReasons.get(feature);
              return reason && SKIP_DETAILS[reason].explanation;
            }}
            onChange={setSelected}
          />
        )}
        {skipGroups.map((group) => (
          <SwitchRow
            key={group.reason}
            icon={SKIP_DETAILS[group.reason].icon}
            title={`Skip ${formatCount(group.features.length, SKIP_DETAILS[group.reason].noun)}`}
            subtitle={SKIP_DETAILS[group.reason].explanation}
            isOn={group.isSkipped}
            onChange={(isSkipped) => setSelected(group.features, !isSkipped)}
          />
        ))}
      </ListGroup>
      {symbolGroups.length > 0 && (
        <ListGroup>
          {symbolGroups.map((group) => (
            <SymbolGroupRow
              key={group.kind}
              {...group}
              onChange={(symbolCode) => setSymbolCode(group.kind, symbolCode)}
            />
          ))}
        </ListGroup>
      )}
      {imported.csvLayout && <CsvOptions file={file} layout={imported.csvLayout} />}
    </Screen>
  );
}
