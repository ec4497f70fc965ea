import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { canEditFeature } from '@wildland/core/access/roles';
import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalAttachment } from '../../../data/attachmentCollection';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { joinDetails } from '../../../ui/joinDetails';
import { Row } from '../../../ui/layout';
import { navigateBack } from '../../../ui/navigation';
import { Screen } from '../../../ui/Screen';
import { SPACING } from '../../../ui/tokens';
import { useIncident } from '../../incidents/useIncidents';
import { useAttachmentActions } from '../useAttachmentActions';
import { useAttachments, useTransferText } from '../useAttachments';
import { useAttachmentTitle } from '../useAttachmentTitle';
import { PhotoImage } from './PhotoImage';
import { usePhotoCaption } from './usePhotoCaption';

function PhotoViewer({ photo }: { photo: LocalAttachment }): ReactNode {
  const incident = useIncident(photo.incidentId);
  const { shareCopy, confirmDeletion } = useAttachmentActions(photo);
  const title = useAttachmentTitle(photo);
  const subtitle = joinDetails(usePhotoCaption(photo), useTransferText(photo));
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      isScrollable={false}
      footer={
        <Row gap="sm">
          <Button
            label="Share"
            icon={Share}
            variant="secondary"
            grow
            disabled={photo.status === 'downloading'}
            onPress={shareCopy}
          />
          {incident !== undefined && canEditFeature(incident) && (
            <IconButton
              label="Delete photo"
              icon={Trash}
              variant="square"
              color="danger"
              onPress={() => confirmDeletion(navigateBack)}
            />
          )}
        </Row>
      }
    >
      <View style={styles.viewport}>
        <ReactNativeZoomableView
          minZoom={1}
          maxZoom={4}
          zoomStep={1}
          visualTouchFeedbackEnabled={false}
        >
          <PhotoImage photo={photo} resizeMode="contain" style={styles.image} />
        </ReactNativeZoomableView>
      </View>
    </Screen>
  );
}

export function PhotoScreen({ photoId }: { photoId: string }): ReactNode {
  const attachments = useAttachments();
  const photo = attachments?.find(({ id }) => id === photoId);
  if (photo) return <PhotoViewer photo={photo} />;
  return (
    <Screen title="Photo">
      {attachments && <EmptyState icon={ImageOff} title="This photo was deleted" />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, marginHorizontal: -SPACING.lg },
  image: { width: '100%', height: '100%' },
});
