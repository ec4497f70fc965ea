import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { NightFilter } from './NightFilter';
import { buildQrPath } from './qrPath';
import { RADIUS } from './tokens';

interface QrCodeProps {
  /** At most 2,953 bytes, or 4,296 digits and uppercase letters. Longer text throws. */
  text: string;
  /** The accessible name. */
  label: string;
  /** The code is a square that fills its parent's width, up to this size. */
  maxSize?: number;
}

/** Black on white in every theme but night red, because not every scanner reads inverted codes. */
export function QrCode({ text, label, maxSize = 360 }: QrCodeProps): ReactNode {
  const { path, moduleCount } = useMemo(() => buildQrPath(text), [text]);
  return (
    <NightFilter
      accessible
      role="img"
      aria-label={label}
      style={[styles.code, { maxWidth: maxSize }]}
    >
      <View style={styles.background}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
          <Path d={path} fill="#000000" />
        </Svg>
      </View>
    </NightFilter>
  );
}

const styles = StyleSheet.create({
  code: {
    width: '100%',
    aspectRatio: 1,
    alignSelf: 'center',
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
  },
  background: { flex: 1, backgroundColor: '#FFFFFF' },
});
