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
import { useMap } from '../../map/useMap';
import { useMapContent } from '../../map/useMapContent';
import { buildHandOffAction } from '../buildHandOffAction';
import { SplitPanel } from '../split/SplitPanel';
import { useDeleteFeatures } from '../useDeleteFeatures';
import { getGeometryEditorButton, useGeometryEditor } from '../useGeometryEditor';
import { ActionMenu } from './ActionMenu';
import { SymbolShortcuts } from './SymbolShortcuts';

interface FeatureActionsProps {
  feature: Feature;
  /** Returns from a tool to the sheet of a feature. */
  openFeature: (featureId: string) => void;
}

export function FeatureActions({ feature, openFeature }: FeatureActionsProps): ReactNode {
  const { id, incidentId } = feature;
  const map = useMap();
  const isReadOnly = useMapContent().readOnlyReason !== null;
  const editGeometry = useGeometryEditor();
  const deleteFeatures = useDeleteFeatures();
  const guideTo = useGuideMe();
  const openExport = useOpenExport();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const openEditor = (): void => router.push(`/feature/${id}`);
  const startSplit = (): void =>
    map.openPanel(<SplitPanel featureId={id} openFeature={openFeature} />);

  const geometryActions: MapAction[] = [
    { ...getGeometryEditorButton(feature), onPress: () => editGeometry(feature) },
  ];
  if (getFeatureKind(feature) === 'line')
    geometryActions.push({ label: 'Split line', icon: Scissors, onPress: startSplit });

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
      disabled: isReadOnly,
      onPress: () => deleteFeatures([feature]),
    },
  ];

  return (
    <>
      {!isReadOnly && <SymbolShortcuts feature={feature} onSplit={startSplit} />}
      <Row gap="sm">
        <Button
          label="Guide me"
          icon={Navigation}
          grow
          onPress={() => guideTo({ type: 'feature', incidentId, featureId: id })}
        />
        <Button
          label="Edit"
          icon={Pencil}
          variant="secondary"
          disabled={isReadOnly}
          onPress={openEditor}
        />
        <IconButton
          label="More actions"
          icon={Ellipsis}
          variant="square"
          onPress={() => setIsMenuOpen(true)}
        />
      </Row>
      {isMenuOpen && (
        <ActionMenu
          title={getFeatureTitle(feature)}
          actions={menuActions}
          onClose={() => setIsMenuOpen(false)}
        >
          {isAlertZone(feature) && <AlertMuteRow feature={feature} />}
        </ActionMenu>
      )}
    </>
  );
}
