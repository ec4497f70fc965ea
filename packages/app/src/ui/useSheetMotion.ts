import { useEffect, useRef, useState } from 'react';
import {
  Animated,
  Easing,
  PanResponder,
  Platform,
  type GestureResponderHandlers,
} from 'react-native';
import { useAndroidBack } from './useAndroidBack';
import { useAnimationDurationMs } from './useAnimationDurationMs';

const ENTRY_OFFSET = 48;
const DRAG_START_DISTANCE = 8;
const DISMISS_DISTANCE = 80;
const EXPAND_DISTANCE = 24;

interface SheetMotion {
  translateY: Animated.Value;
  /** True once the sheet has been dragged up. */
  isExpanded: boolean;
  dragHandlers: GestureResponderHandlers;
}

/** Slides a sheet in, and calls `onClose` on a downward drag or Android's Back button. */
export function useSheetMotion(onClose: () => void): SheetMotion {
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });

  const [isExpanded, setIsExpanded] = useState(false);
  const [motion] = useState(() => {
    const translateY = new Animated.Value(ENTRY_OFFSET);
    const { panHandlers } = PanResponder.create({
      onMoveShouldSetPanResponder: (_event, { dy }) => Math.abs(dy) > DRAG_START_DISTANCE,
      onPanResponderMove: (_event, { dy }) => {
        translateY.setValue(Math.max(0, dy));
        if (dy < -EXPAND_DISTANCE) setIsExpanded(true);
      },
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

  useAndroidBack(onClose);

  return { ...motion, isExpanded };
}
