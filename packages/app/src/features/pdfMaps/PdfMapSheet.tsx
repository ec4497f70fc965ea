import { getRasterProgress, type ImportedPdf } from '@wildland/core/pdf/importedPdf';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Scan from 'lucide-react-native/icons/scan';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/layout';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { Slider } from '../../ui/Slider';
import { Text } from '../../ui/Text';
import { SharedMapsLink } from '../attachments/sharedMaps/SharedMapsLink';
import { useMap } from '../map/useMap';
import { describePdf } from './describePdf';
import { MapTitleSheet } from './MapTitleSheet';
import { OutdatedNotice } from './OutdatedNotice';
import { useHasRasterFailed, usePdfLibrary, usePdfMaps, useZoomToPdf } from './usePdfMaps';

function RasterStatus({ pdf }: { pdf: ImportedPdf }): ReactNode {
  const { queue } = usePdfLibrary();
  const progress = getRasterProgress(pdf);
  if (useHasRasterFailed(pdf.id)) {
    return (
      <Notice
        tone="warning"
        message="This map couldn’t be drawn in full. Check that the device has free storage."
        action={{ label: 'Try again', onPress: () => void queue.retryFailures() }}
      />
    );
  }
  return (
    progress < 1 && (
      <Section
        title="Sharpening"
        trailing={<Text variant="readout">{Math.floor(progress * 100)}%</Text>}
      >
        <ProgressBar label="Sharpening" fraction={progress} />
      </Section>
    )
  );
}

function OpacitySection({ pdf }: { pdf: ImportedPdf }): ReactNode {
  const library = usePdfLibrary();
  const { showSaveError } = useFeedback();
  const [percent, setPercent] = useState(Math.round(pdf.opacity * 100));

  function changeOpacity(newPercent: number): void {
    setPercent(newPercent);
    library.changePdf(pdf.id, { opacity: newPercent / 100, isVisible: true }).catch(showSaveError);
  }

  return (
    <Section
      title="Opacity"
      trailing={<Text variant="readout">{pdf.isVisible ? `${percent}%` : 'Hidden'}</Text>}
    >
      <Row>
        <Slider
          label="Opacity"
          value={percent}
          min={10}
          max={100}
          step={5}
          onChange={changeOpacity}
        />
      </Row>
    </Section>
  );
}

function PdfActions({ pdf }: { pdf: ImportedPdf }): ReactNode {
  const map = useMap();
  const library = usePdfLibrary();
  const zoomToPdf = useZoomToPdf();
  const { confirmAction, runSave } = useFeedback();
  const [isRenaming, setIsRenaming] = useState(false);

  function showPdf(): void {
    if (!pdf.isVisible) runSave(() => library.changePdf(pdf.id, { isVisible: true }));
    zoomToPdf(pdf);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${pdf.name}?`,
      message: 'It’s removed from this device. Your features aren’t affected.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    map.closePanel();
    runSave(() => library.deletePdf(pdf.id));
  }

  return (
    <Row gap="sm">
      <Button label="Zoom to" icon={Scan} grow onPress={showPdf} />
      <IconButton
        label="Rename map"
        icon={Pencil}
        variant="square"
        onPress={() => setIsRenaming(true)}
      />
      <IconButton
        label="Delete map"
        icon={Trash}
        variant="square"
        color="danger"
        onPress={() => void confirmDeletion()}
      />
      {isRenaming && (
        <MapTitleSheet
          title="Rename map"
          label="Name"
          initialText={pdf.name}
          onSave={(name) => runSave(() => library.changePdf(pdf.id, { name }))}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Row>
  );
}

export function PdfMapSheet({ pdfId }: { pdfId: string }): ReactNode {
  const map = useMap();
  const pdf = usePdfMaps()?.find(({ id }) => id === pdfId);
  if (!pdf) return <Sheet title="This map was deleted" onClose={map.closePanel} />;

  return (
    <Sheet
      title={pdf.name}
      subtitle={describePdf(pdf)}
      onClose={map.closePanel}
      footer={<PdfActions pdf={pdf} />}
    >
      <OutdatedNotice fileName={pdf.fileName} />
      <RasterStatus pdf={pdf} />
      <OpacitySection pdf={pdf} />
      <ListGroup>
        <ListRow
          title="Whole page and legend"
          icon={FileText}
          onPress={() => router.push(`/pdf-map/${pdf.id}`)}
        />
      </ListGroup>
      <SharedMapsLink pdf={pdf} />
    </Sheet>
  );
}
