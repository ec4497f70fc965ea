import { getRasterProgress, type ImportedPdf } from '@wildland/core/pdf/importedPdf';
import { formatPdfShift } from '@wildland/core/pdf/pdfLabels';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Lock from 'lucide-react-native/icons/lock';
import MapIcon from 'lucide-react-native/icons/map';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useCapabilities } from '../../runtime/useSession';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { joinDetails } from '../../ui/joinDetails';
import { Column, Row } from '../../ui/layout';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { SPACING } from '../../ui/tokens';
import { useIsNarrowLayout } from '../../ui/useWindowClass';
import { useMap } from '../map/useMap';
import { PdfMapSheet } from './PdfMapSheet';
import { useHasRasterFailed, useOutdatedAge, usePdfLibrary, usePdfMaps } from './usePdfMaps';

function PdfMapRow({ pdf }: { pdf: ImportedPdf }): ReactNode {
  const { id, name, fileName, isVisible } = pdf;
  const map = useMap();
  const library = usePdfLibrary();
  const { runSave } = useFeedback();
  const isNarrow = useIsNarrowLayout();
  const outdatedAge = useOutdatedAge(fileName);
  const hasFailed = useHasRasterFailed(id);
  const progress = getRasterProgress(pdf);
  const progressText = progress < 1 ? `Sharpening ${Math.floor(progress * 100)}%` : null;
  const hasWarning = hasFailed || outdatedAge !== null;
  const subtitleLines = [
    joinDetails(formatPdfShift(fileName), outdatedAge),
    hasFailed ? 'Couldn’t be drawn' : progressText,
  ];
  const icon = hasWarning ? (
    <IconTile icon={TriangleAlert} tone="warning" />
  ) : (
    <IconTile icon={MapIcon} />
  );

  return (
    <Row style={{ paddingRight: SPACING.sm }}>
      <Column grow>
        <ListRow
          title={name}
          subtitle={subtitleLines.filter(Boolean).join('\n') || undefined}
          subtitleColor={hasWarning ? 'warning' : 'textMuted'}
          leading={isNarrow ? undefined : icon}
          trailing={null}
          onPress={() => map.openPanel(<PdfMapSheet pdfId={id} />)}
        />
      </Column>
      <IconButton
        label={`${isVisible ? 'Hide' : 'Show'} ${name}`}
        icon={isVisible ? Eye : EyeOff}
        color={isVisible ? 'primary' : 'textMuted'}
        onPress={() => runSave(() => library.changePdf(id, { isVisible: !isVisible }))}
      />
    </Row>
  );
}

/** The PDF maps of the Layers sheet. */
export function PdfMapSection(): ReactNode {
  const pdfs = usePdfMaps() ?? [];
  const { canImportPdf } = useCapabilities();
  return (
    <Section title="PDF maps">
      <ListGroup>
        {[...pdfs].reverse().map((pdf) => (
          <PdfMapRow key={pdf.id} pdf={pdf} />
        ))}
        <ListRow
          title="Add a PDF map"
          subtitle={
            pdfs.length === 0 ? 'From a file, a link or the QR code at briefing' : undefined
          }
          icon={canImportPdf ? FilePlus : Lock}
          onPress={() => router.push(canImportPdf ? '/import' : '/subscription')}
        />
      </ListGroup>
    </Section>
  );
}
