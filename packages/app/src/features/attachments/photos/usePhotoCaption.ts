import type { LocalAttachment } from '../../../data/attachmentCollection';
import { joinDetails } from '../../../ui/joinDetails';
import { useAuthorName } from '../../editor/useAuthorName';
import { useFormatTime } from '../../editor/useFormatTime';

/** Who added the photo, and when. */
export function usePhotoCaption(photo: LocalAttachment): string {
  const formatTime = useFormatTime();
  return joinDetails(useAuthorName(photo), `Added ${formatTime(photo.createdAt)}`);
}
