import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/layout';
import { Divider } from '../../ui/ListGroup';
import { SPACING } from '../../ui/tokens';
import { useAndroidBack } from '../../ui/useAndroidBack';
import { useIsDesktopLayout } from '../../ui/useIsWideLayout';
import type { MapAction } from './moreActions';
import { ToolbarButton } from './ToolbarButton';
import { useMapEvent } from './useMap';

interface MoreMenuProps {
  actions: MapAction[];
  onHeightChange: (height: number) => void;
  /** Called for a chosen action, a touch on the map, and Android's Back button. */
  onClose: () => void;
}

export function MoreMenu({ actions, onHeightChange, onClose }: MoreMenuProps): ReactNode {
  const width = useIsDesktopLayout() ? '25%' : '33.3%';
  useMapEvent('press', onClose);
  useMapEvent('gesture', onClose);
  useAndroidBack(onClose);

  return (
    <View onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)} style={styles.menu}>
      <Row wrap>
        {actions.map((action) => (
          <View key={action.label} style={[styles.cell, { width }]}>
            <ToolbarButton
              {...action}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          </View>
        ))}
      </Row>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { gap: 6, paddingBottom: 6 },
  cell: { paddingVertical: SPACING.xs },
});
