import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Screen } from '../../../ui/Screen';
import { SPACING } from '../../../ui/tokens';
import { useIsLandscapePhone } from '../../../ui/useIsLandscapePhone';
import { PdfViewer } from './PdfViewer';

interface PdfViewerScreenProps extends ComponentProps<typeof PdfViewer> {
  title: string;
  subtitle: string;
  notices: ReactNode;
  buttons?: ReactNode;
}

/** The page keeps most of the screen: notices scroll, and in landscape they are beside it. */
export function PdfViewerScreen({
  title,
  subtitle,
  notices,
  buttons,
  ...viewerProps
}: PdfViewerScreenProps): ReactNode {
  const hasSideBar = useIsLandscapePhone() && buttons !== undefined;
  return (
    <Screen title={title} subtitle={subtitle} isScrollable={false}>
      <View style={[styles.content, hasSideBar && styles.row]}>
        <PdfViewer {...viewerProps} />
        <View style={hasSideBar ? styles.sideBar : styles.bottomBar}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.group}>
            {notices}
          </ScrollView>
          {buttons && <View style={[styles.group, !hasSideBar && styles.row]}>{buttons}</View>}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.sm, paddingBottom: SPACING.lg },
  row: { flexDirection: 'row' },
  group: { gap: SPACING.sm },
  sideBar: { width: '36%', gap: SPACING.sm },
  bottomBar: { maxHeight: '45%', gap: SPACING.sm },
});
