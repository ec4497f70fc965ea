import type { FigureBlock } from '@wildland/core/guide/model';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useColors } from '../../../ui/useTheme';

export function FigureImage({ figure, width }: { figure: FigureBlock; width: number }): ReactNode {
  const { text: color } = useColors();
  const { image, description, aspectRatio } = figure;
  const size = { width, height: width / aspectRatio };
  return (
    <View accessible role="img" aria-label={description} style={{ pointerEvents: 'none' }}>
      {image.format === 'png' ? (
        <Image
          source={{ uri: image.dataUri }}
          tintColor={color}
          fadeDuration={0}
          resizeMethod="scale"
          style={size}
        />
      ) : (
        <SvgXml xml={image.xml} color={color} {...size} />
      )}
    </View>
  );
}
