import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useColors, useThemeName } from '../../ui/useTheme';
import { useIsNarrowLayout } from '../../ui/useWindowClass';
import { TOOLS, type Tool } from './tools';

const MIN_TILE_HEIGHT = 156;

export function ToolTile({ tool, description }: { tool: Tool; description: string }): ReactNode {
  const isNarrow = useIsNarrowLayout();
  return (
    <Touchable
      onPress={() => router.push(tool.path)}
      style={isNarrow ? styles.fullWidth : styles.halfWidth}
    >
      <Card style={styles.card}>
        <IconTile icon={tool.icon} />
        <Column gap="xs">
          <Text variant="button">{tool.title}</Text>
          <Text variant="secondary" color="textMuted">
            {description}
          </Text>
        </Column>
      </Card>
    </Touchable>
  );
}

export function MedicalTile({ description }: { description: string }): ReactNode {
  const colors = useColors();
  // A solid tile of this size would glare on a dark screen.
  const isSolid = useThemeName() === 'light';
  const textColor = isSolid ? 'onDanger' : 'text';
  const { title, icon, path } = TOOLS.medical;
  return (
    <Touchable
      onPress={() => router.push(path)}
      style={[
        styles.medical,
        { backgroundColor: isSolid ? colors.danger : colors.dangerContainer },
      ]}
    >
      <Icon icon={icon} size={44} color={isSolid ? 'onDanger' : 'danger'} />
      <Column gap="xs">
        <Text variant="sheetTitle" color={textColor}>
          {title}
        </Text>
        <Text variant="secondary" color={textColor}>
          {description}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  halfWidth: { width: '40%', flexGrow: 1 },
  card: { flexGrow: 1, minHeight: MIN_TILE_HEIGHT, justifyContent: 'space-between' },
  medical: {
    minHeight: MIN_TILE_HEIGHT,
    justifyContent: 'space-between',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
});
