import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import type { FigureBlock } from '@wildland/core/guide/model';
import { formatPage } from '@wildland/core/guide/pages';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/layout';
import { Overlay } from '../../../ui/Overlay';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { useColors } from '../../../ui/useTheme';
import { FigureImage } from './FigureImage';

const MIN_ZOOM = 1;
const MAX_ZOOM = 4;

interface FigureViewerProps {
  figure: FigureBlock;
  onClose: () => void;
}

/** Zooms by pinch, by double tap and, for gloved hands, by buttons. */
export function FigureViewer({ figure, onClose }: FigureViewerProps): ReactNode {
  const { background } = useColors();
  const insets = useSafeAreaInsets();
  const viewRef = useRef<ReactNativeZoomableView>(null);
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const [viewSize, setViewSize] = useState({ width: 0, height: 0 });
  const width = Math.min(viewSize.width, viewSize.height * figure.aspectRatio);

  function changeZoom(difference: number): void {
    const newZoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom + difference));
    // `zoomTo` keeps the pan offset, which can leave a smaller figure partly out of view.
    if (difference < 0) viewRef.current?.moveTo(viewSize.width / 2, viewSize.height / 2);
    viewRef.current?.zoomTo(newZoom);
    setZoom(newZoom);
  }

  return (
    <Overlay onClose={onClose}>
      <Column
        grow
        style={{
          backgroundColor: background,
          paddingTop: insets.top,
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
        }}
      >
        <Column grow onLayout={({ nativeEvent: { layout } }) => setViewSize(layout)}>
          <ReactNativeZoomableView
            ref={viewRef}
            minZoom={MIN_ZOOM}
            maxZoom={MAX_ZOOM}
            zoomStep={1}
            contentWidth={width}
            contentHeight={width / figure.aspectRatio}
            visualTouchFeedbackEnabled={false}
            onZoomEnd={(_event, _gesture, { zoomLevel }) => setZoom(zoomLevel)}
            onDoubleTapAfter={(_event, { zoomLevel }) => setZoom(zoomLevel)}
          >
            <FigureImage figure={figure} width={width} />
          </ReactNativeZoomableView>
        </Column>
        <Row gap="sm" style={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md }}>
          <IconButton label="Close" icon={X} variant="square" onPress={onClose} />
          <Column grow align="center">
            <Text variant="sectionLabel" color="textMuted" maxFontSizeMultiplier={1.3}>
              {formatPage(figure.page)}
            </Text>
            <Text variant="statValue">{Math.round(zoom * 100)}%</Text>
          </Column>
          <IconButton
            label="Zoom out"
            icon={ZoomOut}
            variant="square"
            disabled={zoom <= MIN_ZOOM}
            onPress={() => changeZoom(-1)}
          />
          <IconButton
            label="Zoom in"
            icon={ZoomIn}
            variant="square"
            disabled={zoom >= MAX_ZOOM}
            onPress={() => changeZoom(1)}
          />
        </Row>
      </Column>
    </Overlay>
  );
}
