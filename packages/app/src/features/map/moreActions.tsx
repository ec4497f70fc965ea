import type { IconComponent } from '../../ui/Icon';
import type { ColorName } from '../../ui/themes';
import { FEATURE_LIST_ACTION } from '../editor/useEditorActions';
import { TRANSFER_ACTION } from '../featureTransfer/transferAction';
import { useGuideMeAction } from '../guideMe/useGuideMeAction';
import { usePrintAction } from '../print/usePrintAction';
import { MEDICAL_ACTION } from '../tools/tools';
import { useRecordTrackAction } from '../tracks/useRecordTrackAction';
import { EXPORT_ACTION } from '../export/useOpenExport';
import { IMPORT_ACTION } from '../import/importAction';

export interface MapAction {
  label: string;
  icon: IconComponent;
  color?: ColorName;
  disabled?: boolean;
  shortcut?: string;
  onPress: () => void;
}

/** The actions that the toolbar's More button reveals. */
export function useMoreActions(): MapAction[] {
  return [
    useGuideMeAction(),
    usePrintAction(),
    useRecordTrackAction(),
    FEATURE_LIST_ACTION,
    IMPORT_ACTION,
    EXPORT_ACTION,
    TRANSFER_ACTION,
    MEDICAL_ACTION,
  ];
}
