import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useFontScale } from '../../ui/useFontScale';

// Scenes are laid out at this size and then scaled, so that their parts keep their proportions.
const SCENE_SIZE = 340;
const MIN_SCENE_SIZE = 120;
const CONTROLS_HEIGHT = 190;
const TEXT_HEIGHT = 210;

export interface OnboardingContent {
  scene: ReactNode;
  title: string;
  message: string;
}

export function OnboardingPage({ scene, title, message }: OnboardingContent): ReactNode {
  const { width, height } = useWindowDimensions();
  const fontScale = useFontScale();
  const isLandscape = width > height;
  const freeHeight = height - CONTROLS_HEIGHT - (isLandscape ? 0 : TEXT_HEIGHT * fontScale);
  const size = Math.max(MIN_SCENE_SIZE, Math.min(SCENE_SIZE, width - 2 * SPACING.xl, freeHeight));
  return (
    <ScrollView contentContainerStyle={[styles.page, isLandscape && styles.landscapePage]}>
      <Column align="center" justify="center" style={{ width: size, height: size }}>
        <View style={[styles.scene, { transform: [{ scale: size / SCENE_SIZE }] }]}>{scene}</View>
      </Column>
      <Column gap="md" style={styles.text}>
        <Text role="heading" variant="screenTitle" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.xl,
  },
  landscapePage: { flexDirection: 'row' },
  scene: { width: SCENE_SIZE, height: SCENE_SIZE },
  text: { flexShrink: 1, maxWidth: SCENE_SIZE },
});
