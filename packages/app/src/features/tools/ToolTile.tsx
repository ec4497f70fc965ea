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
import { useIsNarrowLayout, useIsShortLayout } from '../../ui/useWindowClass';
import { TOOLS, type Tool } from './tools';

const MIN_TILE_HEIGHT = 156;

export function ToolTile({ tool, description }: { tool: Tool; description: string }): ReactNode {
  const isNarrow = useIsNarrowLayout();
  const isShort = useIsShortLayout();
  return (
    <Touchable
      onPress={() => router.navigate(tool.path)}
      style={isNarrow ? styles.fullWidth : styles.halfWidth}
    >
      <Card style={[styles.card, isShort || isNarrow ? styles.row : styles.column]}>
        {!isNarrow && <IconTile icon={tool.icon} />}
        <Column gap="xs" style={styles.text}>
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
  const isNarrow = useIsNarrowLayout();
  const isShort = useIsShortLayout();
  // A solid tile of this size would glare on a dark screen.
  const isSolid = useThemeName() === 'light';
  const textColor = isSolid ? 'onDanger' : 'text';
  const { title, icon, path } = TOOLS.medical;
  return (
    <Touchable
      onPress={() => router.navigate(path)}
      style={[
        styles.medical,
        isShort || isNarrow ? styles.row : styles.column,
        { backgroundColor: isSolid ? colors.danger : colors.dangerContainer },
      ]}
    >
      {!isNarrow && <Icon icon={icon} size={44} color={isSolid ? 'onDanger' : 'danger'} />}
      <Column gap="xs" style={styles.text}>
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
  column: { minHeight: MIN_TILE_HEIGHT, justifyContent: 'space-between' },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1 },
  card: { flexGrow: 1 },
  medical: { gap: SPACING.lg, padding: SPACING.lg, borderRadius: RADIUS.card },
});
