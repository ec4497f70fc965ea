import { NO_OFFSET, type ScreenOffset } from '@wildland/core/geo/camera';
import { useRef, useState } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';

const MIN_DRAG_DISTANCE = 6;

interface Drag {
  dragOffset: ScreenOffset;
  dragHandlers: GestureResponderHandlers;
}

/** Tracks how far a view has been dragged, and calls `onDrop` with that offset on release. */
export function useDragOffset(onDrop: (offset: ScreenOffset) => void): Drag {
  const [dragOffset, setDragOffset] = useState(NO_OFFSET);
  const startRef = useRef(NO_OFFSET);

  function getOffset({ nativeEvent }: GestureResponderEvent): ScreenOffset {
    return { x: nativeEvent.pageX - startRef.current.x, y: nativeEvent.pageY - startRef.current.y };
  }

  const dragHandlers: GestureResponderHandlers = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent }) {
      startRef.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    },
    onResponderMove: (event) => setDragOffset(getOffset(event)),
    onResponderTerminate: () => setDragOffset(NO_OFFSET),
    onResponderRelease(event) {
      const offset = getOffset(event);
      setDragOffset(NO_OFFSET);
      if (Math.hypot(offset.x, offset.y) >= MIN_DRAG_DISTANCE) onDrop(offset);
    },
  };
  return { dragOffset, dragHandlers };
}
