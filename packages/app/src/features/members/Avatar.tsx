import { getInitials } from '@wildland/core/model/member';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { TONES, type Tone } from '../../ui/themes';
import { RADIUS } from '../../ui/tokens';
import { useColors } from '../../ui/useTheme';

interface AvatarProps {
  name: string;
  tone?: Tone;
  isLarge?: boolean;
}

export function Avatar({ name, tone = 'primary', isLarge = false }: AvatarProps): ReactNode {
  const { background, foreground } = TONES[tone];
  const size = isLarge ? 64 : 44;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: useColors()[background] },
      ]}
    >
      <Text
        variant={isLarge ? 'sheetTitle' : 'readout'}
        color={foreground}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
