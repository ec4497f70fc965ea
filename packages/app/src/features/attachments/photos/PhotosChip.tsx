import { formatCount } from '@wildland/core/units/quantities';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { Chip } from '../../../ui/Chip';
import { useMapContent } from '../../map/useMapContent';
import { useAttachments } from '../useAttachments';

export function PhotosChip({ featureId }: { featureId: string }): ReactNode {
  const { readOnlyReason } = useMapContent();
  const photos = useAttachments()?.filter((photo) => photo.featureId === featureId) ?? [];
  const openPhotos = (): void => router.push(`/feature/${featureId}/photos`);

  if (photos.length > 0) {
    return (
      <Chip icon={ImageIcon} label={formatCount(photos.length, 'photo')} onPress={openPhotos} />
    );
  }
  return readOnlyReason === null && <Chip icon={Camera} label="Add photo" onPress={openPhotos} />;
}
