import { joinDetails } from '../../../ui/joinDetails';
import { useAuthorName, useFormatTime } from '../../editor/useFeature';
import type { LocalAttachment } from '../storage/attachmentCollection';

/** Who added the photo, and when. */
export function usePhotoCaption(photo: LocalAttachment): string {
  const formatTime = useFormatTime();
  return joinDetails(useAuthorName(photo), `Added ${formatTime(photo.createdAt)}`);
}
