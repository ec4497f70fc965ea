import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Returns `durationMs`, or 0 when the system's reduced motion setting is on. */
export function useAnimationDurationMs(durationMs: number): number {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
  }, []);
  return isMotionReduced ? 0 : durationMs;
}
