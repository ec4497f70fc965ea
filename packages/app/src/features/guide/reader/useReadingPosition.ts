import { useMemo, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import { useSetting } from '../../../runtime/useSetting';
import { defineReadingPositionSetting } from './sectionSettings';

/** How much of the preceding text shows above a block that is scrolled to. */
const LEADING_CONTEXT_HEIGHT = 48;
const ROUNDING_TOLERANCE = 2;

interface ReadingPosition {
  scrollViewRef: RefObject<ScrollView | null>;
  handleBlockLayout: (blockIndex: number, y: number) => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  restorePosition: () => void;
  isAtTop: boolean;
}

/**
 * Tracks the block at the top of the screen rather than an offset, so that the position holds across
 * font steps, rotation and restarts. `requestedIndex` takes precedence over the stored position.
 */
export function useReadingPosition(sectionId: string, requestedIndex?: number): ReadingPosition {
  const setting = useMemo(() => defineReadingPositionSetting(sectionId), [sectionId]);
  const [storedIndex, storeIndex] = useSetting(setting);
  const [topIndex, setTopIndex] = useState(requestedIndex ?? storedIndex);
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetsRef = useRef<number[]>([]);

  function restorePosition(): void {
    const y = scrollOffsetsRef.current[topIndex];
    if (y !== undefined) scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  function handleBlockLayout(blockIndex: number, y: number): void {
    scrollOffsetsRef.current[blockIndex] = blockIndex === 0 ? 0 : y - LEADING_CONTEXT_HEIGHT;
    if (blockIndex === topIndex) restorePosition();
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const maxOffset = contentOffset.y + ROUNDING_TOLERANCE;
    const index = Math.max(
      0,
      scrollOffsetsRef.current.findLastIndex((y) => y <= maxOffset),
    );
    setTopIndex(index);
    // A section that was read to its end opens at its top next time.
    const indexToStore = maxOffset + layoutMeasurement.height >= contentSize.height ? 0 : index;
    if (indexToStore !== storedIndex) storeIndex(indexToStore);
  }

  return {
    scrollViewRef,
    handleBlockLayout,
    handleScroll,
    restorePosition,
    isAtTop: topIndex === 0,
  };
}
