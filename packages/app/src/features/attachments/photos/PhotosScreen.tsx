import { FlashList } from '@shopify/flash-list';
import { getFeatureTitle } from '@wildland/core/model/featureNames';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { LocalAttachment } from '../../../data/attachmentCollection';
import { Card } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { Row } from '../../../ui/layout';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { useIsWideLayout } from '../../../ui/useIsWideLayout';
import { useFeature } from '../../editor/useFeature';
import { useMapContent } from '../../map/useMapContent';
import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { useAttachments, useTransferText } from '../useAttachments';
import { AddPhotoButtons } from './AddPhotoButtons';
import { PhotoImage } from './PhotoImage';
import { usePhotoCaption } from './usePhotoCaption';

function PhotoCard({ photo }: { photo: LocalAttachment }): ReactNode {
  const caption = usePhotoCaption(photo);
  const transferText = useTransferText(photo);
  return (
    <Touchable style={styles.cell} onPress={() => router.push(`/photo/${photo.id}`)}>
      <Card variant="flush">
        <PhotoImage photo={photo} style={styles.image} />
        <Row gap="xs" justify="space-between" wrap style={styles.caption}>
          <Text variant="label">{caption}</Text>
          <Text variant="secondary" color={photo.problem ? 'danger' : 'warning'}>
            {transferText}
          </Text>
        </Row>
      </Card>
    </Touchable>
  );
}

export function PhotosScreen({ featureId }: { featureId: string }): ReactNode {
  const feature = useFeature(featureId);
  const { readOnlyReason } = useMapContent();
  const photos = useAttachments()?.filter((photo) => photo.featureId === featureId);
  const isWide = useIsWideLayout();
  if (feature === null) return <NotFoundScreen />;
  if (!feature || !photos) return null;

  return (
    <Screen
      title="Photos"
      subtitle={getFeatureTitle(feature)}
      isScrollable={photos.length === 0}
      footer={readOnlyReason === null && <AddPhotoButtons feature={feature} />}
    >
      {photos.length === 0 ? (
        <EmptyState
          icon={Camera}
          title="No photos yet"
          message="Show the next crew what’s here. You don’t need signal."
        />
      ) : (
        <FlashList
          data={photos}
          numColumns={isWide ? 2 : 1}
          style={styles.list}
          keyExtractor={({ id }) => id}
          // A new photo is inserted at the top, and must come into view.
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => <PhotoCard photo={item} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.sm },
  cell: { marginHorizontal: SPACING.sm, marginBottom: SPACING.lg },
  image: { aspectRatio: 4 / 3 },
  caption: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
