import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import {
  Animated,
  BackHandler,
  Easing,
  PanResponder,
  Platform,
  type GestureResponderHandlers,
} from 'react-native';
import { useAnimationDurationMs } from './useAnimationDurationMs';

const ENTRY_OFFSET = 48;
const DRAG_START_DISTANCE = 8;
const DISMISS_DISTANCE = 80;

interface SheetMotion {
  translateY: Animated.Value;
  dragHandlers: GestureResponderHandlers;
}

/** Slides a sheet in, and calls `onClose` on a downward drag or Android's Back button. */
export function useSheetMotion(onClose: () => void): SheetMotion {
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });

  const [motion] = useState((): SheetMotion => {
    const translateY = new Animated.Value(ENTRY_OFFSET);
    const { panHandlers } = PanResponder.create({
      onMoveShouldSetPanResponder: (_event, { dy }) => dy > DRAG_START_DISTANCE,
      onPanResponderMove: (_event, { dy }) => translateY.setValue(Math.max(0, dy)),
      onPanResponderEnd: (_event, { dy }) => {
        translateY.setValue(0);
        if (dy > DISMISS_DISTANCE) onCloseRef.current();
      },
    });
    return { translateY, dragHandlers: panHandlers };
  });

  const duration = useAnimationDurationMs(180);
  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(motion.translateY, { toValue: 0, duration, easing, useNativeDriver }).start();
  }, [motion, duration]);

  const isFocused = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onCloseRef.current();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);

  return motion;
}
