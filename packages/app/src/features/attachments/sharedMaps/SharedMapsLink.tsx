import type { Incident } from '@wildland/core/model/incident';
import type { ImportedPdf } from '@wildland/core/pdf/importedPdf';
import { formatCount } from '@wildland/core/units/quantities';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useCapabilities } from '../../../runtime/useSession';
import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import { useMapContent } from '../../map/useMapContent';
import { isSameFile, useSharedMaps, useSharePdf } from './useSharedMaps';

function openSharedMaps(incident: Incident): void {
  router.push(`/incident/${incident.id}/pdf-maps`);
}

function SharedMapsRow({ incident }: { incident: Incident }): ReactNode {
  const mapCount = useSharedMaps(incident.id)?.length ?? 0;
  return (
    <ListRow
      icon={Users}
      title="Shared PDF maps"
      subtitle={mapCount === 0 ? 'None yet' : formatCount(mapCount, 'map')}
      onPress={() => openSharedMaps(incident)}
    />
  );
}

function SharePdfRow({ incident, pdf }: { incident: Incident; pdf: ImportedPdf }): ReactNode {
  const isShared = useSharedMaps(incident.id)?.some((sharedMap) => isSameFile(pdf, sharedMap));
  const { sharePdf, isPending } = useSharePdf(incident.id, pdf);
  if (isShared) return <SharedMapsRow incident={incident} />;
  return (
    <ListRow
      icon={Users}
      title="Share with the crew"
      subtitle={`Offers it to everyone on ${incident.name}`}
      disabled={isPending}
      onPress={() => {
        sharePdf();
        openSharedMaps(incident);
      }}
    />
  );
}

/** Links to the open incident's shared maps. With `pdf`, it lets an editor share that map. */
export function SharedMapsLink({ pdf }: { pdf?: ImportedPdf }): ReactNode {
  const { incident, readOnlyReason } = useMapContent();
  const { canSync } = useCapabilities();
  if (!incident || !canSync) return null;
  return (
    <ListGroup>
      {pdf && readOnlyReason === null ? (
        <SharePdfRow incident={incident} pdf={pdf} />
      ) : (
        <SharedMapsRow incident={incident} />
      )}
    </ListGroup>
  );
}
