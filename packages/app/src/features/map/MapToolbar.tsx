import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Divider } from '../../ui/ListGroup';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useAndroidBack } from '../../ui/useAndroidBack';
import { useIsDesktopLayout } from '../../ui/useIsWideLayout';
import { EditTools } from '../editor/EditTools';
import { useMeasureAction } from '../editor/useEditorActions';
import { useMoreActions } from './moreActions';
import { ToolbarButton } from './ToolbarButton';
import { useMapEvent } from './useMap';
import { READ_ONLY_MESSAGES, useMapContent } from './useMapContent';

export function MapToolbar(): ReactNode {
  const { readOnlyReason } = useMapContent();
  const isDesktop = useIsDesktopLayout();
  const measureAction = useMeasureAction();
  const moreActions = useMoreActions();
  const gridActions = isDesktop ? moreActions : [measureAction, ...moreActions];
  const [isExpanded, setIsExpanded] = useState(false);
  const [gridHeight, setGridHeight] = useState(0);
  // The grid is a menu over the controls above it, which a short window has no room to move up.
  const marginTop = isExpanded ? -gridHeight : 0;
  useMapEvent('gesture', () => setIsExpanded(false));
  useAndroidBack(() => setIsExpanded(false), isExpanded);

  return (
    <Card variant="floating" style={[styles.toolbar, { marginTop }]}>
      {isExpanded && (
        <View
          onLayout={(event) => setGridHeight(event.nativeEvent.layout.height)}
          style={styles.grid}
        >
          <Row wrap>
            {gridActions.map((action) => (
              <View
                key={action.label}
                style={[styles.gridCell, { width: isDesktop ? '25%' : '33.3%' }]}
              >
                <ToolbarButton
                  {...action}
                  onPress={() => {
                    setIsExpanded(false);
                    action.onPress();
                  }}
                />
              </View>
            ))}
          </Row>
          <Divider />
        </View>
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
  grid: { gap: 6, paddingBottom: 6 },
  gridCell: { paddingVertical: SPACING.xs },
  readOnlyReason: { paddingHorizontal: 6, paddingTop: 2, paddingBottom: 6 },
});
