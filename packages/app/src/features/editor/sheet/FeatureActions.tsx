import { isAlertZone } from '@wildland/core/alerts/alertZones';
import { getFeatureKind, type Feature } from '@wildland/core/model/feature';
import { getFeatureTitle } from '@wildland/core/model/featureNames';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Info from 'lucide-react-native/icons/info';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/layout';
import { AlertMuteRow } from '../../alerts/AlertMuteRow';
import { EXPORT_ACTION, useOpenExport } from '../../export/useOpenExport';
import { useGuideMe } from '../../guideMe/useGuideMe';
import type { MapAction } from '../../map/moreActions';
import { useMapContent } from '../../map/useMapContent';
import { buildHandOffAction } from '../buildHandOffAction';
import { useDeleteFeatures } from '../useDeleteFeatures';
import { getGeometryEditorButton, useGeometryEditor } from '../useGeometryEditor';
import { ActionList, ActionMenu } from './ActionMenu';
import { useHasRoomForIcons } from './useHasRoomForIcons';

interface FeatureActionsProps {
  feature: Feature;
  /** Lists every action, instead of keeping most of them in a menu. */
  isExpanded: boolean;
  onSplit: () => void;
}

export function FeatureActions({ feature, isExpanded, onSplit }: FeatureActionsProps): ReactNode {
  const { id, incidentId } = feature;
  const hasIcons = useHasRoomForIcons();
  const isReadOnly = useMapContent().readOnlyReason !== null;
  const editGeometry = useGeometryEditor();
  const deleteFeatures = useDeleteFeatures();
  const guideTo = useGuideMe();
  const openExport = useOpenExport();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const openEditor = (): void => router.push(`/feature/${id}`);

  const geometryActions: MapAction[] = [
    { ...getGeometryEditorButton(feature), shortcut: 'V', onPress: () => editGeometry(feature) },
  ];
  if (getFeatureKind(feature) === 'line')
    geometryActions.push({ label: 'Split line', icon: Scissors, onPress: onSplit });

  const menuActions: MapAction[] = [
    ...geometryActions.map((action) => ({ ...action, disabled: isReadOnly })),
    { label: 'Details', icon: Info, onPress: openEditor },
    { label: 'History', icon: Clock, onPress: () => router.push(`/feature/${id}/history`) },
    buildHandOffAction([feature]),
    { ...EXPORT_ACTION, onPress: () => openExport([id]) },
    {
      label: 'Delete',
      icon: Trash,
      color: 'danger',
      shortcut: 'Delete Backspace',
      disabled: isReadOnly,
      onPress: () => deleteFeatures([feature]),
    },
  ];

  const muteRow = isAlertZone(feature) && <AlertMuteRow feature={feature} />;

  return (
    <>
      <Row gap="sm">
        <Button
          label="Guide me"
          icon={Navigation}
          shortcut="G"
          grow
          onPress={() => guideTo({ type: 'feature', incidentId, featureId: id })}
        />
        <Button
          label="Edit"
          icon={hasIcons ? Pencil : undefined}
          shortcut="E"
          grow={isExpanded}
          variant="secondary"
          disabled={isReadOnly}
          onPress={openEditor}
        />
        {!isExpanded && (
          <IconButton
            label="More actions"
            icon={Ellipsis}
            variant="square"
            onPress={() => setIsMenuOpen(true)}
          />
        )}
      </Row>
      {isExpanded && <ActionList actions={menuActions}>{muteRow}</ActionList>}
      {isMenuOpen && (
        <ActionMenu
          title={getFeatureTitle(feature)}
          actions={menuActions}
          onClose={() => setIsMenuOpen(false)}
        >
          {muteRow}
        </ActionMenu>
      )}
    </>
  );
}
