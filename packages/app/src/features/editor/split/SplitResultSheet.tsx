import { findLineStatus } from '@wildland/core/editing/lineStatus';
import type { LineSplit } from '@wildland/core/editing/splitLine';
import { getLengthM } from '@wildland/core/geo/measurements';
import type { Feature } from '@wildland/core/model/feature';
import { getFeatureCategory } from '@wildland/core/model/featureCategory';
import { formatQuantity } from '@wildland/core/units/quantities';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useRuntime } from '../../../runtime/useRuntime';
import { Button } from '../../../ui/Button';
import { ChoiceRow } from '../../../ui/ChoiceRow';
import { FontScaleLimit } from '../../../ui/FontScaleLimit';
import { joinDetails } from '../../../ui/joinDetails';
import { Row } from '../../../ui/layout';
import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import { Sheet } from '../../../ui/Sheet';
import { useFeatures } from '../../map/useFeatures';
import { useMap } from '../../map/useMap';
import { FeatureIcon } from '../../symbols/FeatureIcon';
import { useKeepInView } from '../sheet/useKeepInView';
import { useExclusiveSave } from '../useExclusiveSave';
import { useMeasurementFormat } from '../useMeasurementFormat';
import { useCloseWhenReadOnly } from '../usePanelGuards';
import { buildUpdates } from '../useUndoSnackbar';
import { useSplitMarkers } from './useSplitMarkers';

interface SplitResultSheetProps {
  /** The line before it was split. */
  original: Feature;
  split: LineSplit;
  /** The head, which keeps the id of `original`, and then the tail. */
  partIds: string[];
  openFeature: (featureId: string) => void;
}

export function SplitResultSheet({
  original,
  split,
  partIds,
  openFeature,
}: SplitResultSheetProps): ReactNode {
  const { features: repository } = useRuntime();
  const map = useMap();
  const { getLength } = useMeasurementFormat();
  const runSave = useExclusiveSave();
  const mapFeatures = useFeatures(original.incidentId) ?? [];
  const parts = partIds.flatMap((partId) => mapFeatures.find(({ id }) => id === partId) ?? []);
  useSplitMarkers(split);
  useKeepInView(original.geometry, true);
  useCloseWhenReadOnly();

  async function undoSplit(): Promise<void> {
    const { geometry, symbolCode } = original;
    await repository.saveEdits(
      parts.flatMap((part) =>
        buildUpdates(
          [part],
          part.id === original.id ? { geometry, symbolCode } : { deleted: true },
        ),
      ),
    );
    openFeature(original.id);
  }

  function renderPart(part: Feature): ReactNode {
    const lengthText = formatQuantity(getLength(getLengthM(part.geometry), part.symbolCode));
    const rowProps = {
      title: joinDetails(part.id === original.id ? 'Part A' : 'Part B', lengthText),
      subtitle: getFeatureCategory(part).shortName,
      leading: <FeatureIcon feature={part} />,
    };
    const status = findLineStatus(part);
    if (!status)
      return <ListRow key={part.id} {...rowProps} onPress={() => openFeature(part.id)} />;

    const { isCompleted, toggledCode: symbolCode } = status;
    return (
      <ChoiceRow
        key={part.id}
        {...rowProps}
        role="checkbox"
        isChecked={isCompleted}
        onPress={() => runSave(() => repository.updateFeature(part, { symbolCode }))}
      />
    );
  }

  return (
    <Sheet
      title="Split in two"
      subtitle={
        findLineStatus(original) ? 'Check the part that is completed' : 'Open a part to edit it'
      }
      onClose={map.closePanel}
      footer={
        <Row gap="sm">
          <Button
            label="Undo split"
            icon={Undo2}
            variant="secondary"
            grow
            onPress={() => runSave(undoSplit)}
          />
          <Button label="Done" icon={Check} grow onPress={map.closePanel} />
        </Row>
      }
    >
      <FontScaleLimit>
        <ListGroup>{parts.map(renderPart)}</ListGroup>
      </FontScaleLimit>
    </Sheet>
  );
}
