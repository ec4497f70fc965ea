import { useEffect, useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, type GestureResponderHandlers } from 'react-native';
import { useSheetTiming } from './useSheetTiming';

const ENTRY_OFFSET = 48;
const MIN_UPWARD_DISTANCE = 24;
const MIN_DOWNWARD_DISTANCE = 80;

interface SheetMotion {
  translateY: Animated.Value;
  isExpanded: boolean;
  dragHandlers: GestureResponderHandlers;
}

/** Slides a sheet in. An upward drag expands it. A downward drag undoes that, or calls `onClose`. */
export function useSheetMotion(onClose: () => void): SheetMotion {
  const [translateY] = useState(() => new Animated.Value(ENTRY_OFFSET));
  const [isExpanded, setIsExpanded] = useState(false);
  const startYRef = useRef(0);
  const timing = useSheetTiming();
  useEffect(
    () => Animated.timing(translateY, { ...timing, toValue: 0 }).start(),
    [translateY, timing],
  );

  function getDragDistance({ nativeEvent }: GestureResponderEvent): number {
    return nativeEvent.pageY - startYRef.current;
  }

  const dragHandlers: GestureResponderHandlers = {
    // On a phone, a Modal takes any touch that is not claimed at its start.
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent }) {
      startYRef.current = nativeEvent.pageY;
    },
    onResponderMove(event) {
      const distance = getDragDistance(event);
      translateY.setValue(Math.max(0, distance));
      if (distance < -MIN_UPWARD_DISTANCE) setIsExpanded(true);
    },
    onResponderRelease(event) {
      translateY.setValue(0);
      if (getDragDistance(event) < MIN_DOWNWARD_DISTANCE) return;
      if (isExpanded) setIsExpanded(false);
      else onClose();
    },
    onResponderTerminate: () => translateY.setValue(0),
  };
  return { translateY, isExpanded, dragHandlers };
}
