import { getDefaultPdfName } from '@wildland/core/pdf/pdfLabels';
import { formatCount } from '@wildland/core/units/quantities';
import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { useSession } from '../../runtime/useSession';
import { MapNotice } from '../map/notices/MapNotice';
import { useMapContent } from '../map/useMapContent';
import { useAttachments } from './useAttachments';

/** Offers the open incident's new PDF maps, and reports files that the server refused. */
export function AttachmentBanners(): ReactNode {
  const { incidentId } = useMapContent();
  const { account } = useSession();
  const attachments = useAttachments() ?? [];
  const rejectedCount = attachments.filter(({ status }) => status === 'rejected').length;
  // The author's other devices get no banner.
  const [offer, ...otherOffers] = attachments.filter(
    (attachment) =>
      attachment.status === 'offered' &&
      attachment.incidentId === incidentId &&
      attachment.authorId !== account?.userId,
  );

  return (
    <>
      {offer && incidentId !== null && (
        <MapNotice
          icon={MapIcon}
          message={
            otherOffers.length > 0
              ? `${otherOffers.length + 1} new PDF maps`
              : `New PDF map: ${getDefaultPdfName(offer.fileName)}`
          }
          action={{ label: 'View', onPress: () => router.push(`/incident/${incidentId}/pdf-maps`) }}
        />
      )}
      {rejectedCount > 0 && (
        <MapNotice
          icon={CloudAlert}
          message={`${formatCount(rejectedCount, 'file')} couldn’t be sent`}
          action={{ label: 'Review', onPress: () => router.push('/unsent-files') }}
        />
      )}
    </>
  );
}
