import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useIsDesktopLayout } from '../../ui/useIsWideLayout';
import { EditTools } from '../editor/EditTools';
import { useMeasureAction } from '../editor/useEditorActions';
import { useMoreActions } from './moreActions';
import { MoreMenu } from './MoreMenu';
import { ToolbarButton } from './ToolbarButton';
import { READ_ONLY_MESSAGES, useMapContent } from './useMapContent';

export function MapToolbar(): ReactNode {
  const { readOnlyReason } = useMapContent();
  const isDesktop = useIsDesktopLayout();
  const measureAction = useMeasureAction();
  const moreActions = useMoreActions();
  const [isExpanded, setIsExpanded] = useState(false);
  const [menuHeight, setMenuHeight] = useState(0);
  // The menu covers the controls above it, which a short window has no room to move up.
  const marginTop = isExpanded ? -menuHeight : 0;

  return (
    <Card variant="floating" style={[styles.toolbar, { marginTop }]}>
      {isExpanded && (
        <MoreMenu
          actions={isDesktop ? moreActions : [measureAction, ...moreActions]}
          onHeightChange={setMenuHeight}
          onClose={() => setIsExpanded(false)}
        />
      )}
      {readOnlyReason && (
        <Row gap="sm" style={styles.readOnlyReason}>
          <Icon icon={Lock} color="textMuted" size={16} />
          <Text variant="caption" color="textMuted">
            {READ_ONLY_MESSAGES[readOnlyReason]}
          </Text>
        </Row>
      )}
      <Row>
        <EditTools />
        {isDesktop && <ToolbarButton {...measureAction} />}
        <ToolbarButton
          label={isExpanded ? 'Less' : 'More'}
          icon={isExpanded ? ChevronDown : Ellipsis}
          shortcut={isExpanded ? 'Escape' : undefined}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  toolbar: { padding: 6 },
  readOnlyReason: { paddingHorizontal: 6, paddingTop: 2, paddingBottom: 6 },
});
