import { APP_NAME } from '@wildland/core/api/appLinks';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRuntime } from '../../runtime/useRuntime';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../ui/tokens';
import { useAndroidBack } from '../../ui/useAndroidBack';
import { useAnimationDurationMs } from '../../ui/useAnimationDurationMs';
import { createStyles } from '../../ui/useTheme';
import { getLocationController } from '../location/LocationController';
import { OnboardingPage, type OnboardingContent } from './OnboardingPage';
import { GuideScene, LocationScene, OfflineScene, SharedMapScene } from './scenes';

const INTRODUCTION_PAGES: OnboardingContent[] = [
  {
    scene: <SharedMapScene />,
    title: 'One map for the crew',
    message:
      'Mark line, hazards and drop points with the standard symbols. Everyone on the incident sees them, and each other.',
  },
  {
    scene: <OfflineScene />,
    title: 'Works without signal',
    message:
      'Download your area before you roll. Every edit is saved on your device, and sent when you’re back in range.',
  },
  {
    scene: <GuideScene />,
    title: 'The pocket guide, free',
    message:
      'Search it with no signal and no account. Make the text as large as you need, and read it in red at night.',
  },
];

const PERMISSION_PAGE: OnboardingContent = {
  scene: <LocationScene />,
  title: 'See where you are',
  message:
    'Your location puts you on the map, marks waypoints and guides you to a point. Nobody sees it until you turn on sharing.',
};

const PAGES = [...INTRODUCTION_PAGES, PERMISSION_PAGE];

export function OnboardingScreen({ onFinish }: { onFinish: () => void }): ReactNode {
  const styles = useStyles();
  const runtime = useRuntime();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const pagerRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const isAnimated = useAnimationDurationMs(1) > 0;

  useEffect(() => {
    pagerRef.current?.scrollTo({ x: pageIndex * width, animated: isAnimated });
  }, [pageIndex, width, isAnimated]);

  useAndroidBack(() => setPageIndex(pageIndex - 1), pageIndex > 0);

  function handleScroll(offset: number): void {
    const nearestIndex = Math.round(offset / width);
    if (Math.abs(offset - nearestIndex * width) < 0.5) setPageIndex(nearestIndex);
  }

  function requestLocation(): void {
    void getLocationController(runtime).requestPermission('foreground').finally(onFinish);
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <Row justify="space-between" style={styles.bar}>
        <Text variant="sheetTitle" color="primary" allowFontScaling={false}>
          {APP_NAME}
        </Text>
        <Button label="Skip" variant="link" onPress={onFinish} />
      </Row>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={(event) => handleScroll(event.nativeEvent.contentOffset.x)}
      >
        {PAGES.map((page, index) => (
          <View
            key={page.title}
            aria-hidden={index !== pageIndex}
            style={{ width, height: '100%' }}
          >
            <OnboardingPage {...page} />
          </View>
        ))}
      </ScrollView>
      <Column gap="lg" style={[styles.bar, styles.footer]}>
        <Row
          accessible
          aria-label={`Step ${pageIndex + 1} of ${PAGES.length}`}
          justify="center"
          gap="sm"
        >
          {PAGES.map(({ title }, index) => (
            <View key={title} style={[styles.dot, index === pageIndex && styles.currentDot]} />
          ))}
        </Row>
        {PAGES[pageIndex] === PERMISSION_PAGE ? (
          <Button label="Continue" onPress={requestLocation} />
        ) : (
          <Button label="Next" onPress={() => setPageIndex(pageIndex + 1)} />
        )}
      </Column>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  bar: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.xl,
  },
  footer: { paddingVertical: SPACING.lg },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  currentDot: { width: 24, backgroundColor: colors.primary },
}));
