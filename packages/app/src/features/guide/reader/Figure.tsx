import type { FigureBlock } from '@wildland/core/guide/model';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../ui/Badge';
import { Card } from '../../../ui/Card';
import { SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { FigureImage } from './FigureImage';
import { FigureViewer } from './FigureViewer';
import { useReader } from './ReaderContext';

const MAX_FIGURE_WIDTH = 440;

export function Figure({ figure }: { figure: FigureBlock }): ReactNode {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const width = Math.min(useReader().contentWidth - 2 * SPACING.md, MAX_FIGURE_WIDTH);
  return (
    <>
      <Touchable
        aria-label={`Enlarge: ${figure.description}`}
        onPress={() => setIsViewerOpen(true)}
      >
        <Card variant="flush" style={styles.card}>
          <FigureImage figure={figure} width={width} />
          <Badge label="Enlarge" icon={ZoomIn} />
        </Card>
      </Touchable>
      {isViewerOpen && <FigureViewer figure={figure} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: SPACING.md,
    marginVertical: SPACING.sm,
    paddingVertical: SPACING.md,
  },
});
