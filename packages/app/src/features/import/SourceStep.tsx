import FileDown from 'lucide-react-native/icons/file-down';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Link from 'lucide-react-native/icons/link';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { useIsShortLayout } from '../../ui/useWindowClass';
import { ButtonFooter } from './ButtonFooter';
import { LastImportSection, useUndoableImport } from './LastImportSection';
import { LinkSheet } from './LinkSheet';
import { ScanSheet } from './ScanSheet';
import { usePickFile } from './usePickFile';

export function SourceStep(): ReactNode {
  const pickFile = usePickFile();
  const lastImport = useUndoableImport();
  // In a short window, both would push the buttons out of view.
  const hasIntroduction = !useIsShortLayout() || !lastImport;
  const [openSheet, setOpenSheet] = useState<'link' | 'scan' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen
      title="Import"
      footer={
        <ButtonFooter
          secondaryActions={[
            { label: 'Scan QR code', icon: ScanQrCode, onPress: () => setOpenSheet('scan') },
            { label: 'From a link', icon: Link, onPress: () => setOpenSheet('link') },
          ]}
          primaryAction={{ label: 'Choose a file', icon: FolderOpen, onPress: pickFile }}
        />
      }
    >
      {lastImport && <LastImportSection {...lastImport} />}
      {hasIntroduction && (
        <EmptyState
          icon={FileDown}
          title="Put a file on your map"
          message="A PDF map, GPX, KML, KMZ, GeoJSON, CSV or zipped shapefile, up to 50 MB."
        />
      )}
      {openSheet === 'link' && <LinkSheet onClose={closeSheet} />}
      {openSheet === 'scan' && <ScanSheet onClose={closeSheet} />}
    </Screen>
  );
}
