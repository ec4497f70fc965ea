import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { Divider } from '../../ui/ListGroup';
import { Notice } from '../../ui/Notice';
import { SPACING } from '../../ui/tokens';
import { EditTools } from '../editor/EditTools';
import { useMoreActions } from './moreActions';
import { ToolbarButton } from './ToolbarButton';
import { useMapEvent } from './useMap';
import { READ_ONLY_MESSAGES, useMapContent } from './useMapContent';

export function MapToolbar(): ReactNode {
  const { readOnlyReason } = useMapContent();
  const moreActions = useMoreActions();
  const [isExpanded, setIsExpanded] = useState(false);
  const [gridHeight, setGridHeight] = useState(0);
  // The grid covers the controls above it, which a short window has no room to move up.
  const marginTop = isExpanded ? -gridHeight : 0;
  useMapEvent('gesture', () => setIsExpanded(false));

  return (
    <Card variant="floating" style={[styles.toolbar, { marginTop }]}>
      {readOnlyReason && <Notice icon={Lock} message={READ_ONLY_MESSAGES[readOnlyReason]} />}
      {isExpanded && (
        <>
          <Row wrap onLayout={(event) => setGridHeight(event.nativeEvent.layout.height)}>
            {moreActions.map((action) => (
              <View key={action.label} style={styles.gridCell}>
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
        </>
      )}
      <Row>
        <EditTools />
        <ToolbarButton
          label={isExpanded ? 'Less' : 'More'}
          icon={isExpanded ? ChevronDown : Ellipsis}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  toolbar: { padding: 6, gap: 6 },
  gridCell: { width: '33.3%', paddingVertical: SPACING.xs },
});
