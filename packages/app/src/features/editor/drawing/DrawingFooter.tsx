import { undoEdit } from '@wildland/core/editing/draft';
import type { Drawing } from '@wildland/core/editing/drawing';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/layout';
import { SPACING } from '../../../ui/tokens';
import type { MapAction } from '../../map/moreActions';
import { useHasRoomForIcons } from '../sheet/useHasRoomForIcons';
import { ToolRow } from '../ToolRow';
import { useDrawingActions } from './useDrawing';

interface DrawingFooterProps {
  drawing: Drawing;
  tools: MapAction[];
  primaryAction: MapAction;
  canSave: boolean;
  onSave: () => void;
}

export function DrawingFooter({
  drawing: { draft, subject },
  tools,
  primaryAction,
  canSave,
  onSave,
}: DrawingFooterProps): ReactNode {
  const { setDraft } = useDrawingActions();
  const hasIcons = useHasRoomForIcons();
  return (
    <>
      <View style={{ marginHorizontal: -SPACING.md }}>
        <ToolRow tools={tools} />
      </View>
      <Row gap="sm">
        <IconButton
          label="Undo"
          shortcut={draft.mode.type === 'add' ? 'Control+Z Backspace' : 'Control+Z'}
          icon={Undo2}
          variant="square"
          disabled={draft.appliedSteps.length === 0}
          onPress={() => setDraft(undoEdit(draft))}
        />
        <Button
          label={primaryAction.label}
          icon={hasIcons ? primaryAction.icon : undefined}
          variant="accent"
          shortcut="A"
          grow
          onPress={primaryAction.onPress}
        />
        <Button
          label={subject.purpose === 'measure' ? 'Save' : 'Done'}
          icon={hasIcons ? Check : undefined}
          disabled={!canSave}
          shortcut="Enter D"
          onPress={onSave}
        />
      </Row>
    </>
  );
}
