import type { PageLayout } from '@wildland/core/pdf/pdfMap';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import { useRuntime } from '../../../runtime/useRuntime';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { RADIUS } from '../../../ui/tokens';
import { createStyles } from '../../../ui/useTheme';
import { PageCanvas } from './PageCanvas';
import { PageRenderer, type PdfSource } from './PageRenderer';

interface PdfViewerProps {
  source: PdfSource;
  pageLayouts: PageLayout[];
  initialPageIndex?: number;
}

/** Shows whole pages of a PDF, one at a time, in the space that its parent has left. */
export function PdfViewer({
  source,
  pageLayouts,
  initialPageIndex = 0,
}: PdfViewerProps): ReactNode {
  const styles = useStyles();
  const runtime = useRuntime();
  const [pageIndex, setPageIndex] = useState(initialPageIndex);
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  const renderer = useMemo(() => new PageRenderer(runtime, source), [runtime, source]);
  useEffect(() => () => void renderer.closePdf(), [renderer]);
  const pageLayout = pageLayouts[pageIndex];

  return (
    <Column grow gap="sm">
      <View
        testID="pdf-viewer"
        style={styles.canvas}
        onLayout={({ nativeEvent: { layout } }) => {
          // A screen beneath another has no size.
          if (layout.width > 0) setSize(layout);
        }}
      >
        {size && pageLayout && (
          <PageCanvas key={pageIndex} renderer={renderer} initialLayout={pageLayout} size={size} />
        )}
      </View>
      {pageLayouts.length > 1 && (
        <Row justify="space-between">
          <IconButton
            label="Previous page"
            icon={ChevronLeft}
            variant="square"
            disabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
          <Text variant="readout">{`Page ${pageIndex + 1} of ${pageLayouts.length}`}</Text>
          <IconButton
            label="Next page"
            icon={ChevronRight}
            variant="square"
            disabled={pageIndex === pageLayouts.length - 1}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  canvas: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
