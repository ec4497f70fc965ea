import type { LocalAttachment } from '../../../data/attachmentCollection';
import { joinDetails } from '../../../ui/joinDetails';
import { useAuthorName, useFormatTime } from '../../editor/useFeature';

/** Who added the photo, and when. */
export function usePhotoCaption(photo: LocalAttachment): string {
  const formatTime = useFormatTime();
  return joinDetails(useAuthorName(photo), `Added ${formatTime(photo.createdAt)}`);
}
