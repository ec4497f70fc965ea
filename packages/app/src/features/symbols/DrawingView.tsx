import { convertToNightDrawing } from '@wildland/core/symbols/drawings/nightColors';
import type { Drawing } from '@wildland/core/symbols/drawings/shapes';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useThemeName } from '../../ui/useTheme';

interface DrawingViewProps {
  drawing: Drawing;
  width: number;
  height: number;
}

export function DrawingView({ drawing, width, height }: DrawingViewProps): ReactNode {
  const { shapes } = useThemeName() === 'nightRed' ? convertToNightDrawing(drawing) : drawing;
  const viewBox = [-drawing.width / 2, -drawing.height / 2, drawing.width, drawing.height];
  return (
    <Svg aria-hidden width={width} height={height} viewBox={viewBox.join(' ')}>
      {shapes.map(({ path, fill = 'none', dashes, ...paint }, index) => (
        <Path
          key={index}
          d={path}
          fill={fill}
          strokeDasharray={dashes}
          strokeLinejoin="round"
          {...paint}
        />
      ))}
    </Svg>
  );
}
