import { EXPORT_FORMATS } from '@wildland/core/formats/export/exportDocument';
import { getExportFileName } from '@wildland/core/formats/export/exportFileName';
import type { Feature } from '@wildland/core/model/feature';
import type { Incident } from '@wildland/core/model/incident';
import { MINUTE_MS } from '@wildland/core/time/durations';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState, type ReactNode } from 'react';
import { useNowMs } from '../../runtime/useNowMs';
import { useServices } from '../../runtime/useRuntime';
import { useSetting } from '../../runtime/useSetting';
import { Button } from '../../ui/Button';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { ListGroup } from '../../ui/ListGroup';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { FeatureChoiceRow } from '../import/FeatureChoiceRow';
import { FeatureSummaryCard } from '../import/FeatureSummaryCard';
import { formatFileName } from '../import/formatFileName';
import { TaskProgress } from '../import/TaskProgress';
import { useCancelableTask } from '../import/useCancelableTask';
import { exportFormatSetting, FORMAT_DETAILS } from './exportFormats';
import { shareExport } from './shareExport';

const FORMAT_OPTIONS = EXPORT_FORMATS.map((value) => ({
  value,
  label: FORMAT_DETAILS[value].label,
}));

interface ExportFormProps {
  incident: Incident | null;
  features: Feature[];
  /** Undefined selects every feature, including those that arrive later. */
  initialIds: ReadonlySet<string> | undefined;
  mapChoiceRow: ReactNode;
}

export function ExportForm({
  incident,
  features,
  initialIds,
  mapChoiceRow,
}: ExportFormProps): ReactNode {
  const { shareSheet } = useServices();
  const { showError } = useFeedback();
  const nowMs = useNowMs(MINUTE_MS);
  const [format, setFormat] = useSetting(exportFormatSetting);
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const { progress, startTask, cancelTask } = useCancelableTask();
  const sortedFeatures = useMemo(
    () => [...features].sort((a, b) => b.createdAt - a.createdAt),
    [features],
  );
  const selectedFeatures = useMemo(
    () => sortedFeatures.filter(({ id }) => selectedIds?.has(id) ?? true),
    [sortedFeatures, selectedIds],
  );
  const exportDocument = { incident, features: selectedFeatures };

  function setSelected(changedFeatures: Feature[], isSelected: boolean): void {
    const ids = new Set(selectedFeatures.map(({ id }) => id));
    for (const { id } of changedFeatures) {
      if (isSelected) ids.add(id);
      else ids.delete(id);
    }
    setSelectedIds(ids);
  }

  function startExport(): void {
    startTask(
      (options) => shareExport(exportDocument, format, { ...options, shareSheet }),
      () => showError('Couldn’t export. Check that this device has free space, then try again.'),
    );
  }

  const footer =
    progress === null ? (
      <Button
        label={`Export ${FORMAT_DETAILS[format].label}`}
        icon={Share}
        disabled={selectedFeatures.length === 0}
        onPress={startExport}
      />
    ) : (
      <TaskProgress label="Exporting" progress={progress} onCancel={cancelTask} />
    );

  return (
    <Screen title="Export" footer={footer}>
      <FeatureSummaryCard features={selectedFeatures} incidentId={incident?.id ?? null} />
      <ListGroup>
        {mapChoiceRow}
        <FeatureChoiceRow
          features={sortedFeatures}
          selectedFeatures={selectedFeatures}
          onChange={setSelected}
        />
      </ListGroup>
      <Section title="Format">
        <SegmentedControl
          label="Format"
          options={FORMAT_OPTIONS}
          value={format}
          onChange={setFormat}
        />
        <Text variant="secondary" color="textMuted">
          {FORMAT_DETAILS[format].description}
        </Text>
      </Section>
      <Section title="File name">
        <Text variant="secondary">
          {formatFileName(getExportFileName(exportDocument, format, nowMs))}
        </Text>
      </Section>
    </Screen>
  );
}
