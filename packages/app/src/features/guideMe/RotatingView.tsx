import { unwrapAngleDeg } from '@wildland/core/location/heading';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, StyleSheet } from 'react-native';
import { useAnimationDurationMs } from '../../ui/useAnimationDurationMs';

/** Fills its parent and turns `children` smoothly to `angleDeg`, always the short way. */
export function RotatingView({
  angleDeg,
  children,
}: {
  angleDeg: number;
  children: ReactNode;
}): ReactNode {
  const [animatedAngle] = useState(() => new Animated.Value(angleDeg));
  const [rotate] = useState(() =>
    animatedAngle.interpolate({ inputRange: [0, 360], outputRange: ['0deg', '360deg'] }),
  );
  const unwrappedAngleRef = useRef(angleDeg);
  const duration = useAnimationDurationMs(300);

  useEffect(() => {
    unwrappedAngleRef.current = unwrapAngleDeg(unwrappedAngleRef.current, angleDeg);
    Animated.timing(animatedAngle, {
      toValue: unwrappedAngleRef.current,
      duration,
      easing: Easing.out(Easing.quad),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [animatedAngle, angleDeg, duration]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
      {children}
    </Animated.View>
  );
}
