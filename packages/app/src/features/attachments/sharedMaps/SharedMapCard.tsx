import type { ImportedPdf } from '@wildland/core/pdf/importedPdf';
import { getDefaultPdfName } from '@wildland/core/pdf/pdfLabels';
import Download from 'lucide-react-native/icons/download';
import MapIcon from 'lucide-react-native/icons/map';
import Scan from 'lucide-react-native/icons/scan';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { isUnsent, type LocalAttachment } from '../../../data/attachmentCollection';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { IconButton } from '../../../ui/IconButton';
import { IconTile } from '../../../ui/IconTile';
import { joinDetails } from '../../../ui/joinDetails';
import { Column, Row } from '../../../ui/layout';
import { navigateToMap } from '../../../ui/navigation';
import { Text } from '../../../ui/Text';
import { useIsNarrowLayout } from '../../../ui/useWindowClass';
import { useAuthorName } from '../../editor/useAuthorName';
import { useFormatTime } from '../../editor/useFormatTime';
import { formatFileSize } from '../../offline/regionText';
import { OutdatedNotice } from '../../pdfMaps/OutdatedNotice';
import { usePdfLibrary, useZoomToPdf } from '../../pdfMaps/usePdfMaps';
import { useAttachmentActions } from '../useAttachmentActions';
import { useAttachmentRepository, useTransferText } from '../useAttachments';

interface SharedMapProps {
  sharedMap: LocalAttachment;
  /** The same file in this device's PDF library. */
  localPdf: ImportedPdf | undefined;
}

function SharedMapButton({ sharedMap, localPdf }: SharedMapProps): ReactNode {
  const repository = useAttachmentRepository();
  const library = usePdfLibrary();
  const zoomToPdf = useZoomToPdf();
  const { runSave } = useFeedback();

  function changeStatus(status: LocalAttachment['status']): void {
    runSave(() => repository.setStatus(sharedMap, status));
  }

  function showPdf(pdf: ImportedPdf): void {
    runSave(() => library.changePdf(pdf.id, { isVisible: true }));
    zoomToPdf(pdf);
    navigateToMap();
  }

  if (localPdf) {
    return (
      <Button
        label="Show on map"
        icon={Scan}
        variant="secondary"
        grow
        onPress={() => showPdf(localPdf)}
      />
    );
  }
  if (sharedMap.status === 'downloading') {
    return (
      <Button
        label="Pause download"
        variant="secondary"
        grow
        onPress={() => changeStatus('synced')}
      />
    );
  }
  return (
    <Button
      label="Download"
      icon={Download}
      grow
      disabled={isUnsent(sharedMap)}
      onPress={() => changeStatus('downloading')}
    />
  );
}

export function SharedMapCard({
  canDelete,
  ...props
}: SharedMapProps & { canDelete: boolean }): ReactNode {
  const { sharedMap } = props;
  const authorName = useAuthorName(sharedMap);
  const formatTime = useFormatTime();
  const transferText = useTransferText(sharedMap);
  const { confirmDeletion } = useAttachmentActions(sharedMap);
  const sizeText = formatFileSize(sharedMap.sizeBytes);
  const isNarrow = useIsNarrowLayout();

  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          {!isNarrow && <IconTile icon={MapIcon} tone="primary" />}
          <Column grow>
            <Text variant="rowTitle" numberOfLines={2}>
              {getDefaultPdfName(sharedMap.fileName)}
            </Text>
            <Text variant="secondary" color="textMuted">
              {joinDetails(authorName, formatTime(sharedMap.createdAt), sizeText)}
            </Text>
            {transferText !== null && (
              <Text variant="label" color={sharedMap.problem ? 'danger' : 'warning'}>
                {transferText}
              </Text>
            )}
          </Column>
        </Row>
        <OutdatedNotice fileName={sharedMap.fileName} />
        <Row gap="sm">
          <SharedMapButton {...props} />
          {canDelete && (
            <IconButton
              label="Delete shared map"
              icon={Trash}
              variant="square"
              color="danger"
              onPress={() => confirmDeletion()}
            />
          )}
        </Row>
      </Column>
    </Card>
  );
}
