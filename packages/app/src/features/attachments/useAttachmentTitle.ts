import { isPhoto, type Attachment } from '@wildland/core/attachments/attachment';
import { getFeatureTitle } from '@wildland/core/model/featureNames';
import { getDefaultPdfName } from '@wildland/core/pdf/pdfLabels';
import { useFeatures } from '../map/useFeatures';

/** "Photo of Spot 2", or the name of a PDF map. */
export function useAttachmentTitle(attachment: Attachment): string {
  const feature = useFeatures(attachment.incidentId)?.find(({ id }) => id === attachment.featureId);
  if (!isPhoto(attachment)) return getDefaultPdfName(attachment.fileName);
  return feature ? `Photo of ${getFeatureTitle(feature)}` : 'Photo';
}
