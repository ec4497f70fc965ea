import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../runtime/useRuntime';
import { QrCode } from '../../ui/QrCode';
import { Text } from '../../ui/Text';
import { useMaxSquareSize } from '../../ui/useMaxSquareSize';
import { CaptionedSquare } from './CaptionedSquare';

// Longer than the 300 ms between two scans in a browser, so that no frame is always missed.
const FRAME_DURATION_MS = 400;
const MAX_CODE_SIZE = 480;

/** Shows `frames` in a loop with the caption `children`, and keeps the screen on. */
export function AnimatedQrCode({
  frames,
  children,
}: {
  frames: string[];
  children: ReactNode;
}): ReactNode {
  const { clock } = useRuntime();
  const [tickCount, setTickCount] = useState(0);
  const isAnimated = frames.length > 1;
  const frameIndex = tickCount % frames.length;
  const maxSize = useMaxSquareSize(MAX_CODE_SIZE);

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(
    () =>
      isAnimated ? clock.setTimer(() => setTickCount(tickCount + 1), FRAME_DURATION_MS) : undefined,
    [clock, isAnimated, tickCount],
  );

  const code = (
    <View>
      {/* A frame stays mounted after its first turn, so that it is encoded only once. */}
      {frames.slice(0, tickCount + 1).map((frame, index) => (
        <View key={frame} style={index !== frameIndex && styles.hidden}>
          <QrCode text={frame} label="Hand-off code" maxSize={maxSize} />
        </View>
      ))}
    </View>
  );
  return (
    <CaptionedSquare square={code}>
      {isAnimated && (
        <Text variant="readout" color="textMuted" align="center">
          Part {frameIndex + 1} of {frames.length}
        </Text>
      )}
      {children}
    </CaptionedSquare>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
