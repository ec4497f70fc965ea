import { canEditFeature } from '@wildland/core/access/roles';
import type { Feature } from '@wildland/core/model/feature';
import { formatFeatureSet } from '@wildland/core/model/featureNames';
import { formatNumber } from '@wildland/core/units/quantities';
import Flame from 'lucide-react-native/icons/flame';
import FolderInput from 'lucide-react-native/icons/folder-input';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useRuntime } from '../../../runtime/useRuntime';
import { Card } from '../../../ui/Card';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { Text } from '../../../ui/Text';
import { copyFeatures } from '../../attachments/storage/copyFeatures';
import { EXPORT_ACTION, useOpenExport } from '../../export/useOpenExport';
import { useIncidents } from '../../incidents/useIncidents';
import type { MapAction } from '../../map/moreActions';
import { READ_ONLY_MESSAGES, useMapContent } from '../../map/useMapContent';
import { buildHandOffAction } from '../buildHandOffAction';
import { ActionMenu } from '../sheet/ActionMenu';
import { ToolRow } from '../ToolRow';
import { useDeleteFeatures } from '../useDeleteFeatures';
import { useExclusiveSave } from '../useExclusiveSave';
import { buildUpdates, useUndoSnackbar } from '../useUndoSnackbar';

/** On a read-only map, features can be copied to another map but not moved. */
export function SelectionActions({
  features,
  onFinish,
}: {
  features: Feature[];
  onFinish: () => void;
}): ReactNode {
  const runtime = useRuntime();
  const { showError } = useFeedback();
  const { incidentId, readOnlyReason } = useMapContent();
  const deleteFeatures = useDeleteFeatures();
  const showUndoSnackbar = useUndoSnackbar();
  const openExport = useOpenExport();
  const runSave = useExclusiveSave();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isReadOnly = readOnlyReason !== null;
  const isEmpty = features.length === 0;
  const transferLabel = isReadOnly ? 'Copy' : 'Move';

  const destinations = [
    ...(useIncidents() ?? [])
      .filter(canEditFeature)
      .map(({ id, name }) => ({ id, label: name, icon: Flame })),
    { id: null, label: 'My map', icon: MapPinned },
  ].filter(({ id }) => id !== incidentId);

  // A feature's id is bound to its map, so a move creates a copy and deletes the original.
  async function transferFeatures(
    destinationId: string | null,
    destinationName: string,
  ): Promise<void> {
    const copies = await copyFeatures(runtime, features, destinationId);
    if (!copies.ok) {
      showError('Some photos haven’t downloaded yet. Try again once they have.');
      return;
    }
    const deletions = await runtime.features.saveEdits(
      buildUpdates(isReadOnly ? [] : features, { deleted: true }),
    );
    onFinish();
    showUndoSnackbar({
      icon: FolderInput,
      message: `${formatFeatureSet(features)} ${isReadOnly ? 'copied' : 'moved'} to ${destinationName}`,
      undoEdits: [...copies.value, ...deletions].flatMap((feature) =>
        buildUpdates([feature], { deleted: !feature.deleted }),
      ),
    });
  }

  const actions: MapAction[] = [
    { ...EXPORT_ACTION, onPress: () => openExport(features.map(({ id }) => id)) },
    buildHandOffAction(features),
    {
      label: transferLabel,
      icon: FolderInput,
      disabled: destinations.length === 0,
      onPress: () => setIsMenuOpen(true),
    },
    {
      label: 'Delete',
      icon: Trash,
      color: 'danger',
      disabled: isReadOnly,
      onPress: () => deleteFeatures(features, onFinish),
    },
  ];

  return (
    <>
      <Text aria-live="polite" variant="label" color="textMuted" align="center">
        {formatNumber(features.length)} selected
        {readOnlyReason && `\n${READ_ONLY_MESSAGES[readOnlyReason]}`}
      </Text>
      <Card variant="flush">
        <ToolRow
          tools={actions.map((action) => ({ ...action, disabled: isEmpty || action.disabled }))}
        />
      </Card>
      {isMenuOpen && (
        <ActionMenu
          title={`${transferLabel} to`}
          subtitle={formatFeatureSet(features)}
          actions={destinations.map(({ id, label, icon }) => ({
            label,
            icon,
            onPress: () => runSave(() => transferFeatures(id, label)),
          }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
