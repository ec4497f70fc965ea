import { useMemo } from 'react';
import { Easing, Platform, type Animated } from 'react-native';
import { useAnimationDurationMs } from './useAnimationDurationMs';

const DURATION_MS = 180;

/** The animation of a bottom sheet, and of whatever moves with it. */
export function useSheetTiming(): Omit<Animated.TimingAnimationConfig, 'toValue'> {
  const duration = useAnimationDurationMs(DURATION_MS);
  return useMemo(
    () => ({ duration, easing: Easing.out(Easing.cubic), useNativeDriver: Platform.OS !== 'web' }),
    [duration],
  );
}
