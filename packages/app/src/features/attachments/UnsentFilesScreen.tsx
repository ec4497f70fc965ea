import { isPhoto } from '@wildland/core/attachments/attachment';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isUnsent, type LocalAttachment } from '../../data/attachmentCollection';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { RADIUS } from '../../ui/tokens';
import { useIsNarrowLayout } from '../../ui/useWindowClass';
import { PhotoImage } from './photos/PhotoImage';
import { useAttachmentActions } from './useAttachmentActions';
import { useAttachmentRepository, useAttachments, useTransferText } from './useAttachments';
import { useAttachmentTitle } from './useAttachmentTitle';

function UnsentFileCard({ attachment }: { attachment: LocalAttachment }): ReactNode {
  const repository = useAttachmentRepository();
  const { runSave } = useFeedback();
  const { shareCopy, confirmDeletion } = useAttachmentActions(attachment);
  const transferText = useTransferText(attachment);
  const title = useAttachmentTitle(attachment);
  const isNarrow = useIsNarrowLayout();
  const isRejected = attachment.status === 'rejected';
  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          {isPhoto(attachment) && !isNarrow && (
            <PhotoImage photo={attachment} style={styles.thumbnail} />
          )}
          <Column grow>
            <Text variant="rowTitle" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="secondary" color={isRejected ? 'danger' : 'textMuted'}>
              {transferText}
            </Text>
          </Column>
        </Row>
        <Row gap="sm">
          <Button label="Save a copy" icon={Share} variant="secondary" grow onPress={shareCopy} />
          {isRejected && (
            <IconButton
              label="Try again"
              icon={RefreshCw}
              variant="square"
              onPress={() => runSave(() => repository.setStatus(attachment, 'uploading'))}
            />
          )}
          <IconButton
            label="Delete file"
            icon={Trash}
            variant="square"
            color="danger"
            onPress={() => confirmDeletion()}
          />
        </Row>
      </Column>
    </Card>
  );
}

export function UnsentFilesScreen(): ReactNode {
  const attachments = useAttachments()?.filter(isUnsent);
  return (
    <Screen title="Unsent files" subtitle="Only on this device">
      {attachments?.length === 0 && (
        <EmptyState icon={CloudCheck} title="No file is waiting to be sent" />
      )}
      {attachments?.map((attachment) => (
        <UnsentFileCard key={attachment.id} attachment={attachment} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 72, height: 72, borderRadius: RADIUS.tile },
});
